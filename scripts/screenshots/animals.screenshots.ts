import { test } from './screenshot-test';

const SAMPLE = { hasSample: true, hasPremium: true };

test('list', async ({ app, page, t, captureScreen }) => {
  await app.openApp(SAMPLE);
  await page.getByText('Acorn').waitFor();
  await captureScreen('list');
  await page.getByLabel(t('common.search'), { exact: true }).fill('xyz');
  await page.getByText(t('common.noMatches')).waitFor();
  await captureScreen('list-no-results');
});

test('empty list', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    hasSample: true,
    beforeStart: ({ database }) => database.runQuery((session) => session.run('DELETE FROM animals')),
  });
  await page.getByText(t('animals.list.emptyTitle')).waitFor();
  await captureScreen('list-empty');
});

test('detail', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/animal/sample-clover' });
  await captureScreen('detail');
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureScreen('detail-menu');
  await page.getByRole('button', { name: t('animals.deletion.action') }).click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('detail-delete');
});

test('detail variants', async ({ app, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/animal/sample-pippin' });
  await captureScreen('detail-no-photo');
  await app.pushRoute('/animal/sample-duke');
  await captureScreen('detail-long-name');
  await app.pushRoute('/animal/deleted');
  await captureScreen('detail-deleted');
});

test('edit', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/animal-edit' });
  await captureScreen('edit-new');
  await page.getByLabel(t('animals.field.name'), { exact: true }).fill('Sorrel');
  await page.getByLabel(t('animals.field.birthDate'), { exact: true }).fill('5/1/2025');
  await page.getByRole('button', { name: t('animals.edit.chooseParent.dam') }).click();
  await captureScreen('edit-parent-picker');
  await page.getByPlaceholder(t('animals.picker.searchPlaceholder')).fill('Clo');
  await captureScreen('edit-parent-search');
  await page.getByPlaceholder(t('animals.picker.searchPlaceholder')).fill('Clover');
  await captureScreen('edit-parent-exact-match');
  await page
    .getByRole('button', { name: /^Clover/ })
    .last()
    .click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('edit-error');
  await page
    .getByRole('switch', { name: t('animals.field.isDeceased') })
    .first()
    .click();
  await page.getByLabel(t('animals.field.notes')).scrollIntoViewIfNeeded();
  await captureScreen('edit-end');
  await page.getByRole('button', { name: t('animals.field.species') }).click();
  await captureScreen('edit-species-picker');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await captureScreen('edit-discard');
});
