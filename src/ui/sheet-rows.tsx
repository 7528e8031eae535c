import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { RowGroup } from './row-group';
import { spacing } from './tokens';

/** The `RowGroup` of a fitted sheet. It scrolls when the window is too short for it. */
export function SheetRows(rowGroupProps: ViewProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} nestedScrollEnabled contentContainerStyle={styles.content}>
      <RowGroup {...rowGroupProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
