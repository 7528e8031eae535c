import { StyleSheet } from 'react-native';

import { sizes, spacing } from './tokens';

/** The layout that all rows of a `RowGroup` share. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
