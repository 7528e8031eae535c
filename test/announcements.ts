import { AccessibilityInfo } from 'react-native';

/** Returns an array that receives each later screen reader announcement, on either platform. */
export function recordAnnouncements() {
  const announcements = [];
  for (const methodName of ['announceForAccessibility', 'announceForAccessibilityWithOptions']) {
    jest.spyOn(AccessibilityInfo, methodName).mockImplementation((text) => announcements.push(text));
  }
  return announcements;
}
