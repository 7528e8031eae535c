import type { DeviceLocale } from '../domain/settings/device-locale';

export interface AppEnvironment {
  readonly appVersion: string;
  readonly getDeviceLocale: () => DeviceLocale;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  readonly subscribeToForeground: (listener: () => void) => () => void;
  /** Opens this app's page in the system settings, where permissions are granted. */
  readonly openSystemSettings: () => Promise<void>;
}
