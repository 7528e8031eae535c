import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from './tokens';

/** One horizontally scrolling line of chips below a search bar. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
