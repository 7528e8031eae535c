import type { ReactElement } from 'react';

import type { AnimalSummary } from '../domain/animals/animal';
import { useThumbnailUri } from '../hooks/use-thumbnail-uri';
import { Avatar } from '../ui/avatar';
import { getSpeciesIcon, TONE_BY_SEX } from './animal-appearance';

interface AnimalAvatarProps {
  animal: Pick<AnimalSummary, 'sex' | 'speciesKey' | 'photoFileName'>;
  size: number;
}

export function AnimalAvatar({ animal, size }: AnimalAvatarProps): ReactElement {
  const imageUri = useThumbnailUri(animal.photoFileName);
  return (
    <Avatar imageUri={imageUri} icon={getSpeciesIcon(animal.speciesKey)} tone={TONE_BY_SEX[animal.sex]} size={size} />
  );
}
