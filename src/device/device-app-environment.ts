import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { DeviceLocale } from '../domain/settings/device-locale';
import type { AppEnvironment } from '../services/app-environment';

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = locales;
  return {
    languageTag,
    preferredLanguageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator ?? '.',
  };
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceAppEnvironment(): AppEnvironment {
  return {
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    getDeviceLocale,
    subscribeToForeground,
    openSystemSettings: () => Linking.openSettings(),
  };
}
