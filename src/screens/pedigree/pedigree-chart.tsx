import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { getChartLayout } from '../../domain/pedigree/chart-layout';
import type { Pedigree } from '../../domain/pedigree/pedigree';
import { spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { ChartEdge } from './chart-edge';
import { ChartNode, type ChartCallbacks } from './chart-node';
import { useChartViewport } from './use-chart-viewport';

interface PedigreeChartProps extends ChartCallbacks {
  pedigree: Pedigree;
  /** Renders the card below the viewport. The chart passes behind it. */
  renderFooter: (fitChart: () => void) => ReactNode;
}

/** Draws `pedigree` in a viewport that zooms and pans. It loads nothing and does not navigate. */
export function PedigreeChart({ pedigree, renderFooter, ...callbacks }: PedigreeChartProps): ReactElement {
  const colors = useColors();
  const layout = useMemo(() => getChartLayout(pedigree.generationCount), [pedigree.generationCount]);
  const { gesture, chartStyle, measureViewport, fitChart } = useChartViewport(layout);

  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <GestureDetector gesture={gesture}>
        <View testID="pedigree-viewport" collapsable={false} onLayout={measureViewport} style={styles.viewport}>
          <Animated.View testID="pedigree-chart" style={[styles.chart, layout.size, chartStyle]}>
            {layout.edges.map((edge) => (
              <ChartEdge key={edge.position} edge={edge} />
            ))}
            {layout.nodes.map((node) => (
              <ChartNode key={node.position} layout={node} pedigree={pedigree} {...callbacks} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.footer}>{renderFooter(fitChart)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', marginBottom: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
  viewport: { flex: 1 },
  chart: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  footer: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
