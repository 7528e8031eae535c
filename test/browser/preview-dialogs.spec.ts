import { expect } from '@playwright/test';

import { test } from './preview-test';

test('answering an alert leaves the modal underneath open', async ({ app, page }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  await app.pushRoute('/animal-edit');
  const nameInput = page.getByRole('textbox', { name: 'Name', exact: true });
  await expect(nameInput).toBeVisible();
  const choice = app.evaluateWithServices(({ dialogs }) =>
    dialogs.showDialog({ title: 'Storage full', buttons: [{ label: 'OK', choice: true }] }),
  );

  await page.getByRole('alertdialog').getByRole('button', { name: 'OK' }).tap();
  await choice;

  await expect(page).toHaveURL(/animal-edit/);
});
