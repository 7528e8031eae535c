import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translator';
import { test } from './screenshot-test';

const LONGEST_TREE_NAME = 'Willowbrook’s Champion Cavalier King Charles Spaniels (2027)';

async function completeOnboarding(page: Page, t: Translate, treeName: string): Promise<void> {
  await page.getByLabel(t('trees.form.name')).fill(treeName);
  await page.getByRole('button', { name: t('onboarding.createTree') }).click();
  await page.getByRole('button', { name: t('common.cancel') }).click();
}

test('trees with premium', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/trees', hasSample: true, hasPremium: true });
  await captureScreen('premium');

  await page.getByRole('button', { name: t('trees.add') }).click();
  await page.getByLabel(t('trees.form.name')).waitFor();
  await captureScreen('new');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('trees.delete.label', { name: 'Holland Lops' }) }).click();
  await page.getByLabel(t('trees.form.name')).waitFor();
  await captureScreen('delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('trees.edit.label', { name: 'Holland Lops' }) }).click();
  await page.getByLabel(t('trees.form.name')).waitFor();
  await captureScreen('edit');
});

test('trees in the free tier', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await completeOnboarding(page, t, LONGEST_TREE_NAME);
  await page.getByRole('tab', { name: t('common.tabs.trees') }).click();
  await captureScreen('free-long-name');

  await page.getByRole('button', { name: t('trees.delete.label', { name: LONGEST_TREE_NAME }) }).click();
  await page.getByLabel(t('trees.form.name')).fill(LONGEST_TREE_NAME);
  await captureScreen('delete-confirmed');

  await page.getByRole('button', { name: t('trees.delete.title') }).click();
  await page.getByRole('heading', { name: t('trees.empty.title') }).waitFor();
  await captureScreen('empty');
});

test('tree switcher', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  await page.getByRole('button', { name: 'Holland Lops', exact: true }).click();
  await page.getByRole('heading', { name: t('trees.switcherTitle') }).waitFor();
  await captureScreen('switcher');
});
