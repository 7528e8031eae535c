import { test } from './screenshot-test';

test('sales tab and form', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, hasPremium: true, route: '/animal/sample-pippin' });
  await page.getByRole('radio', { name: t('animals.detail.tabs.sales'), exact: true }).click();
  await captureScreen('empty');
  await page.getByRole('radio', { name: t('sales.status.reserved') }).click();
  await page.getByRole('button', { name: t('sales.addDetails') }).click();
  await page.getByRole('button', { name: t('sales.currency') }).click();
  await captureScreen('currency');
  await page.getByRole('radio', { name: /EUR$/ }).click();

  const priceInput = page.getByLabel(t('sales.priceIn', { currency: 'EUR' }));
  await priceInput.fill('-85');
  await page.getByLabel(t('sales.saleDate'), { exact: true }).fill('5/1/2027');
  await page.getByLabel(t('sales.buyerNote')).fill('Maya Lindqvist. Deposit paid, collects on Saturday morning.');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('form-error');
  await priceInput.fill('85');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: t('sales.editDetails') }).scrollIntoViewIfNeeded();
  await captureScreen('reserved');
});
