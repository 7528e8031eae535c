import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { utils, write } from '@e965/xlsx';
import type { Locator, Page } from '@playwright/test';

import { test } from './screenshot-test';

const HERD_ROWS = [
  ['Name', 'Sex', 'DOB', 'Father', 'Mother', 'Weight', 'Hutch'],
  ['Ch. Larkspur’s Midnight Serenade of Fernhill', '1', '03/04/2021', 'Fernhill Baron', '', '1.55', 'A1'],
  ['Biscuit', '2', '06/03/2025', '', '', '1.74', 'A2'],
  ['Comet', '1', '02/09/2024', 'Ch. Larkspur’s Midnight Serenade of Fernhill', 'Biscuit', '1.58', 'B1'],
  ['Dahlia', '2', '02/09/2024', 'Ch. Larkspur’s Midnight Serenade of Fernhill', 'Biscuit', '1.71', 'B2'],
  ['Ember', '2', 'spring', 'GC Fernhill Baron', 'Ember', '', 'B3'],
  ['Fig', '3', '05/11/2026', 'Comet', 'Dahlia', 'light', 'C1'],
];

function createWorkbook(): Buffer {
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, utils.aoa_to_sheet(HERD_ROWS), 'Herd');
  utils.book_append_sheet(workbook, utils.aoa_to_sheet(HERD_ROWS.slice(0, 3)), 'Retired');
  return write(workbook, { type: 'buffer', bookType: 'xlsx' }) as Buffer;
}

function findButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function chooseFile(button: Locator, name: string, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('import of a workbook with questions', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/trees', hasSample: true, hasPremium: true });
  await captureScreen('entry');
  await page.getByRole('button', { name: t('importing.action') }).click();
  await page.getByText(t('importing.pick.title')).waitFor();
  await captureScreen('pick');

  await chooseFile(findButton(page, t('importing.pick.choose')), 'Tiere.csv', Buffer.from('Name\nMüsli', 'latin1'));
  await page.getByText(t('importing.pick.failureTitle')).waitFor();
  await captureScreen('refused');

  await chooseFile(findButton(page, t('importing.pick.chooseAnother')), 'Mini Rex herd.xlsx', createWorkbook());
  await page.getByText(t('importing.question.sheet')).waitFor();
  await captureScreen('sheets');

  await page.getByRole('button', { name: /^Herd/ }).click();
  await captureScreen('questions');
  await findButton(page, t('speciesNames.rabbit')).click();
  for (const name of [t('importing.question.dayMonthYear'), t('animals.sex.unknown'), 'kg']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('button', { name: /^Name:/ }).scrollIntoViewIfNeeded();
  await captureScreen('answers');
  await page.getByText(t('importing.mapping.columnsHint')).scrollIntoViewIfNeeded();
  await captureScreen('columns');
  await page.getByRole('button', { name: /^Hutch:/ }).click();
  await captureScreen('column-target');
  await findButton(page, t('common.close')).click();

  await findButton(page, t('importing.mapping.preview')).click();
  await page.getByText(t('importing.preview.details')).waitFor();
  await captureScreen('preview');
  await findButton(page, t('importing.showAll')).first().click();
  await captureScreen('all-warnings');
  await findButton(page, t('common.close')).click();
  await page.getByText('Hutch').scrollIntoViewIfNeeded();
  await captureScreen('preview-end');

  await findButton(page, t('importing.preview.import', { count: 8 })).click();
  await page.getByText(t('importing.result.title')).waitFor();
  await captureScreen('result-warnings');
});

test('import into a tree that has the animals', async ({ app, page, t, captureScreen }) => {
  const contents = readFileSync(join(__dirname, '../../test/fixtures/import/everbreed-headers.csv'));
  await app.openApp({ route: '/import', hasSample: true, hasPremium: true });
  await chooseFile(findButton(page, t('importing.pick.choose')), 'Everbreed.csv', contents);
  await findButton(page, t('speciesNames.rabbit')).click();
  await page.getByRole('button', { name: t('importing.mapping.destination') }).click();
  await captureScreen('destination');
  await page.getByRole('radio', { name: 'Holland Lops' }).click();
  await findButton(page, t('importing.mapping.preview')).click();
  await page.getByText(t('importing.matches.hint')).waitFor();
  await captureScreen('matches');
  await findButton(page, t('importing.showAll')).click();
  await captureScreen('all-matches');
  await findButton(page, t('common.close')).click();

  await findButton(page, t('importing.preview.fillOnly')).click();
  await page.getByText(t('importing.result.title')).waitFor();
  await captureScreen('result');
});

test('import over the free limit', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/import', hasSample: true });
  await chooseFile(
    findButton(page, t('importing.pick.choose')),
    'kits.csv',
    Buffer.from('Alder,buck\nBirch,doe\nCedar,doe'),
  );
  await page.getByText(t('failures.importNoNameColumn')).waitFor();
  await captureScreen('unknown-headers');

  await page.getByRole('button', { name: /^Alder:/ }).click();
  await page.getByRole('radio', { name: t('animals.field.name'), exact: true }).click();
  await findButton(page, t('speciesNames.rabbit')).click();
  await findButton(page, t('importing.mapping.preview')).click();
  await page.getByText(t('importing.preview.limitTitle')).waitFor();
  await captureScreen('over-limit');

  // The import reads the entitlement between planning and writing, so it stays at that progress.
  await app.evaluateWithServices((services) => {
    Object.assign(services.deviceStateStore, { getItem: () => new Promise(() => undefined) });
  });
  await findButton(page, t('importing.preview.import', { count: 2 })).click();
  await page.getByRole('progressbar', { name: t('importing.progress.importing') }).waitFor();
  await captureScreen('progress');
});
