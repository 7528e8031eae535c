import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

/** Gives its descendants one palette, whatever the system's colour scheme. */
export const ColorsOverrideContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return use(ColorsOverrideContext) ?? systemColors;
}
