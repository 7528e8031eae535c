import { useRouter } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { NoTreeScreen } from '../../components/no-tree-screen';
import type { TreeSummary } from '../../domain/trees/tree';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { Screen } from '../../ui/screen';
import { AnimalListHeader } from './animal-list-header';
import { EmptyTreeState } from './empty-tree-state';
import { type AnimalListHandle, SearchableAnimalList } from './searchable-animal-list';
import { SelectionHeader } from './selection-header';
import { useAnimalSelection } from './use-animal-selection';

function TreeScreen({ tree }: { tree: TreeSummary }): ReactElement {
  const router = useRouter();
  const addAnimal = useLimitCheck('animals', () => router.navigate('/animal-edit'));
  const selection = useAnimalSelection();
  const listRef = useRef<AnimalListHandle>(null);
  const { selectedIds, setSelectedIds } = selection;

  const header = selectedIds ? (
    <SelectionHeader treeName={tree.name} selectedCount={selectedIds.size} onDone={() => setSelectedIds(null)} />
  ) : (
    <AnimalListHeader tree={tree} onAddAnimal={addAnimal} onOpenMenu={() => listRef.current?.openMenu()} />
  );
  return (
    <Screen header={header}>
      {tree.animalCount === 0 ? (
        <EmptyTreeState tree={tree} onAddAnimal={addAnimal} />
      ) : (
        <SearchableAnimalList ref={listRef} tree={tree} selection={selection} />
      )}
    </Screen>
  );
}

export function AnimalListScreen(): ReactElement {
  const tree = useActiveTree();
  return tree ? <TreeScreen key={tree.id} tree={tree} /> : <NoTreeScreen />;
}
