import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { AnimalRow } from '../../components/animal-row';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import { SearchBar } from '../../components/search-bar';
import { Sheet } from '../../components/sheet';
import type { AnimalSummary } from '../../domain/animals/animal';
import { useAnimalList } from '../../hooks/use-animal-list';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeIdentity } from '../../i18n/animal-text';
import { EmptyState } from '../../ui/empty-state';

/** Content for a tall sheet: chooses the animal to merge into `animal`, then opens the comparison. */
export function DuplicatePicker({ animal: { id, name, treeId, speciesId } }: { animal: AnimalSummary }): ReactElement {
  const localizer = useLocalizer();
  const router = useRouter();
  const [searchText, setSearchText] = useState('');
  const { query, loadNextPage } = useAnimalList({ treeId, speciesId, excludedId: id, searchText });

  function renderDuplicate(duplicate: AnimalSummary): ReactElement {
    return (
      <AnimalRow
        animal={duplicate}
        subtitle={describeIdentity(localizer, duplicate)}
        avatarSize={44}
        onPress={() => router.replace({ pathname: '/merge', params: { first: id, second: duplicate.id } })}
      />
    );
  }

  return (
    <Sheet title={localizer.t('merge.pickerTitle')} subtitle={name}>
      <SearchBar value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>
        {(animals) =>
          animals.length === 0 ? (
            <EmptyState icon={SearchX} tone="neutral" title={localizer.t('common.noMatches')} />
          ) : (
            <GroupedList items={animals} onEndReached={loadNextPage} renderRow={renderDuplicate} />
          )
        }
      </QueryContent>
    </Sheet>
  );
}
