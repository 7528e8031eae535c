import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useServices } from '../../hooks/use-services';

export interface AnimalSelection {
  /** Null outside selection mode. */
  readonly selectedIds: ReadonlySet<string> | null;
  readonly setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
  /** Also starts selection mode. Its identity never changes, so memoized rows can take it. */
  readonly toggleAnimal: (animalId: string) => void;
}

export function useAnimalSelection(): AnimalSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleAnimal = useCallback(
    (animalId: string) => {
      haptics.playFeedback('selection');
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (nextIds.has(animalId)) nextIds.delete(animalId);
        else nextIds.add(animalId);
        return nextIds;
      });
    },
    [haptics],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return useMemo(() => ({ selectedIds, setSelectedIds, toggleAnimal }), [selectedIds, toggleAnimal]);
}
