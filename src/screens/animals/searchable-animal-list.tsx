import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';

import { AnimalRow } from '../../components/animal-row';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import { SearchBar } from '../../components/search-bar';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { useAnimalList } from '../../hooks/use-animal-list';
import { useLocalizer } from '../../hooks/use-localizer';
import { EmptyState } from '../../ui/empty-state';

const AnimalResults = memo(function AnimalResults(filter: AnimalFilter): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { query, loadNextPage } = useAnimalList(filter);
  return (
    <QueryContent query={query}>
      {(animals) =>
        animals.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common.noMatches')}
            message={t('animals.list.noMatchesMessage')}
          />
        ) : (
          <GroupedList
            items={animals}
            onEndReached={loadNextPage}
            renderRow={(animal) => (
              <AnimalRow animal={animal} tags={animal.tags} onPress={() => router.navigate(`/animal/${animal.id}`)} />
            )}
          />
        )
      }
    </QueryContent>
  );
});

export function SearchableAnimalList({ treeId }: { treeId: string }): ReactElement {
  const { t } = useLocalizer();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <>
      <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('animals.list.searchPlaceholder')} />
      <AnimalResults treeId={treeId} searchText={deferredSearchText} />
    </>
  );
}
