import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import type { ParentRole } from '../domain/animals/animal';
import { getParentFilter } from '../domain/animals/animal-filter';
import { createBlankParentFields } from '../domain/animals/animal-input';
import { useAnimalList } from '../hooks/use-animal-list';
import { useLocalizer } from '../hooks/use-localizer';
import { useOperation } from '../hooks/use-operation';
import { useSheet } from '../hooks/use-sheet';
import { describeIdentity } from '../i18n/animal-text';
import { saveAnimal } from '../operations/animals/save-animal';
import { EmptyState } from '../ui/empty-state';
import { AnimalRow } from './animal-row';
import { CreateFromSearchRow } from './create-from-search-row';
import { GroupedList } from './grouped-list';
import { QueryContent } from './query-content';
import { SearchBar } from './search-bar';
import { Sheet } from './sheet';

export interface ParentPickerProps {
  /** The animal, plan or litter that needs a parent. `id` is absent unless it is a stored animal. */
  child: { id?: string; treeId: string; speciesId: string };
  role: ParentRole;
  /** Lists every species of the tree. A new parent still takes `child.speciesId`. */
  includesAllSpecies?: boolean;
  /** Creates a new parent as the keeper's own animal, instead of marking it "Not mine". */
  createsOwnAnimal?: boolean;
  onSelect: (parentId: string) => void;
}

/** Content for a tall sheet: searches the possible parents, and creates one from the typed name. */
export function ParentPicker({
  child,
  role,
  includesAllSpecies = false,
  createsOwnAnimal = false,
  onSelect,
}: ParentPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const speciesId = includesAllSpecies ? undefined : child.speciesId;
  const { query, loadNextPage } = useAnimalList({ ...getParentFilter({ ...child, speciesId }, role), searchText });
  const creation = useOperation(saveAnimal, { onSuccess: selectParent });
  const name = searchText.trim();

  function selectParent(parent: { id: string }): void {
    closeSheet();
    onSelect(parent.id);
  }

  return (
    <Sheet title={t(`animals.edit.chooseParent.${role}`)}>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('animals.picker.searchPlaceholder')}
        autoCapitalize="words"
      />
      {name === '' ? null : (
        <CreateFromSearchRow
          name={name}
          subtitle={createsOwnAnimal ? t('animals.edit.newTitle') : t('animals.picker.createHint')}
          onPress={() =>
            creation.run(null, { ...createBlankParentFields(child, role), name, isExternal: !createsOwnAnimal })
          }
        />
      )}
      <QueryContent query={query}>
        {(animals) =>
          animals.length === 0 && name === '' ? (
            <EmptyState
              icon={Search}
              tone="neutral"
              title={t('animals.picker.emptyTitle')}
              message={t('animals.picker.emptyMessage')}
            />
          ) : (
            <GroupedList
              items={animals}
              scrollResetKey={searchText}
              onEndReached={loadNextPage}
              renderRow={(animal) => (
                <AnimalRow
                  animal={animal}
                  subtitle={describeIdentity(localizer, animal)}
                  avatarSize={44}
                  onPress={() => selectParent(animal)}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}
