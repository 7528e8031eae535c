import { useLocalSearchParams, useRouter } from 'expo-router';
import VenusAndMars from 'lucide-react-native/icons/venus-and-mars';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import type { AnimalSummary } from '../../domain/animals/animal';
import { getMateFilter } from '../../domain/genetics/mate-ranking';
import { useAnimalDetail } from '../../hooks/use-animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { MateSearch } from './mate-search';

function UnknownSexState({ animal }: { animal: AnimalSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <EmptyState
      icon={VenusAndMars}
      title={t('genetics.mates.unknownSex.title')}
      message={t('genetics.mates.unknownSex.message', { name: animal.name })}
    >
      <Button
        label={t('animals.edit.editTitle')}
        onPress={() => router.navigate({ pathname: '/animal-edit', params: { animalId: animal.id } })}
      />
    </EmptyState>
  );
}

export function MatesScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  const query = useAnimalDetail(animalId);
  return (
    <Screen header={<BackHeader title={query.data && t('genetics.mates.title', { name: query.data.name })} />}>
      <QueryContent query={query}>
        {(animal) => {
          const mateFilter = getMateFilter(animal);
          if (!mateFilter) return <UnknownSexState animal={animal} />;
          // The key resets the search when an edit changes which animals are candidates.
          return <MateSearch key={`${animal.sex}-${animal.speciesId}`} animal={animal} mateFilter={mateFilter} />;
        }}
      </QueryContent>
    </Screen>
  );
}
