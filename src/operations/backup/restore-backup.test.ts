import {
  corruptDatabase,
  createBackupBytes,
  createCleanInstallation,
  createPhotoCollection,
  readAllData,
  readZipEntries,
  relaunchApp,
  restoreBytes,
  stageBytes,
  writeZipEntries,
} from '../../../test/backup-builders';
import { UNMONITORED } from '../../domain/progress';
import { getThumbnailPath } from '../photos/photo-paths';
import { hasPremium } from '../premium/entitlement';
import { listTrees } from '../trees/list-trees';
import { getBackupState, setCloudBackupEnabled } from './backup-state';
import { listLocalBackups } from './local-backups';
import { restoreBackup } from './restore-backup';
import { stageRestore } from './stage-restore';

let backupBytes, backupData;
beforeAll(async () => {
  const { services } = await createPhotoCollection('Clover', { animalCount: 9 });
  services.clock.setCurrentTime(new Date('2027-02-03T10:00:00Z'));
  backupBytes = await createBackupBytes(services);
  backupData = await readAllData(services);
});

test('replaces all data without a restart', async () => {
  const { services } = await createPhotoCollection('Hazel');

  await restoreBytes(services, backupBytes);

  expect(await readAllData(services)).toEqual(backupData);
});

test('keeps the restored data after a relaunch', async () => {
  const { services } = await createPhotoCollection('Hazel');

  await restoreBytes(services, backupBytes);

  expect(await readAllData(await relaunchApp(services))).toEqual(backupData);
});

test('restores the thumbnails', async () => {
  const services = await createCleanInstallation();

  await restoreBytes(services, backupBytes);

  const thumbnailPath = getThumbnailPath(services.database.getDataDirectory(), 'Clover.jpg');
  expect(Buffer.from(await services.fileStore.readBytes(thumbnailPath)).toString()).toBe('small Clover.jpg');
});

test('restores a backup that another tool has compressed', async () => {
  const services = await createCleanInstallation();

  await restoreBytes(services, await writeZipEntries(await readZipEntries(backupBytes), 6));

  expect(await readAllData(services)).toEqual(backupData);
});

test('deletes the superseded data directory', async () => {
  const { services } = await createPhotoCollection('Hazel');

  await restoreBytes(services, backupBytes);

  expect(await services.fileStore.listDirectory('documents/data')).toEqual(['2']);
});

test('can be undone with the "Before restore" backup', async () => {
  const { services } = await createPhotoCollection('Hazel');
  const originalData = await readAllData(services);
  await restoreBytes(services, backupBytes);
  const { id } = (await listLocalBackups(services)).find(({ summary }) => summary.kind === 'beforeRestore');

  await restoreBackup(services, UNMONITORED, await stageRestore(services, UNMONITORED, { backupId: id }));

  expect(await readAllData(services)).toEqual(originalData);
});

test('makes no "Before restore" backup of a clean installation', async () => {
  const services = await createCleanInstallation();

  await restoreBytes(services, backupBytes);

  expect(await listLocalBackups(services)).toEqual([]);
});

test.each([
  ['it is cancelled', { aborted: true }, Infinity, 'cancelled'],
  ['the "Before restore" backup does not fit', { aborted: false }, 0, 'notEnoughSpace'],
])('leaves the data unchanged if %s', async (_condition, signal, availableByteCount, code) => {
  const { services } = await createPhotoCollection('Hazel');
  const originalData = await readAllData(services);
  const stagedRestore = await stageBytes(services, backupBytes);
  services.fileStore.getAvailableByteCount = async () => availableByteCount;

  await expect(restoreBackup(services, { ...UNMONITORED, signal }, stagedRestore)).rejects.toMatchObject({
    failure: { code },
  });

  expect(await readAllData(services)).toEqual(originalData);
});

describe('when the current database is corrupt', () => {
  let services;
  beforeAll(async () => {
    services = await corruptDatabase((await createPhotoCollection('Hazel')).services);
    await restoreBytes(services, backupBytes);
  });

  test('restores the backup', async () => {
    expect(await readAllData(services)).toEqual(backupData);
  });

  test('keeps the raw files', async () => {
    const { archivePath } = (await listLocalBackups(services)).find(({ summary }) => summary.kind === 'rawFiles');

    expect(await readZipEntries(await services.fileStore.readBytes(archivePath))).toEqual({
      'pedigree.db': Buffer.from('corrupt database'),
      'photos/Hazel.jpg': Buffer.from('photo of Hazel'),
      'thumbnails/Hazel.jpg': Buffer.from('small Hazel.jpg'),
    });
  });
});

describe('premium', () => {
  test('is not granted by the backup of a premium installation', async () => {
    const services = await createCleanInstallation();

    await restoreBytes(services, backupBytes);

    expect(await hasPremium(services)).toBe(false);
  });

  test('is not removed by the backup of a free installation', async () => {
    const freeCollection = await createPhotoCollection('Clover', { isPremium: false });
    const { services } = await createPhotoCollection('Hazel', { isPremium: true });

    await restoreBytes(services, await createBackupBytes(freeCollection.services));

    expect(await hasPremium(services)).toBe(true);
  });

  test('is not needed to restore more animals than the free limit', async () => {
    const services = await createCleanInstallation();

    await restoreBytes(services, backupBytes);

    expect(await listTrees(services)).toMatchObject([{ animalCount: 10 }]);
  });
});

test.each([true, false])("applies this phone's cloud backup setting of %s again", async (isEnabled) => {
  const services = await createCleanInstallation();
  await setCloudBackupEnabled(services, isEnabled);
  services.cloudBackup.isIncluded = !isEnabled;

  await restoreBytes(services, backupBytes);

  expect(services.cloudBackup.isIncluded).toBe(isEnabled);
});

test('takes the restored backup as the last backup', async () => {
  const services = await createCleanInstallation();

  await restoreBytes(services, backupBytes);

  expect((await getBackupState(services)).lastBackup.createdAt).toBe('2027-02-03T10:00:00.000Z');
});
