import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True where the content of a screen or sheet ends at the bottom safe area, with no footer or tab bar between. */
export const IsAtBottomEdgeContext = createContext(false);

/**
 * Returns the distance by which a scroll view can extend under the home indicator.
 * Subtract it from the view's bottom margin and add it to the content's bottom padding.
 */
export function useScrollInset(): number {
  const isAtBottomEdge = useContext(IsAtBottomEdgeContext);
  const insets = useSafeAreaInsets();
  return isAtBottomEdge ? insets.bottom : 0;
}
