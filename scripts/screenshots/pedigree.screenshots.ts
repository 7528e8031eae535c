import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translator';
import { getNodeLabel } from '../../src/screens/pedigree/describe-relation';
import type { PreviewApp } from '../../test/browser/preview-app';
import { test } from './screenshot-test';

const DAM_POSITION = 3;
const LAST_POSITION = 15;
const LONG_NAME = 'Grand Champion Willowbrook’s Midnight Serenade of the Northern Lights at Ashdown';

async function openPedigree(app: PreviewApp, animalName: string): Promise<void> {
  await app.pushRoute(`/pedigree/${await app.findAnimalId(animalName)}`);
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openAncestorSheet(page: Page, t: Translate, position: number): Promise<void> {
  await getButton(page, t('pedigree.fit')).click();
  await getButton(page, getNodeLabel(t, position, t('common.unknown'))).click();
  await getButton(page, t('common.close')).waitFor();
}

test.beforeEach(({ app }) => app.openApp({ hasSample: true, hasPremium: true }));

test('chart', async ({ app, page, t, captureScreen }) => {
  await openPedigree(app, 'Clover');
  await getButton(page, t('pedigree.fit')).waitFor();
  await captureScreen('4-generations');

  for (const generationCount of ['3', '5']) {
    await page.getByRole('radio', { name: generationCount }).click();
    await captureScreen(`${generationCount}-generations`);
    await getButton(page, t('pedigree.fit')).click();
    await captureScreen(`${generationCount}-generations-fitted`);
  }

  await page.getByRole('radio', { name: '4' }).click();
  for (let dragIndex = 0; dragIndex < 3; dragIndex++) {
    await page.mouse.move(310, 200);
    await page.mouse.down();
    await page.mouse.move(10, 300, { steps: 10 });
    await page.mouse.up();
  }
  await captureScreen('last-generation');
});

test('ancestor sheet', async ({ app, page, t, captureScreen }) => {
  await openPedigree(app, 'Pippin');
  await getButton(page, t('pedigree.fit')).waitFor();
  await captureScreen('no-ancestors');

  await openAncestorSheet(page, t, DAM_POSITION);
  await captureScreen('ancestor-empty');

  const nameInput = page.getByRole('textbox', { name: t('animals.field.name'), exact: true });
  const birthDateInput = page.getByRole('textbox', { name: t('animals.field.birthDate') });
  await nameInput.fill('Lavender');
  await birthDateInput.fill('2026');
  await getButton(page, t('pedigree.ancestor.saveAndNext')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('ancestor-error');

  await birthDateInput.fill('2022');
  await getButton(page, t('pedigree.ancestor.saveAndNext')).click();
  await getButton(page, t('pedigree.ancestor.skip')).waitFor();
  await nameInput.fill('Fernhill');
  await page.getByText(t('pedigree.ancestor.suggestions')).waitFor();
  await captureScreen('ancestor-suggestions');
});

test('registered names', async ({ app, page, t, captureScreen }) => {
  await openPedigree(app, 'Willowbrook’s All That Jazz');
  await getButton(page, t('pedigree.fit')).waitFor();
  await captureScreen('registered-names');
});

test('80-character name', async ({ app, page, t, captureScreen }) => {
  await app.executeSql(`UPDATE animals SET name = '${LONG_NAME}' WHERE name = 'Hazel'`);
  await openPedigree(app, LONG_NAME);
  await getButton(page, t('pedigree.fit')).waitFor();
  await captureScreen('long-name');

  await openAncestorSheet(page, t, DAM_POSITION);
  await captureScreen('ancestor-long-name');
});

test('last empty position', async ({ app, page, t, captureScreen }) => {
  await openPedigree(app, 'Barley');
  await page.getByRole('radio', { name: '3' }).click();
  await page.getByText(t('pedigree.knownCount', { knownCount: 13, totalCount: 14 })).waitFor();
  await openAncestorSheet(page, t, LAST_POSITION);
  await captureScreen('ancestor-last');
});

test('deleted animal', async ({ app, page, t, captureScreen }) => {
  await app.pushRoute('/pedigree/deleted-id');
  await page.getByText(t('failures.recordNotFound')).waitFor();
  await captureScreen('deleted');
});
