import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useColors } from './use-colors';

/** The fixed actions of a screen or sheet. A shadow in the background colour fades the content that scrolls under it. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={[styles.footer, { boxShadow: `0 -8px 8px ${colors.background}` }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
