import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement,useState } from 'react';

import type { Species } from '../domain/species/species';
import { sortByName, toSearchKey } from '../domain/text/search-key';
import { useAppState } from '../hooks/use-app-state';
import { useLocalizer } from '../hooks/use-localizer';
import { useSheet } from '../hooks/use-sheet';
import { getSpeciesName } from '../i18n/species-name';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { OptionRow } from '../ui/option-row';
import { getSpeciesIcon } from './animal-appearance';
import { GroupedList } from './grouped-list';
import { SearchBar } from './search-bar';
import { Sheet } from './sheet';

interface SpeciesPickerProps {
  selectedId: string | null;
  onSelect: (species: Species) => void;
}

/** Content for a tall sheet. */
export function SpeciesPicker({ selectedId, onSelect }: SpeciesPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { allSpecies } = useAppState();
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const matches = allSpecies.filter((species) =>
    toSearchKey(getSpeciesName(localizer, species)).includes(toSearchKey(searchText)),
  );

  return (
    <Sheet title={localizer.t('animals.field.species')}>
      <SearchBar value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} tone="neutral" title={localizer.t('common.noMatches')} />
      ) : (
        <GroupedList
          items={sortByName(matches, (species) => getSpeciesName(localizer, species))}
          renderRow={(species) => (
            <OptionRow
              title={getSpeciesName(localizer, species)}
              leading={<Icon icon={getSpeciesIcon(species.builtInKey)} color="primary" />}
              isSelected={species.id === selectedId}
              onPress={() => {
                closeSheet();
                onSelect(species);
              }}
            />
          )}
        />
      )}
    </Sheet>
  );
}
