import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { useAnimalDetail } from '../../hooks/use-animal';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { typography } from '../../ui/tokens';
import { AnimalActionTiles } from './animal-action-tiles';
import { AnimalHeaderActions } from './animal-header-actions';
import { AnimalHeading } from './animal-heading';
import { AnimalTabs } from './animal-tabs';
import { PrimaryPhoto } from './primary-photo';

export function AnimalDetailScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const query = useAnimalDetail(animalId);
  const [headingTop, setHeadingTop] = useState(0);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const nameBottom = headingTop + typography.display.lineHeight;
  const header = (
    <BackHeader
      title={isNameScrolledOut ? query.data?.name : undefined}
      trailing={query.isSuccess ? <AnimalHeaderActions animal={query.data} /> : null}
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(animal) => (
          <ScrollContent onScroll={({ nativeEvent }) => setIsNameScrolledOut(nativeEvent.contentOffset.y > nameBottom)}>
            <PrimaryPhoto animal={animal} />
            <View onLayout={({ nativeEvent }) => setHeadingTop(nativeEvent.layout.y)}>
              <AnimalHeading animal={animal} />
            </View>
            <AnimalActionTiles animal={animal} />
            <AnimalTabs animal={animal} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
