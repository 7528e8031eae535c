import type { DeviceLocale } from '../../src/domain/settings/device-locale';
import type { AppEnvironment } from '../../src/services/app-environment';

export class FakeAppEnvironment implements AppEnvironment {
  readonly appVersion = '1.0.0';
  systemSettingsOpenCount = 0;
  private readonly foregroundListeners = new Set<() => void>();
  private deviceLocale: DeviceLocale = {
    languageTag: 'en-GB',
    preferredLanguageCodes: ['en'],
    regionCode: 'GB',
    currencyCode: 'GBP',
    decimalSeparator: '.',
  };

  getDeviceLocale = (): DeviceLocale => this.deviceLocale;

  subscribeToForeground = (listener: () => void): (() => void) => {
    this.foregroundListeners.add(listener);
    return () => {
      this.foregroundListeners.delete(listener);
    };
  };

  openSystemSettings = async (): Promise<void> => {
    this.systemSettingsOpenCount += 1;
  };

  setDeviceLocale(changes: Partial<DeviceLocale>): void {
    this.deviceLocale = { ...this.deviceLocale, ...changes };
  }

  emitForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }
}
