import type { NativeStackNavigationOptions } from 'expo-router';
import type { PlatformOSType } from 'react-native';

import { radii } from '../../ui/tokens';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetCornerRadius: radii.sheet,
  sheetGrabberVisible: true,
};

/**
 * Android gets a full-screen dialog, because its form sheet ignores `usePreventRemove`: a swipe or a tap outside
 * removes the native view and its typed text before the app can ask.
 */
function getTallSheetOptions(platform: PlatformOSType): NativeStackNavigationOptions {
  if (platform === 'android') return { presentation: 'modal', animation: 'slide_from_bottom' };
  return { ...SHEET_OPTIONS, sheetAllowedDetents: [0.94] };
}

/** The location of a route file decides how it is presented. */
export function getPresentationOptions(routeName: string, platform: PlatformOSType): NativeStackNavigationOptions {
  if (routeName === 'sheet/fitted') return { ...SHEET_OPTIONS, sheetAllowedDetents: 'fitToContents' };
  if (routeName === 'sheet/tall') return getTallSheetOptions(platform);
  if (routeName === 'photo-viewer') return { presentation: 'fullScreenModal', animation: 'fade' };
  return routeName.startsWith('(modals)/') ? { presentation: 'modal' } : {};
}
