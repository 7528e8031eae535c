import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnimalCoiRow } from '../../components/genetics/animal-coi';
import { hasKnownParent } from '../../domain/genetics/pairing';
import { useGenerationCount } from '../../hooks/use-generation-count';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useSheet } from '../../hooks/use-sheet';
import { getPedigree } from '../../operations/pedigree/get-pedigree';
import { AncestorSheet } from './ancestor-sheet';
import { ChartScreen } from './chart-screen';
import { EmptyPedigreeHint } from './empty-pedigree-hint';

export function PedigreeScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const [generationCount, setGenerationCount] = useGenerationCount();
  const query = useOperationQuery(
    ['pedigree', animalId, generationCount],
    (services) => getPedigree(services, animalId, generationCount),
    { keepsPreviousData: true },
  );

  return (
    <ChartScreen
      query={query}
      title={query.data && t('pedigree.title', { name: query.data.animal.name })}
      exportSubject={{ animalId }}
      renderSummary={({ animal }) =>
        hasKnownParent(animal) ? <AnimalCoiRow animal={animal} isCompact /> : <EmptyPedigreeHint />
      }
      generationCount={generationCount}
      onChangeGenerationCount={setGenerationCount}
      onFillSlot={(pedigree, slot) => openSheet(<AncestorSheet initialStep={{ pedigree, slot }} />, 'tall')}
    />
  );
}
