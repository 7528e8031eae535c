import { expect } from '@playwright/test';

import { test } from './preview-test';

test('a saved animal survives a reload', async ({ app, page }) => {
  await app.openApp({ route: '/animal-edit', hasSample: true, hasPremium: true });
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Abigail');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'New animal' })).toBeHidden();

  await app.openApp();

  await expect(page.getByRole('button', { name: /Abigail/ })).toBeVisible();
});
