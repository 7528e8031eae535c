import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EdgeLayout } from '../../domain/pedigree/chart-layout';
import { radii } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

/** Draws with view borders. On Android, one SVG for all edges would be a bitmap the size of the chart. */
export function ChartEdge({ edge: { bracketFrame, connectorFrame } }: { edge: EdgeLayout }): ReactElement {
  const { chartEdge } = useColors();
  return (
    <>
      <View style={[bracketFrame, styles.bracket, { borderColor: chartEdge }]} />
      {connectorFrame ? <View style={[connectorFrame, styles.connector, { backgroundColor: chartEdge }]} /> : null}
    </>
  );
}

export const EDGE_WIDTH = 2;

const styles = StyleSheet.create({
  bracket: {
    position: 'absolute',
    borderWidth: EDGE_WIDTH,
    borderRightWidth: 0,
    borderTopLeftRadius: radii.input,
    borderBottomLeftRadius: radii.input,
  },
  connector: { position: 'absolute', height: EDGE_WIDTH, marginTop: -EDGE_WIDTH / 2 },
});
