import { createCleanInstallation } from '../../../test/backup-builders';
import { UNMONITORED } from '../../domain/progress';
import { getBackupState } from './backup-state';
import { createBackup } from './create-backup';
import { deleteLocalBackup, listLocalBackups, shareLocalBackup } from './local-backups';

let services, backup;
beforeEach(async () => {
  services = await createCleanInstallation();
  backup = await createBackup(services, UNMONITORED);
});

test('lists the newest backup first', async () => {
  services.clock.setCurrentTime(new Date(2027, 1, 3, 9, 30));
  await createBackup(services, UNMONITORED);

  expect((await listLocalBackups(services)).map(({ fileName }) => fileName)).toEqual([
    'pedigree-backup-2027-02-03-0930.zip',
    'pedigree-backup-2027-01-08-1200.zip',
  ]);
});

test('keeps two backups of the same instant', async () => {
  await createBackup(services, UNMONITORED);

  expect(await listLocalBackups(services)).toHaveLength(2);
});

test('lists a backup whose summary is damaged', async () => {
  await services.fileStore.writeBytes(`documents/backups/${backup.id}/summary.json`, Buffer.from('{"ki'));

  expect(await listLocalBackups(services)).toEqual([{ ...backup, summary: null }]);
});

test('keeps the file after sharing it', async () => {
  await shareLocalBackup(services, backup);

  expect(await services.fileStore.hasEntry(services.shareSheet.sharedFiles[0].path)).toBe(true);
});

test('keeps the last backup time after its file is deleted', async () => {
  await deleteLocalBackup(services, backup);

  expect((await getBackupState(services)).lastBackup.createdAt).toBe(backup.summary.createdAt);
});
