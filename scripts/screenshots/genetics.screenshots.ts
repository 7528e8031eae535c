import type { Locator, Page } from '@playwright/test';

import type { PreviewApp } from '../../test/browser/preview-app';
import { test } from './screenshot-test';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

function getText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 360);
  await page.mouse.wheel(0, distance);
}

/** Adds a closed colony of 14 generations of 8 rabbits, with the ids `colony-0` to `colony-111`. */
async function insertColony(app: PreviewApp): Promise<void> {
  await app.executeSql(`
    WITH RECURSIVE colony(n) AS (VALUES (0) UNION ALL SELECT n + 1 FROM colony WHERE n < 111)
    INSERT INTO animals (id, name, sex, sire_id, dam_id, is_deceased, is_external,
      tree_id, species_id, search_key, sort_key, created_at, updated_at)
    SELECT 'colony-' || n, 'Warren ' || n, iif(n % 2, 'female', 'male'),
      iif(n < 8, NULL, 'colony-' || (n / 8 * 8 - 8 + n * n % 7 % 4 * 2)),
      iif(n < 8 OR n % 13 = 0, NULL, 'colony-' || (n / 8 * 8 - 7 + n * 5 % 11 % 4 * 2)),
      n < 80, 0, tree_id, species_id, 'warren', 'warren', created_at, updated_at
    FROM colony, animals WHERE animals.id = 'sample-clover'
  `);
}

test.beforeEach(({ app }) => app.openApp({ hasSample: true, hasPremium: true }));

test('inbreeding', async ({ app, page, t, captureScreen }) => {
  await app.pushRoute('/animal/sample-clover');
  const coiRow = getText(page, t('genetics.bothSides', { name: 'GC Fernhill’s Oakley' }));
  await coiRow.waitFor();
  await coiRow.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('animal');

  await coiRow.click();
  await getText(page, t('genetics.detail.clubFigures')).waitFor();
  await captureScreen('inbreeding');
  await scrollDown(page, 5000);
  await captureScreen('inbreeding-end');

  await app.pushRoute('/inbreeding/sample-acorn');
  await getText(page, t('genetics.detail.meaning.unrelated')).waitFor();
  await captureScreen('inbreeding-none');

  await app.pushRoute('/inbreeding/sample-hazel');
  await getButton(page, t('genetics.detail.addAncestors')).waitFor();
  await captureScreen('inbreeding-unknown');
  await getButton(page, t('genetics.detail.addAncestors')).click();
  await getText(page, t('genetics.coi.animal.unknown')).waitFor();
  await captureScreen('pedigree-unknown');

  await insertColony(app);
  await app.pushRoute('/litter-inbreeding?sireId=colony-110&damId=colony-111');
  await getButton(page, t('common.showMore')).waitFor();
  await captureScreen('inbreeding-litter');
  await getText(page, t('genetics.detail.clubFootnote')).scrollIntoViewIfNeeded();
  await captureScreen('inbreeding-litter-figures');

  await app.pushRoute('/inbreeding/deleted-id');
  await getText(page, t('failures.recordNotFound')).waitFor();
  await captureScreen('inbreeding-deleted');
});

test('mates', async ({ app, page, t, captureScreen }) => {
  await app.pushRoute('/mates/sample-clover');
  await getButton(page, t('genetics.planMating')).waitFor();
  await captureScreen('mates');
  await scrollDown(page, 5000);
  // The list knows its full height only after it has rendered its last row.
  await getButton(page, /^Stonecroft’s Cobweb/).waitFor();
  await scrollDown(page, 5000);
  await captureScreen('mates-end');

  await getButton(page, t('list.filter.title')).click();
  await getText(page, t('list.criteria.tagIds')).waitFor();
  await captureScreen('mates-filter');
  await getButton(page, t('common.close')).click();

  const searchInput = page.getByPlaceholder(t('animals.list.searchPlaceholder')).last();
  await searchInput.fill('zebra');
  await getButton(page, t('genetics.mates.noMatches.action')).waitFor();
  await captureScreen('mates-no-matches');

  await searchInput.fill('sloe');
  await getButton(page, /^Sloe/).click();
  await getText(page, t('genetics.detail.clubFigures')).waitFor();
  await captureScreen('trial-mating');
  await getButton(page, t('genetics.trialPedigree')).click();
  await getText(page, t('genetics.plannedLitter')).waitFor();
  await captureScreen('trial-pedigree');

  await app.pushRoute('/mates/sample-duke');
  await getButton(page, t('genetics.planMating')).waitFor();
  await captureScreen('mates-long-name');

  await app.pushRoute('/mates/sample-pippin');
  await getButton(page, t('genetics.detail.addAncestors')).waitFor();
  await captureScreen('mates-no-parents');

  await app.pushRoute('/mates/sample-yarrow');
  await getText(page, t('genetics.mates.unknownSex.title')).waitFor();
  await captureScreen('mates-unknown-sex');

  await app.executeSql(`UPDATE animals SET is_deceased = 1 WHERE id <> 'sample-pixel'`);
  await app.pushRoute('/mates/sample-pixel');
  await getText(page, t('genetics.mates.empty.title')).waitFor();
  await captureScreen('mates-empty');
});

test('descendants', async ({ app, page, t, captureScreen }) => {
  await app.pushRoute('/descendants/sample-oakley');
  await getText(page, t('genetics.descendants.generation', { generation: 1 })).waitFor();
  await captureScreen('descendants');

  await app.pushRoute('/descendants/sample-acorn');
  await getText(page, t('genetics.descendants.emptyTitle')).waitFor();
  await captureScreen('descendants-empty');
});
