import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createSecureStateStore } from './secure-state-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores items so that they do not migrate to another phone', async () => {
  await createSecureStateStore().setItem('entitlement', 'premium');

  expect(setItemAsync).toHaveBeenCalledWith('entitlement', 'premium', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('does not report a keychain error as a missing item', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(createSecureStateStore().getItem('entitlement')).rejects.toThrow('User interaction is not allowed.');
});
