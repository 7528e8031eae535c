import { expect } from '@playwright/test';

import { test } from './preview-test';

test('a changed filter scrolls the list to its top', async ({ app, page, t }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  const firstRow = page.getByRole('button', { name: /^Acorn/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('button', { name: t('list.sexes.male'), exact: true }).click();

  await expect(firstRow).toBeInViewport();
});
