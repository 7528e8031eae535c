import { test } from './screenshot-test';

test('export', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, route: '/spreadsheet-export' });
  await captureScreen('spreadsheet');
  await page.getByRole('button', { name: t('common.close') }).click();
  await app.pushRoute('/pedigree-file?animalId=sample-acorn');
  await captureScreen('pedigree-file');
  await app.evaluateWithServices(({ shareSheet }) => {
    Object.assign(shareSheet, { shareFile: () => new Promise(() => undefined) });
  });
  await page.getByRole('button', { name: t('transfer.share') }).click();
  await captureScreen('progress');
});

test('merge', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, route: '/duplicates?treeId=sample-pythons' });
  await captureScreen('duplicates-empty');
  await app.executeSql(`UPDATE animals SET name = 'Barley', registration_no = 'HL 1730' WHERE id = 'sample-pippin'`);
  await app.pushRoute('/duplicates?treeId=sample-rabbits');
  await captureScreen('duplicates');
  await page.getByRole('button', { name: t('merge.duplicates.compare') }).click();
  await captureScreen('merge');
  await page.getByRole('button', { name: t('merge.submit') }).click();
  await captureScreen('merge-confirmation');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await app.pushRoute('/merge?first=sample-duke&second=sample-aria');
  await captureScreen('merge-refused');
});
