import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { DeviceStateStore } from '../services/device-state-store';

/** Items do not migrate to another phone, and stay readable if iOS launches the app while the screen is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStateStore(): DeviceStateStore {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
