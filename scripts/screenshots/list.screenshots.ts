import { test } from './screenshot-test';

const SAMPLE = { hasSample: true, hasPremium: true };

test('filters and selection', async ({ app, page, t, captureScreen }) => {
  const pressButton = (name: string): Promise<void> => page.getByRole('button', { name, exact: true }).last().click();
  await app.openApp(SAMPLE);
  await page.getByText('Acorn').waitFor();
  await captureScreen('all');
  await pressButton(t('list.filter.title'));
  await page.getByRole('radio', { name: t('list.sort.age') }).click();
  await pressButton(t('list.sexes.female'));
  await pressButton(t('list.mine'));
  await captureScreen('filter-sheet');
  await pressButton(t('common.close'));
  await captureScreen('filtered');
  await page.getByLabel(t('common.search'), { exact: true }).fill('Acorn');
  await page.getByText(t('list.results.noMatchesMessage')).waitFor();
  await captureScreen('no-matches');
  await pressButton(t('list.results.showAll'));

  await pressButton(t('list.menu'));
  await captureScreen('menu');
  await pressButton(t('list.selection.start'));
  await page.getByRole('checkbox', { name: /^Acorn/ }).click();
  await page.getByRole('checkbox', { name: /^Barley/ }).click();
  await captureScreen('selection');
  await pressButton(t('list.selection.tag'));
  await captureScreen('selection-tags');
  await pressButton(t('common.close'));
  await pressButton(t('list.selection.sale'));
  await captureScreen('selection-sale-status');
});
