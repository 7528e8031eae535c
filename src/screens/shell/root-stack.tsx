import { DarkTheme, DefaultTheme, type NativeStackNavigationOptions, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useColors } from '../../ui/use-colors';
import { usePhotoRecovery } from './use-photo-recovery';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetCornerRadius: 24,
  sheetGrabberVisible: true,
};

/** The location of a route file decides how it is presented. */
function getPresentationOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName === 'sheet/fitted') return { ...SHEET_OPTIONS, sheetAllowedDetents: 'fitToContents' };
  if (routeName === 'sheet/tall') return { ...SHEET_OPTIONS, sheetAllowedDetents: [0.94] };
  if (routeName === 'photo-viewer') return { presentation: 'fullScreenModal', animation: 'fade' };
  return routeName.startsWith('(modals)/') ? { presentation: 'modal' } : {};
}

export function RootStack(): ReactElement {
  const { primary, background, surface, text, border } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  usePhotoRecovery();
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: surface, text, border } }}
    >
      <Stack screenOptions={({ route }) => ({ headerShown: false, ...getPresentationOptions(route.name) })} />
    </ThemeProvider>
  );
}
