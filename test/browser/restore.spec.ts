import { join } from 'node:path';

import { expect } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../scripts/expo-cli';
import { test } from './preview-test';

// The navigation renders before the restored settings do, so the tab layout first redirects to Onboarding.
test('a restore from Onboarding leads to the restored animals', async ({ app, page }) => {
  await app.openApp();
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose backup file' }).click(),
  ]);
  await fileChooser.setFiles(join(REPOSITORY_ROOT, 'test/fixtures/format-1/backup.zip'));

  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await page.getByRole('button', { name: /^Zoë/ }).click();

  await expect(page.getByRole('heading', { name: /Zoë/ })).toBeVisible();
});
