import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { type Edge, SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRoutePayload, useRoutePayloads } from '../../hooks/use-route-payloads';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const SHEET_EDGES: Edge[] = ['bottom', 'left', 'right'];
/** On Android a tall sheet fills the screen. */
const TALL_SHEET_EDGES: Edge[] = Platform.OS === 'android' ? ['top', ...SHEET_EDGES] : SHEET_EDGES;

/** Renders the content that was passed to `openSheet`. A deep link to a sheet route has none. */
function SheetContent(): ReactElement {
  const { contentKey } = useLocalSearchParams<{ contentKey?: string }>();
  return useRoutePayload(useRoutePayloads().sheetContents, contentKey) ?? <Redirect href="/" />;
}

/** The native sheet clips content that is taller than the window, so `maxHeight` makes that content scroll. */
export function FittedSheetScreen(): ReactElement {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - spacing.xl;
  return (
    <SafeAreaView
      testID="fitted-sheet"
      edges={SHEET_EDGES}
      style={[styles.fitted, { maxHeight, backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <SheetContent />
    </SafeAreaView>
  );
}

/** iOS presents a sheet outside the root's `SafeAreaProvider`, so it needs its own to receive changes of the insets. */
export function TallSheetScreen(): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <SafeAreaView edges={TALL_SHEET_EDGES} style={styles.fill}>
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
          <SheetContent />
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In dark mode the border is all that separates the sheet from the dimmed screen behind it.
  fitted: {
    width: '100%',
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
