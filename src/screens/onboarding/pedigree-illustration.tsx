import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { getSpeciesIcon } from '../../components/animal-appearance';
import type { BuiltInSpeciesKey } from '../../domain/species/species';
import { IconTile } from '../../ui/icon-tile';
import { spacing, type Tone } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const ROOT_TILE_SIZE = 64;
const TILE_SIZE_STEP = 10;
const COLUMN_WIDTH = 76;
const EDGE_WIDTH = 2;
const ANIMATION_DURATION_MS = 180;
const GENERATION_DELAY_MS = 60;
/** The window heights, at a font scale of 1, at which the parents and the grandparents fit above the form. */
const MIN_WINDOW_HEIGHTS = [708, 828];

interface BranchProps {
  speciesKey: BuiltInSpeciesKey | null;
  tone: Tone;
  generation: number;
  generationCount: number;
}

function Branch({ speciesKey, tone, generation, generationCount }: BranchProps): ReactElement {
  const { chartEdge } = useColors();
  const parentProps = { speciesKey, generation: generation + 1, generationCount };
  return (
    <View style={styles.branch}>
      {generation < generationCount ? (
        <>
          <View style={styles.parents}>
            <Branch {...parentProps} tone="male" />
            <Branch {...parentProps} tone="female" />
          </View>
          <View style={[styles.parentEdges, { borderColor: chartEdge }]} />
          <View style={[styles.childEdge, { backgroundColor: chartEdge }]} />
        </>
      ) : null}
      <Animated.View
        key={speciesKey}
        entering={ZoomIn.duration(ANIMATION_DURATION_MS).delay(generation * GENERATION_DELAY_MS)}
      >
        <IconTile icon={getSpeciesIcon(speciesKey)} tone={tone} size={ROOT_TILE_SIZE - generation * TILE_SIZE_STEP} />
      </Animated.View>
    </View>
  );
}

export function PedigreeIllustration({ speciesKey }: Pick<BranchProps, 'speciesKey'>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const generationCount = MIN_WINDOW_HEIGHTS.filter((minHeight) => height >= minHeight * fontScale).length;
  const maxWidth = 2 ** generationCount * COLUMN_WIDTH;
  return (
    <View aria-hidden style={[styles.illustration, { maxWidth }]}>
      <Branch speciesKey={speciesKey} tone="primary" generation={0} generationCount={generationCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignSelf: 'center', width: '100%' },
  branch: { flex: 1, alignItems: 'center' },
  parents: { flexDirection: 'row', alignSelf: 'stretch' },
  parentEdges: {
    width: '50%',
    height: spacing.md,
    borderWidth: EDGE_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
  childEdge: { width: EDGE_WIDTH, height: spacing.md },
});
