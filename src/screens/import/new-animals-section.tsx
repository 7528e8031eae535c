import { type ReactElement, useMemo } from 'react';

import type { DraftAnimal } from '../../domain/import/draft-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import type { Localizer } from '../../i18n/localizer';
import { DraftRow } from './draft-row';
import { ExcerptSection } from './excerpt-section';

function describeDraft({ t, formatDate }: Localizer, { birthDate, sire, dam, isExternal }: DraftAnimal): string {
  const parentNames = (sire ?? dam) && [dam, sire].map((parent) => parent?.name ?? t('common.unknown')).join(' × ');
  return joinDetails([birthDate && formatDate(birthDate), parentNames, isExternal && t('animals.field.isExternal')]);
}

export function NewAnimalsSection({ animals }: { animals: readonly DraftAnimal[] }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  // Offspring come first, because their rows show whether the parents were linked.
  const offspringFirst = useMemo(() => [...animals].reverse(), [animals]);
  const createdParentCount = useMemo(() => animals.filter(({ rowNumber }) => rowNumber === null).length, [animals]);
  return (
    <ExcerptSection
      title={t('importing.preview.newAnimals')}
      footnote={
        createdParentCount > 0 ? t('importing.preview.createdParents', { count: createdParentCount }) : undefined
      }
      items={offspringFirst}
      renderRow={(draft) => <DraftRow draft={draft} details={describeDraft(localizer, draft)} />}
    />
  );
}
