import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '../services/haptics';

const IOS_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

/** These follow the system's touch feedback setting. `Confirm` and `Reject` would throw before Android 11. */
const ANDROID_EFFECTS: Record<HapticFeedback, AndroidHaptics> = {
  success: AndroidHaptics.Virtual_Key,
  error: AndroidHaptics.Long_Press,
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Context_Click,
};

function playFeedback(feedback: HapticFeedback): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[feedback]);
  else void IOS_EFFECTS[feedback]();
}

export function createDeviceHaptics(): Haptics {
  return { playFeedback };
}
