import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MERGE_SIDES, type MergeSide } from '../../domain/merge/merge-values';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface MergeColumnsProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: (side: MergeSide) => ReactElement;
}

/** One column for each animal. With large text the columns are stacked. */
export function MergeColumns({ children, ...viewProps }: MergeColumnsProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row} {...viewProps}>
      {MERGE_SIDES.map((side) => (
        <View key={side} style={!isStacked && styles.column}>
          {children(side)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  stack: { gap: spacing.xs, paddingBottom: spacing.md },
});
