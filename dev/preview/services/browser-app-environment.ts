import { getLocales } from 'expo-localization';

import { version } from '../../../package.json';
import type { AppEnvironment } from '../../../src/services/app-environment';
import type { Dialogs } from '../../../src/services/dialogs';

export function createBrowserAppEnvironment(dialogs: Dialogs): AppEnvironment {
  return {
    appVersion: version,
    getDeviceLocale: () => ({
      languageTag: navigator.language,
      preferredLanguageCodes: navigator.languages.map((languageTag) => new Intl.Locale(languageTag).language),
      regionCode: new Intl.Locale(navigator.language).region ?? null,
      // Browsers do not expose the region's currency.
      currencyCode: null,
      decimalSeparator: getLocales()[0].decimalSeparator ?? '.',
    }),
    subscribeToForeground: (listener) => {
      function handleVisibilityChange(): void {
        if (document.visibilityState === 'visible') listener();
      }
      document.addEventListener('visibilitychange', handleVisibilityChange);
      return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
    },
    openSystemSettings: async () => {
      await dialogs.showDialog({
        title: 'On a phone, this opens Settings',
        buttons: [{ label: 'OK', choice: null }],
      });
    },
  };
}
