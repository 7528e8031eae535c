import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { useColors } from '../../ui/use-colors';
import { getPresentationOptions } from './presentation-options';
import { usePhotoRecovery } from './use-photo-recovery';

export function RootStack(): ReactElement {
  const { primary, background, surface, text, border } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  usePhotoRecovery();
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card: surface, text, border } }}
    >
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...getPresentationOptions(route.name, Platform.OS) })}
      />
    </ThemeProvider>
  );
}
