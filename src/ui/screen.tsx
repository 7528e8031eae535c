import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Footer } from './footer';
import { sizes } from './tokens';
import { useColors } from './use-colors';
import { IsAtBottomEdgeContext } from './use-scroll-inset';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isFullWidth?: boolean;
  children?: ReactNode;
}

/**
 * The root of every screen. It has its own `SafeAreaProvider`, so insets are relative to the screen's frame:
 * an iOS page sheet has no top inset.
 */
export function Screen({ header, footer, isFullWidth = false, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          enabled={Boolean(footer)}
          style={[styles.fill, !isFullWidth && styles.column]}
        >
          {header}
          <IsAtBottomEdgeContext value={!footer && !hasTabBar}>
            <View style={styles.fill}>{children}</View>
          </IsAtBottomEdgeContext>
          {footer ? <Footer>{footer}</Footer> : null}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
