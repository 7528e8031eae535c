import type { DeviceStateStore } from '../../../src/services/device-state-store';

export function createLocalStorageStateStore(): DeviceStateStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
}
