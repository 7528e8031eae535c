import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import { createDeviceHaptics } from './device-haptics';

jest.mock('expo-haptics');

const EXPECTED_CALLS = {
  ios: [
    ['success', 'notificationAsync', ['success']],
    ['error', 'notificationAsync', ['error']],
    ['selection', 'selectionAsync', []],
    ['impact', 'impactAsync', ['light']],
  ],
  android: [
    ['success', 'performAndroidHapticsAsync', ['virtual-key']],
    ['error', 'performAndroidHapticsAsync', ['long-press']],
    ['selection', 'performAndroidHapticsAsync', ['clock-tick']],
    ['impact', 'performAndroidHapticsAsync', ['context-click']],
  ],
};

test.each(EXPECTED_CALLS[Platform.OS])('plays %s feedback with %s', (feedback, functionName, expectedArguments) => {
  createDeviceHaptics().playFeedback(feedback);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});
