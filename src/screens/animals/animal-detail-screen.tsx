import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { useAnimalDetail } from '../../hooks/use-animal';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { AnimalActionTiles } from './animal-action-tiles';
import { AnimalHeaderActions } from './animal-header-actions';
import { AnimalHeading } from './animal-heading';
import { AnimalTabs } from './animal-tabs';
import { PrimaryPhoto } from './primary-photo';

export function AnimalDetailScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const query = useAnimalDetail(animalId);
  return (
    <Screen header={<BackHeader trailing={query.isSuccess ? <AnimalHeaderActions animal={query.data} /> : null} />}>
      <QueryContent query={query}>
        {(animal) => (
          <ScrollContent>
            <PrimaryPhoto animal={animal} />
            <AnimalHeading animal={animal} />
            <AnimalActionTiles animal={animal} />
            <AnimalTabs animal={animal} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
