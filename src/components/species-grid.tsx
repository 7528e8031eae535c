import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { BuiltInSpeciesKey, Species } from '../domain/species/species';
import { useAppState } from '../hooks/use-app-state';
import { useLocalizer } from '../hooks/use-localizer';
import { useServices } from '../hooks/use-services';
import { useSheet } from '../hooks/use-sheet';
import { getSpeciesName } from '../i18n/species-name';
import { ActionTile } from '../ui/action-tile';
import { spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/use-is-large-text';
import { getSpeciesIcon } from './animal-appearance';
import { SpeciesPicker } from './species-picker';

const COMMON_SPECIES_KEYS: readonly BuiltInSpeciesKey[] = ['dog', 'cat', 'rabbit', 'horse', 'chicken'];

function getCommonSpecies(allSpecies: readonly Species[]): Species[] {
  return COMMON_SPECIES_KEYS.flatMap((key) => allSpecies.filter(({ builtInKey }) => builtInKey === key));
}

/** Returns the common species. A selected species that is not one of them replaces the last. */
function getGridSpecies(allSpecies: readonly Species[], selectedId: string): Species[] {
  const commonSpecies = getCommonSpecies(allSpecies);
  const selectedSpecies = allSpecies.find(({ id }) => id === selectedId);
  if (!selectedSpecies || commonSpecies.includes(selectedSpecies)) return commonSpecies;
  return [...commonSpecies.slice(0, COMMON_SPECIES_KEYS.length - 1), selectedSpecies];
}

/** Returns the id of the grid's first species, or an empty string if every common species has been deleted. */
export function getFirstGridSpeciesId(allSpecies: readonly Species[]): string {
  return getCommonSpecies(allSpecies)[0]?.id ?? '';
}

interface SpeciesGridProps {
  selectedId: string;
  onSelect: (speciesId: string) => void;
}

export function SpeciesGrid({ selectedId, onSelect }: SpeciesGridProps): ReactElement {
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const { allSpecies } = useAppState();
  const { openSheet } = useSheet();
  const cellStyle = useIsLargeText() ? styles.twoColumnCell : styles.threeColumnCell;

  function selectSpecies({ id }: Species): void {
    Keyboard.dismiss();
    haptics.playFeedback('selection');
    onSelect(id);
  }

  return (
    <View style={styles.grid}>
      {getGridSpecies(allSpecies, selectedId).map((species) => (
        <View key={species.id} style={cellStyle}>
          <ActionTile
            icon={getSpeciesIcon(species.builtInKey)}
            label={getSpeciesName(localizer, species)}
            isSelected={species.id === selectedId}
            onPress={() => selectSpecies(species)}
          />
        </View>
      ))}
      <View style={cellStyle}>
        <ActionTile
          icon={Ellipsis}
          label={localizer.t('trees.form.moreSpecies')}
          isSelected={false}
          onPress={() => openSheet(<SpeciesPicker selectedId={selectedId} onSelect={selectSpecies} />, 'tall')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  threeColumnCell: { flexDirection: 'row', flexGrow: 1, width: '30%' },
  twoColumnCell: { flexDirection: 'row', flexGrow: 1, width: '45%' },
});
