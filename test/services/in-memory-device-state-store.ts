import type { DeviceStateStore } from '../../src/services/device-state-store';

export function createInMemoryDeviceStateStore(): DeviceStateStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      // expo-secure-store has the same restriction.
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key may contain only letters, digits, ".", "-" and "_": ${key}`);
      valuesByKey.set(key, value);
    },
    removeItem: async (key) => {
      valuesByKey.delete(key);
    },
  };
}
