import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { NoTreeScreen } from '../../components/no-tree-screen';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { Screen } from '../../ui/screen';
import { AnimalListHeader } from './animal-list-header';
import { EmptyTreeState } from './empty-tree-state';
import { SearchableAnimalList } from './searchable-animal-list';

export function AnimalListScreen(): ReactElement {
  const router = useRouter();
  const tree = useActiveTree();
  const addAnimal = useLimitCheck('animals', () => router.navigate('/animal-edit'));
  if (!tree) return <NoTreeScreen />;

  return (
    <Screen header={<AnimalListHeader tree={tree} onAddAnimal={addAnimal} />}>
      {tree.animalCount === 0 ? (
        <EmptyTreeState tree={tree} onAddAnimal={addAnimal} />
      ) : (
        <SearchableAnimalList key={tree.id} treeId={tree.id} />
      )}
    </Screen>
  );
}
