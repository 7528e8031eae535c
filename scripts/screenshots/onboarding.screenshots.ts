import { test } from './screenshot-test';

test('onboarding', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await captureScreen('empty');

  await page.getByRole('button', { name: t('onboarding.createTree') }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('name-error');

  await page.getByLabel(t('trees.form.name')).fill('Morphs');
  await page.getByRole('button', { name: t('trees.form.moreSpecies') }).click();
  await page.getByLabel(t('common.search'), { exact: true }).waitFor();
  await captureScreen('more-species');

  await page.getByLabel(t('common.search'), { exact: true }).fill(t('speciesNames.ballPython'));
  await page.getByRole('radio', { name: t('speciesNames.ballPython') }).click();
  await captureScreen('filled');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await page.getByRole('radio', { name: 'Nederlands' }).waitFor();
  await captureScreen('language');
});
