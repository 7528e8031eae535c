import { test as baseTest, expect } from '@playwright/test';

import type { DeviceLocale } from '../../src/domain/settings/device-locale';
import { getDefaultPreferences } from '../../src/domain/settings/settings';
import { createLocalizer } from '../../src/i18n/localizer';
import type { Translate } from '../../src/i18n/translator';
import { PreviewApp } from './preview-app';
import { servePreview } from './serve-preview';

export interface PreviewOptions {
  readonly fontScale: number;
  readonly safeAreaInsets: { readonly top: number; readonly bottom: number };
  /** Matches the page errors and console errors that the test causes on purpose. Any other error fails it. */
  readonly expectedErrorPattern: RegExp | null;
}

interface PreviewFixtures {
  readonly app: PreviewApp;
  /** Translates into the language of the project's locale. */
  readonly t: Translate;
}

function createDeviceLocale(languageTag: string): DeviceLocale {
  const { language, region } = new Intl.Locale(languageTag);
  return {
    languageTag,
    preferredLanguageCodes: [language],
    regionCode: region ?? null,
    currencyCode: null,
    decimalSeparator: (0.5).toLocaleString(languageTag).charAt(1),
  };
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  page: async ({ page, context, safeAreaInsets, expectedErrorPattern }, provideFixture) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => {
      errorMessages.push(error.stack || error.message);
      // Closing the page ends the pending action before its timeout.
      if (!expectedErrorPattern?.test(error.message)) void page.close({ reason: error.message });
    });
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(`${message.text()} (${message.location().url})`);
    });
    await servePreview(context);
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provideFixture(page);

    const unexpectedMessages = errorMessages.filter((message) => !expectedErrorPattern?.test(message));
    expect(unexpectedMessages, 'page errors and console errors').toEqual([]);
  },

  app: ({ page, fontScale }, provideFixture) => provideFixture(new PreviewApp(page, fontScale)),

  t: ({ locale }, provideFixture) => {
    const deviceLocale = createDeviceLocale(locale ?? 'en-GB');
    return provideFixture(createLocalizer(getDefaultPreferences(deviceLocale), deviceLocale).t);
  },
});
