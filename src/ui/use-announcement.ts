import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Makes the screen reader speak `texts` on mount and whenever they change.
 * It replaces `aria-live`, which only Android supports.
 */
export function useAnnouncement(...texts: readonly (string | null | undefined | false)[]): void {
  const announcement = texts.filter(Boolean).join('\n');

  useEffect(() => {
    if (announcement === '') return;
    if (Platform.OS === 'ios') {
      // Without `queue`, each announcement interrupts the previous one, such as the error of another field.
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
