import { type ReactElement, useState } from 'react';

import type { Species } from '../domain/species/species';
import { sortByName, toSearchKey } from '../domain/text/search-key';
import { useAppState } from '../hooks/use-app-state';
import { useLocalizer } from '../hooks/use-localizer';
import { useOperation } from '../hooks/use-operation';
import { useSheet } from '../hooks/use-sheet';
import { getSpeciesName } from '../i18n/species-name';
import { saveSpecies } from '../operations/species/save-species';
import { Icon } from '../ui/icon';
import { OptionRow } from '../ui/option-row';
import { getSpeciesIcon } from './animal-appearance';
import { CreateFromSearchRow } from './create-from-search-row';
import { GroupedList } from './grouped-list';
import { SearchBar } from './search-bar';
import { Sheet } from './sheet';

interface SpeciesPickerProps {
  selectedId: string | null;
  onSelect: (species: Species) => void;
}

/** Content for a tall sheet: searches the species, and creates one from the typed name. */
export function SpeciesPicker({ selectedId, onSelect }: SpeciesPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { allSpecies } = useAppState();
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const creation = useOperation(saveSpecies, { onSuccess: selectSpecies });
  const searchKey = toSearchKey(searchText);
  const matches = allSpecies.filter((species) => getNameSearchKey(species).includes(searchKey));
  const selectedMatches = matches.filter((species) => species.id === selectedId);
  const otherMatches = matches.filter((species) => species.id !== selectedId);
  const isNewName = searchKey !== '' && matches.every((species) => getNameSearchKey(species) !== searchKey);

  function getNameSearchKey(species: Species): string {
    return toSearchKey(getSpeciesName(localizer, species));
  }

  function selectSpecies(species: Species): void {
    closeSheet();
    onSelect(species);
  }

  return (
    <Sheet title={t('animals.field.species')}>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('animals.picker.searchPlaceholder')}
        autoCapitalize="sentences"
      />
      <GroupedList
        items={[...selectedMatches, ...sortByName(otherMatches, (species) => getSpeciesName(localizer, species))]}
        ListHeaderComponent={
          isNewName ? (
            <CreateFromSearchRow
              name={searchText.trim()}
              subtitle={t('species.createHint')}
              onPress={() => creation.run(localizer, null, { name: searchText, gestationDays: null })}
            />
          ) : null
        }
        renderRow={(species) => (
          <OptionRow
            title={getSpeciesName(localizer, species)}
            leading={<Icon icon={getSpeciesIcon(species.builtInKey)} color="primary" />}
            isSelected={species.id === selectedId}
            onPress={() => selectSpecies(species)}
          />
        )}
      />
    </Sheet>
  );
}
