import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { PhotoImage } from '../../components/photos/photo-image';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { Icon } from '../../ui/icon';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const ASPECT_RATIO = 4 / 3;

/** Leaves the name and the actions visible on a short window. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

/** Spans the screen's margins. Renders nothing for an animal without photos. */
export function PrimaryPhoto({ animal }: { animal: AnimalDetail }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const windowSize = useWindowDimensions();
  if (animal.photoFileName === null) return null;

  const width = Math.min(windowSize.width, sizes.maxContentWidth);
  const height = Math.min(width / ASPECT_RATIO, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION);
  const params = { animalId: animal.id, photoId: animal.primaryPhotoId };
  return (
    <Touchable
      aria-label={t('photos.openPrimary', { name: animal.name })}
      onPress={() => router.navigate({ pathname: '/photo-viewer', params })}
      style={[width < windowSize.width ? styles.inset : styles.edgeToEdge, { height }]}
    >
      <PhotoImage
        fileName={animal.photoFileName}
        resolution="full"
        placeholder={<Icon icon={getSpeciesIcon(animal.speciesKey)} size={96} color="textMuted" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
  inset: { overflow: 'hidden', borderRadius: radii.card, borderCurve: 'continuous' },
});
