import { screen, waitFor } from '@testing-library/react-native';

import { createPhotoCollection } from '../../../test/backup-builders';
import { renderApp } from '../../../test/render-app';
import { UNMONITORED } from '../../domain/progress';
import { createBackup } from '../../operations/backup/create-backup';

let services;
beforeEach(async () => {
  // `createBackup` waits on timers, which `renderApp` leaves faked.
  jest.useRealTimers();
  ({ services } = await createPhotoCollection('Clover'));
});

async function openBackupDetail() {
  const app = await renderApp(services, '/backups');
  await app.user.press(await screen.findByRole('button', { name: /1 animal · 1 photo · [\d.]+ MB/ }));
  return app;
}

test('offers the share sheet for a new backup', async () => {
  const { user } = await renderApp(services, '/backups');

  await user.press(await screen.findByRole('button', { name: 'Create backup' }));
  await user.press(await screen.findByRole('button', { name: 'Save or send a copy' }));

  expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'pedigree-backup-2027-01-08-1200.zip' }]);
});

test('creates the backup on a retry after space is freed', async () => {
  services.fileStore.isStorageFull = true;
  const { user } = await renderApp(services, '/backup-create');
  await screen.findByRole('heading', { name: 'Not enough space' });
  services.fileStore.isStorageFull = false;

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Your backup is ready' })).toBeOnTheScreen();
});

test('includes the data in the cloud backup when the switch is turned on', async () => {
  const { user } = await renderApp(services, '/backups');
  await waitFor(() => expect(services.cloudBackup.isIncluded).toBe(false));

  await user.press(await screen.findByRole('switch', { name: 'Include in iCloud Backup', checked: false }));

  await screen.findByRole('switch', { name: 'Include in iCloud Backup', checked: true });
  expect(services.cloudBackup.isIncluded).toBe(true);
});

test('confirms that a local backup is intact', async () => {
  await createBackup(services, UNMONITORED);
  const { user } = await openBackupDetail();

  await user.press(await screen.findByRole('button', { name: 'Check backup' }));

  expect(await screen.findByText('This backup is intact')).toBeOnTheScreen();
});

test('reports that a local backup is damaged', async () => {
  const { archivePath } = await createBackup(services, UNMONITORED);
  await services.fileStore.writeBytes(archivePath, new Uint8Array());
  const { user } = await openBackupDetail();

  await user.press(await screen.findByRole('button', { name: 'Check backup' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Backup damaged/);
});

test('deletes a local backup after confirmation', async () => {
  await createBackup(services, UNMONITORED);
  const { user, pressDialogButton } = await openBackupDetail();

  await user.press(await screen.findByRole('button', { name: 'Delete backup' }));
  await pressDialogButton('Delete');

  expect(await services.fileStore.listDirectory('documents/backups')).toEqual([]);
});
