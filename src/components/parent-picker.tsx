import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AnimalSummary, ParentRole } from '../domain/animals/animal';
import { getParentFilter } from '../domain/animals/animal-filter';
import { createBlankParentFields } from '../domain/animals/animal-input';
import { useAnimalList } from '../hooks/use-animal-list';
import { useLocalizer } from '../hooks/use-localizer';
import { useOperation } from '../hooks/use-operation';
import { useParentSuggestions } from '../hooks/use-parent-suggestions';
import { useSheet } from '../hooks/use-sheet';
import { describeIdentity } from '../i18n/animal-text';
import { saveAnimal } from '../operations/animals/save-animal';
import { EmptyState } from '../ui/empty-state';
import { RowGroup } from '../ui/row-group';
import { SwitchRow } from '../ui/switch-row';
import { spacing } from '../ui/tokens';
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
  /** Starts with the "Not mine" switch of a new parent off. */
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
  const [isExternal, setIsExternal] = useState(!createsOwnAnimal);
  const searchScope = { ...child, speciesId: includesAllSpecies ? undefined : child.speciesId };
  const name = searchText.trim();
  const suggestions = useParentSuggestions(searchScope, role, name);
  const { query, loadNextPage } = useAnimalList({ ...getParentFilter(searchScope, role), searchText });
  const creation = useOperation(saveAnimal, { onSuccess: selectParent });

  function selectParent(parent: { id: string }): void {
    closeSheet();
    onSelect(parent.id);
  }

  function createParent(): void {
    creation.run(null, { ...createBlankParentFields(child, role), name, isExternal });
  }

  function renderCandidate(animal: AnimalSummary): ReactElement {
    return (
      <AnimalRow
        animal={animal}
        subtitle={describeIdentity(localizer, animal)}
        avatarSize={44}
        onPress={() => selectParent(animal)}
      />
    );
  }

  /** Animals whose names match precede the row that would record them a second time. */
  function renderNameChoices(): ReactElement {
    return (
      <>
        {suggestions.length > 0 ? (
          <RowGroup style={styles.suggestions}>
            {suggestions.map((animal) => (
              <Fragment key={animal.id}>{renderCandidate(animal)}</Fragment>
            ))}
          </RowGroup>
        ) : null}
        <CreateFromSearchRow name={name} subtitle={t('animals.edit.newTitle')} onPress={createParent}>
          <SwitchRow title={t('animals.field.isExternal')} value={isExternal} onValueChange={setIsExternal} />
        </CreateFromSearchRow>
      </>
    );
  }

  return (
    <Sheet title={t(`animals.edit.chooseParent.${role}`)}>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('animals.picker.searchPlaceholder')}
        autoCapitalize="words"
      />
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
              items={animals.filter((animal) => !suggestions.some(({ id }) => id === animal.id))}
              scrollResetKey={searchText}
              onEndReached={loadNextPage}
              ListHeaderComponent={name === '' ? null : renderNameChoices()}
              renderRow={renderCandidate}
            />
          )
        }
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginBottom: spacing.md },
});
