import { test } from './screenshot-test';

const SAMPLE = { hasSample: true, hasPremium: true };

test('lists', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/breeding' });
  await page.getByText(t('breeding.agenda.thisWeek')).waitFor();
  await captureScreen('active');
  await page.getByText('Willow × Barley').evaluate((element) => element.scrollIntoView());
  await captureScreen('active-end');
  for (const listName of ['litters', 'finished'] as const) {
    await page.getByRole('radio', { name: t(`breeding.lists.${listName}`) }).click();
    await page.getByText('Mallow × Moss').waitFor();
    await captureScreen(listName);
  }
  for (const animalName of ['clover', 'pippin']) {
    await app.pushRoute(`/animal/sample-${animalName}`);
    if (animalName === 'clover') await captureScreen('expecting-dam');
    const historyTab = page.getByRole('radio', { name: t('animals.detail.tabs.history') });
    await historyTab.click();
    await page.getByRole('button', { name: t('litters.action.record') }).waitFor();
    await historyTab.evaluate((element) => element.scrollIntoView());
    await captureScreen(`history-${animalName}`);
  }
});

test('empty states', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    ...SAMPLE,
    route: '/breeding',
    beforeStart: ({ database }) =>
      database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM breeding_plans');
        await transaction.run('DELETE FROM litters');
        await transaction.run('DELETE FROM milestones');
        await transaction.run('UPDATE species SET gestation_days = NULL');
      }),
  });
  for (const listName of ['active', 'litters', 'finished'] as const) {
    await page.getByRole('radio', { name: t(`breeding.lists.${listName}`) }).click();
    await captureScreen(`${listName}-empty`);
  }
  const [speciesRow] = await app.executeSql("SELECT id FROM species WHERE built_in_key = 'rabbit'");
  await app.pushRoute(`/milestones/${String(speciesRow?.[0])}`);
  await captureScreen('milestones-empty');
  await page.getByRole('button', { name: t('breeding.milestones.addStarters') }).click();
  await captureScreen('milestones');
  await page.getByRole('button', { name: t('breeding.milestones.starter.nestBox') }).click();
  await captureScreen('milestone-edit');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await app.pushRoute('/plan-edit?damId=sample-clover');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('plan-edit-first');
});

test('plan statuses', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/breeding' });
  for (const status of ['pregnant', 'overdue', 'mated', 'planned', 'delivered', 'failed', 'cancelled']) {
    await app.pushRoute(`/plan/sample-plan-${status}`);
    await captureScreen(`plan-${status}`);
  }
  await app.executeSql(
    "UPDATE breeding_plans SET sire_id = 'sample-duke', status = 'pregnant', mating_date = '2026-11-06', gestation_days = 63 WHERE id = 'sample-plan-ruby'",
  );
  await app.pushRoute('/plan/sample-plan-ruby');
  await captureScreen('plan-due-today-long-names');
  await app.pushRoute('/animal/sample-duke');
  await page.getByRole('radio', { name: t('animals.detail.tabs.history') }).click();
  await page.getByRole('button', { name: t('litters.action.record') }).scrollIntoViewIfNeeded();
  await captureScreen('history-long-names');
  await app.pushRoute('/plan/deleted');
  await captureScreen('plan-deleted');
});

test('plan forms', async ({ app, page, t, captureScreen }) => {
  const cancelButton = page.getByRole('button', { name: t('common.cancel'), exact: true });
  await app.openApp({ ...SAMPLE, route: '/plan/sample-plan-planned' });
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureScreen('plan-menu');
  await page.getByRole('button', { name: t('breeding.finish.failed.action') }).click();
  await captureScreen('plan-fail-confirmation');
  await page.getByRole('button', { name: t('breeding.finish.keep') }).click();
  for (const [name, route] of Object.entries({
    'plan-mating': '/plan-mating?planId=sample-plan-planned',
    'plan-edit-new': '/plan-edit',
    'plan-edit': '/plan-edit?planId=sample-plan-pregnant',
    'journal-note': '/journal-note?noteId=sample-rabbits-note-0',
  })) {
    await app.pushRoute(route);
    await captureScreen(name);
    await cancelButton.click();
  }
});

test('locked states', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    hasSample: true,
    route: '/plan/sample-plan-pregnant',
    beforeStart: ({ reminderScheduler }) => Object.assign(reminderScheduler, { getPermission: async () => 'denied' }),
  });
  await page.getByRole('button', { name: t('common.openSettings') }).scrollIntoViewIfNeeded();
  await captureScreen('plan-locked-and-denied');
  await page.getByRole('button', { name: t('litters.action.record') }).click();
  await page.getByLabel(t('litters.field.bornCount'), { exact: true }).fill('5');
  await captureScreen('litter-edit-locked');
});

test('litter', async ({ app, page, t, captureScreen }) => {
  const saveButton = page.getByRole('button', { name: t('common.save') });
  const aliveInput = page.getByLabel(t('litters.field.aliveCount'), { exact: true });
  await app.openApp({ ...SAMPLE, route: '/litter/sample-litter-clover' });
  await captureScreen('litter');
  await app.pushRoute('/litter-edit?planId=sample-plan-overdue');
  await page.getByLabel(t('litters.field.bornCount'), { exact: true }).fill('5');
  await aliveInput.fill('6');
  await saveButton.click();
  await captureScreen('litter-edit-error');
  await aliveInput.fill('4');
  await page
    .getByLabel(t('litters.form.offspringLabel', { position: 1, label: t('animals.field.name') }))
    .fill('Sorrel');
  await page.getByLabel(t('litters.form.offspringLabel', { position: 1, label: t('animals.sex.female') })).click();
  await page.getByLabel(t('litters.form.offspringLabel', { position: 2, label: t('animals.sex.male') })).click();
  await captureScreen('litter-edit');
  await saveButton.click();
  await page.getByRole('button', { name: /^Sorrel/ }).waitFor();
  await captureScreen('litter-new');
  await page.getByRole('button', { name: t('litters.action.addOffspring') }).click();
  await captureScreen('litter-offspring');
  await saveButton.click();
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureScreen('litter-menu');
  await page.getByRole('button', { name: t('litters.action.edit') }).click();
  await page.getByRole('button', { name: t('breeding.timeline.yesterday') }).click();
  await saveButton.click();
  await captureScreen('litter-correction');
  await page.getByRole('button', { name: t('litters.correction.litterAndAnimals') }).click();
  await app.evaluateWithServices(
    ({ pdfPrinter }) => void Object.assign(pdfPrinter, { printToFile: () => new Promise(() => undefined) }),
  );
  await page.getByRole('button', { name: t('litters.action.export') }).click();
  await captureScreen('litter-export');
});

test('litter of an expecting dam', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/litter-edit?damId=sample-clover' });
  await page.getByLabel(t('litters.field.bornCount'), { exact: true }).fill('5');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('litter-plan-choice');
});
