import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { sizes, spacing } from './tokens';
import { useColors } from './use-colors';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isFullWidth?: boolean;
  children?: ReactNode;
}

/**
 * The root of every screen. It has its own `SafeAreaProvider`, so insets are relative to the screen's frame:
 * there is no bottom inset above a tab bar, and no top inset in an iOS page sheet.
 */
export function Screen({ header, footer, isFullWidth = false, children }: ScreenProps): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          enabled={Boolean(footer)}
          style={[styles.fill, !isFullWidth && styles.column]}
        >
          {header}
          <View style={styles.fill}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
