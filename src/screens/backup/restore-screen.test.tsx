import { screen, waitFor } from '@testing-library/react-native';

import { corruptDatabase, createBackupBytes } from '../../../test/backup-builders';
import { createBreedingCollection } from '../../../test/breeding-builders';
import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/create-test-services';

let backupBytes;
beforeAll(async () => {
  const { services, addPlan } = await createBreedingCollection();
  await addPlan({ hasReminder: true });
  backupBytes = await createBackupBytes(services);
});

async function pressButtons(user, names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

async function renderWithBackupFile(services, initialUrl?) {
  services.documentPicker.setNextDocument('backup.zip', backupBytes);
  return renderApp(services, initialUrl);
}

test('lists the restored animals without a restart', async () => {
  const { services } = await createTestCollection({ animalCount: 1 });
  const { user } = await renderWithBackupFile(services, '/settings');

  await pressButtons(user, [/^Backup and restore/, 'Restore from file', 'Choose backup file', 'Replace my records']);

  expect(await screen.findByRole('button', { name: /^Clover/ })).toBeOnTheScreen();
});

test('shows what will replace what', async () => {
  const { services } = await createTestCollection({ animalCount: 5 });
  const { user } = await renderWithBackupFile(services, '/restore');

  await pressButtons(user, ['Choose backup file']);

  expect(await screen.findByLabelText('Animals: 5 now, 2 after the restore')).toBeOnTheScreen();
});

test('deletes the staged files when it is closed without confirming', async () => {
  const { services } = await createTestCollection();
  const { user } = await renderWithBackupFile(services, '/backups');
  await pressButtons(user, ['Restore from file', 'Choose backup file']);
  await screen.findByRole('heading', { name: 'Ready to restore' });

  await pressButtons(user, ['Close']);

  expect(await services.fileStore.listDirectory('documents/data')).toEqual(['1']);
});

test("replaces the scheduled reminders with the backup's", async () => {
  const { services, addPlan } = await createBreedingCollection();
  services.reminderScheduler.permission = 'granted';
  await addPlan({ matingDate: '2027-01-01', hasReminder: true });
  const { user } = await renderWithBackupFile(services, '/restore');
  await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ date: '2027-02-01' }]));

  await pressButtons(user, ['Choose backup file', 'Replace my records']);

  await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ date: '2027-01-14' }]));
});

test('restores from Onboarding', async () => {
  const { user } = await renderWithBackupFile(createTestServices());

  await pressButtons(user, ['Restore from a backup', 'Choose backup file', 'Restore this backup']);

  expect(await screen.findByRole('button', { name: /^Clover/ })).toBeOnTheScreen();
});

test('restores from Onboarding without asking to discard a typed tree name', async () => {
  const { user, pressDialogButton } = await renderWithBackupFile(createTestServices());
  await user.paste(screen.getByLabelText('Tree name'), 'Morphs');

  await pressButtons(user, ['Restore from a backup', 'Choose backup file', 'Restore this backup']);
  await pressDialogButton('OK');

  expect(await screen.findByRole('button', { name: /^Clover/ })).toBeOnTheScreen();
});

test('restores from the start-up failure screen', async () => {
  const services = await corruptDatabase((await createTestCollection()).services);
  const { user } = await renderWithBackupFile(services);

  await pressButtons(user, ['Restore from a backup', 'Choose backup file', 'Replace my records']);

  expect(await screen.findByRole('button', { name: /^Clover/ })).toBeOnTheScreen();
});
