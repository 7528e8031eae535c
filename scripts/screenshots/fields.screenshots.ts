import { test } from './screenshot-test';

test('custom fields manager', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  await app.pushRoute('/custom-fields');
  await page.getByRole('button', { name: t('customFields.starters.genotype') }).click();
  await page.getByRole('button', { name: t('customFields.starters.chipId') }).click();
  await captureScreen('list');

  await page.getByRole('button', { name: t('customFields.add') }).click();
  await page.getByLabel(t('customFields.form.label')).waitFor();
  await captureScreen('new');
  await page.getByLabel(t('customFields.form.label')).fill('Eye colour');
  await page.getByText(t('customFields.types.choice'), { exact: true }).click();
  await page.getByRole('textbox', { name: t('customFields.form.choice', { position: 1 }) }).fill('Brown');
  await page.getByRole('textbox', { name: t('customFields.form.choice', { position: 2 }) }).fill('Brown');
  await page.getByRole('switch', { name: t('customFields.form.showOnCertificate') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('failures.duplicateChoice')).waitFor();
  await captureScreen('choice-error');
  await page.getByRole('textbox', { name: t('customFields.form.choice', { position: 2 }) }).fill('Blue');
  await page.getByRole('button', { name: t('common.save') }).click();

  await page.getByText(t('customFields.starters.genotype'), { exact: true }).click();
  await page.getByText(t('customFields.types.number'), { exact: true }).click();
  await page.getByRole('button', { name: t('customFields.deletion.action') }).scrollIntoViewIfNeeded();
  await captureScreen('certificate-limit');
  await page.getByRole('button', { name: t('common.save') }).click();

  await page.getByText('Ear number', { exact: true }).click();
  await page.getByText(t('customFields.types.date'), { exact: true }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: t('customFields.discard.confirm') }).waitFor();
  await captureScreen('discard-values');
  await page.getByRole('button', { name: t('customFields.discard.confirm') }).click();

  await page.getByRole('button', { name: t('speciesNames.rabbit') }).click();
  await page.getByPlaceholder(t('animals.picker.searchPlaceholder')).fill('Axolotl');
  await captureScreen('species-picker-new');
  await page.getByText(t('species.createHint')).click();
  await page.getByText(t('customFields.emptyTitle')).waitFor();
  await captureScreen('empty');
});

test('custom values on an animal', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/settings', hasSample: true, hasPremium: true });
  await captureScreen('settings');
  await page.getByRole('radio', { name: 'lb' }).click();
  await app.pushRoute('/pedigree/sample-pippin');
  await page
    .getByRole('button', { name: t('common.unknown') })
    .first()
    .click();
  await page.getByLabel('Ear number').waitFor();
  await captureScreen('ancestor');
  await page.getByRole('button', { name: t('common.close') }).click();

  await app.pushRoute('/animal/sample-domino');
  await page.getByText('Takes frozen-thawed').scrollIntoViewIfNeeded();
  await captureScreen('info');

  await app.pushRoute('/animal-edit?animalId=sample-domino');
  await page.getByRole('button', { name: t('tags.newTitle') }).scrollIntoViewIfNeeded();
  await captureScreen('animal-edit-tags');
  await page.getByRole('textbox', { name: 'Genotype' }).evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await captureScreen('animal-edit');
  await page.getByRole('textbox', { name: 'Length' }).fill('about 98');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('failures.invalidNumber')).waitFor();
  await captureScreen('animal-edit-error');
  await page.getByRole('button', { name: 'Takes frozen-thawed' }).click();
  await page.getByText(t('customFields.notRecorded')).waitFor();
  await captureScreen('yes-no');
});

test('species and tags managers', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  await app.pushRoute('/species');
  await page.getByText(t('species.ownTitle')).waitFor();
  await captureScreen('species-list');
  await page.getByRole('button', { name: t('speciesNames.rabbit') }).click();
  await page.getByLabel(t('species.name')).waitFor();
  await captureScreen('species-in-use');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('speciesNames.alpaca') }).click();
  await page.getByRole('textbox', { name: t('species.gestationDays') }).fill('3450');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('species-error');

  await app.pushRoute('/tags');
  await page.getByRole('button', { name: t('tags.newTitle') }).waitFor();
  await captureScreen('tag-list');
  await page.getByRole('button', { name: /^Show team/ }).click();
  await page.getByLabel(t('tags.name')).waitFor();
  await captureScreen('tag-edit');
  await app.executeSql("DELETE FROM tags WHERE name <> 'Show team'");
  await page.getByRole('button', { name: t('tags.deletion.action') }).click();
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await page.getByText(t('tags.emptyTitle')).waitFor();
  await captureScreen('tag-empty');
});
