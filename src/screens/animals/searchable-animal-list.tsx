import { type ReactElement, type Ref, useCallback, useImperativeHandle, useMemo, useState } from 'react';

import { AnimalFilterSheet } from '../../components/animal-filter-sheet';
import { FilterButton } from '../../components/filter-button';
import { SearchBar } from '../../components/search-bar';
import { type AnimalFilter, countCriteria, isRestricted } from '../../domain/animals/animal-filter';
import type { TreeSummary } from '../../domain/trees/tree';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { AnimalListMenu } from './animal-list-menu';
import { AnimalResults } from './animal-results';
import { QuickFilterChips } from './quick-filter-chips';
import { ResultBar } from './result-bar';
import { SelectionToolbar } from './selection-toolbar';
import type { AnimalSelection } from './use-animal-selection';

export interface AnimalListHandle {
  readonly openMenu: () => void;
}

interface SearchableAnimalListProps {
  ref: Ref<AnimalListHandle>;
  tree: TreeSummary;
  selection: AnimalSelection;
}

/** Owns the search text and the filter. A keystroke renders the search bar; the memoized results follow later. */
export function SearchableAnimalList({ ref, tree, selection }: SearchableAnimalListProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const { selectedIds, setSelectedIds } = selection;
  const [baseFilter, setBaseFilter] = useState<AnimalFilter>({ treeId: tree.id, sortOrder: 'name' });
  const { typedText, searchText, setTypedText, clearSearch } = useDebouncedSearch();
  const filter = useMemo(() => ({ ...baseFilter, searchText }), [baseFilter, searchText]);

  const resetFilter = useCallback(() => {
    setBaseFilter({ treeId: tree.id, sortOrder: 'name' });
    clearSearch();
  }, [tree.id, clearSearch]);

  function openFilterSheet(): void {
    openSheet(<AnimalFilterSheet initialFilter={filter} hasSortOrder onChange={setBaseFilter} />, 'tall');
  }

  function openMenu(): void {
    const menu = (
      <AnimalListMenu
        title={tree.name}
        filter={{ ...filter, searchText: typedText }}
        onStartSelection={() => setSelectedIds(new Set())}
      />
    );
    openSheet(menu, 'fitted');
  }

  useImperativeHandle(ref, () => ({ openMenu }));

  return (
    <>
      <SearchBar
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('animals.list.searchPlaceholder')}
        trailing={<FilterButton criterionCount={countCriteria(baseFilter)} onPress={openFilterSheet} />}
      />
      <QuickFilterChips filter={baseFilter} onChange={setBaseFilter} />
      {isRestricted(filter) || filter.sortOrder !== 'name' ? (
        <ResultBar filter={filter} totalCount={tree.animalCount} onReset={resetFilter} />
      ) : null}
      <AnimalResults filter={filter} selection={selection} onReset={resetFilter} />
      {selectedIds ? <SelectionToolbar filter={filter} selectedIds={selectedIds} onChange={setSelectedIds} /> : null}
    </>
  );
}
