import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_GENERATION_COUNT, type Pedigree } from '../../domain/pedigree/pedigree';
import { getGeneration, listPositions, type PedigreePosition } from '../../domain/pedigree/pedigree-positions';
import { useColors } from '../../ui/use-colors';

interface PedigreeMinimapProps {
  pedigree: Pedigree;
  currentPosition: PedigreePosition;
}

/** Draws the boxes of a paper pedigree with that of `currentPosition` highlighted, so that it is easy to find there. */
export function PedigreeMinimap({ pedigree, currentPosition }: PedigreeMinimapProps): ReactElement {
  const colors = useColors();
  const generationCount = Math.max(getGeneration(currentPosition), PAPER_GENERATION_COUNT);
  const generations = Array.from({ length: generationCount }, (_, index) => index + 1);

  function getCellColor(position: PedigreePosition): string {
    if (position === currentPosition) return colors.primary;
    return pedigree.animalsByPosition.has(position) ? colors.chartEdge : colors.border;
  }

  return (
    <View aria-hidden style={styles.minimap}>
      {generations.map((generation) => (
        <View key={generation} style={[styles.column, generation > PAPER_GENERATION_COUNT && styles.denseColumn]}>
          {listPositions(generation)
            .filter((position) => getGeneration(position) === generation)
            .map((position) => (
              <View key={position} style={[styles.cell, { backgroundColor: getCellColor(position) }]} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  minimap: { width: 64, height: 72, flexDirection: 'row', gap: 2 },
  column: { flex: 1, gap: 2 },
  denseColumn: { gap: 0.5 },
  cell: { flex: 1, borderRadius: 3 },
});
