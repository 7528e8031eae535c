import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';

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

/** Returns the id of the grid's first species, or an empty string if every common species has been deleted. */
export function getFirstGridSpeciesId(allSpecies: readonly Species[]): string {
  return getCommonSpecies(allSpecies)[0]?.id ?? '';
}

function getCellStyle(columnSpan: number, columnCount: number): ViewStyle {
  const widthPercent = Math.floor((1000 * columnSpan) / columnCount) / 10;
  return { flexDirection: 'row', flexGrow: 1, width: `${widthPercent}%`, padding: spacing.xs };
}

interface SpeciesGridProps {
  selectedId: string;
  onSelect: (speciesId: string) => void;
}

/** A species chosen under More follows the first row, two columns wide because its name can be long. */
export function SpeciesGrid({ selectedId, onSelect }: SpeciesGridProps): ReactElement {
  const localizer = useLocalizer();
  const { haptics } = useServices();
  const { allSpecies } = useAppState();
  const { openSheet } = useSheet();
  const columnCount = useIsLargeText() ? 2 : 3;
  const commonSpecies = getCommonSpecies(allSpecies);
  const uncommonSpecies = allSpecies.find((species) => species.id === selectedId && !commonSpecies.includes(species));
  const gridSpecies = uncommonSpecies ? [...commonSpecies.slice(0, columnCount), uncommonSpecies] : commonSpecies;

  function selectSpecies({ id }: Species): void {
    Keyboard.dismiss();
    haptics.playFeedback('selection');
    onSelect(id);
  }

  return (
    <View style={styles.grid}>
      {gridSpecies.map((species) => (
        <View key={species.id} style={getCellStyle(species === uncommonSpecies ? 2 : 1, columnCount)}>
          <ActionTile
            icon={getSpeciesIcon(species.builtInKey)}
            label={getSpeciesName(localizer, species)}
            isSelected={species.id === selectedId}
            onPress={() => selectSpecies(species)}
          />
        </View>
      ))}
      <View style={getCellStyle(1, columnCount)}>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
