import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceCloudBackup } from './device-cloud-backup';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const nativeModule = { setIncludedAsync: jest.fn(async () => undefined) };

test.each([true, false])('passes %s to the native module', async (isIncluded) => {
  requireOptionalNativeModule.mockReturnValue(nativeModule);

  await createDeviceCloudBackup().setIncluded(isIncluded);

  expect(nativeModule.setIncludedAsync).toHaveBeenLastCalledWith(isIncluded);
});

test("states the platform's coverage", () => {
  requireOptionalNativeModule.mockReturnValue(nativeModule);

  expect(createDeviceCloudBackup().coverage).toBe({ ios: 'allFiles', android: 'databaseOnly' }[Platform.OS]);
});

test('is unavailable without the native module', () => {
  requireOptionalNativeModule.mockReturnValue(null);

  expect(createDeviceCloudBackup().coverage).toBe('unavailable');
});
