import { defineConfig } from '@playwright/test';

import { PREVIEW_ORIGIN } from './test/browser/serve-preview';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './test/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./test/browser/build-preview'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
