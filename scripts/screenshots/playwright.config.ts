import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';
import type { PreviewOptions } from '../../test/browser/preview-test';

export default defineConfig<PreviewOptions>({
  ...browserTestConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  use: { ...browserTestConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'narrow-german',
      use: { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 20, bottom: 0 }, locale: 'de-DE' },
    },
    { name: 'wide', use: { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});
