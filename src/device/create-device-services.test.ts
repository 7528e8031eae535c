import { Platform } from 'react-native';

import { createDeviceServices } from './create-device-services';
import { DialogDatePicker, InlineDatePicker } from './device-date-picker';

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

test("uses the platform's date picker", () => {
  const expected = { ios: InlineDatePicker, android: DialogDatePicker }[Platform.OS];

  expect(createDeviceServices().DatePicker).toBe(expected);
});
