import type { ViewStyle } from 'react-native';

import { radii, sizes } from './tokens';
import { useColors } from './use-colors';

/** Returns the background, border and corners of a card. */
export function useSurfaceStyle(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  };
}
