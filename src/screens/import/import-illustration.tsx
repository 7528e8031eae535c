import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { useActiveTree } from '../../hooks/use-app-state';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { RowGroup } from '../../ui/row-group';
import { type ColorName, radii, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const ROW_COLORS: readonly ColorName[] = ['male', 'female', 'primary'];

function TableRow({ nameColor, background }: { nameColor: ColorName; background: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tableRow, { backgroundColor: colors[background] }]}>
      <View style={[styles.cell, styles.nameCell, { backgroundColor: colors[nameColor] }]} />
      <View style={[styles.cell, { backgroundColor: colors.chartEdge }]} />
      <View style={[styles.cell, { backgroundColor: colors.chartEdge }]} />
    </View>
  );
}

/** Three rows of a spreadsheet that become a sire, a dam and their offspring. */
export function ImportIllustration(): ReactElement {
  const { chartEdge } = useColors();
  const icon = getSpeciesIcon(useActiveTree()?.speciesKey ?? null);
  return (
    <View aria-hidden style={styles.illustration}>
      <RowGroup style={styles.table}>
        <TableRow nameColor="chartEdge" background="surfaceMuted" />
        {ROW_COLORS.map((color) => (
          <TableRow key={color} nameColor={color} background="surface" />
        ))}
      </RowGroup>
      <Icon icon={ArrowRight} color="chartEdge" />
      <View style={styles.family}>
        <View style={styles.parents}>
          <IconTile icon={icon} tone="male" />
          <IconTile icon={icon} tone="female" />
        </View>
        <View style={[styles.bracket, { borderColor: chartEdge }]} />
        <View style={[styles.stem, { backgroundColor: chartEdge }]} />
        <IconTile icon={icon} size={52} />
      </View>
    </View>
  );
}

const EDGE_WIDTH = 1.5;

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  table: { width: 112, borderRadius: radii.input },
  tableRow: { flexDirection: 'row', gap: spacing.sm, padding: 10 },
  cell: { flex: 2, height: 6, borderRadius: radii.pill, opacity: 0.6 },
  nameCell: { flex: 3, opacity: 0.9 },
  family: { alignItems: 'center' },
  parents: { flexDirection: 'row', gap: spacing.xl },
  bracket: {
    width: 68,
    height: 14,
    borderWidth: EDGE_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
  stem: { width: EDGE_WIDTH, height: spacing.md },
});
