import { sql } from 'drizzle-orm';

import {
  createBackupBytes,
  createPhotoCollection,
  readZipEntries,
  restoreBytes,
  terminateApp,
} from '../../../test/backup-builders';
import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { createTestServices } from '../../../test/services/create-test-services';
import { listLocalBackups } from '../backup/local-backups';
import { getSettings } from '../settings/get-settings';
import { listSpecies } from '../species/list-species';
import { startApp } from './start-app';

test('preselects the device language', async () => {
  const { services } = await createTestCollection({ deviceLocale: GERMAN_LOCALE });

  expect((await getSettings(services)).language).toBe('de');
});

test('seeds the species only once', async () => {
  const { services } = await createTestCollection();

  await startApp(services);

  expect(await listSpecies(services)).toHaveLength(32);
});

test('opens the data directory with the highest number', async () => {
  const { services } = await createTestCollection();
  for (const name of ['9', '10', 'staging']) {
    await services.sqliteDriver.writeSnapshot('documents/data/1/pedigree.db', `documents/data/${name}/pedigree.db`);
  }

  await startApp(services);

  expect(services.database.getDataDirectory()).toBe('documents/data/10');
});

test('refuses a database from a newer version', async () => {
  const { services } = await createTestCollection();
  await services.database.runQuery((session) => session.run(sql`PRAGMA user_version = 999`));

  await expect(startApp(services)).rejects.toMatchObject({ failure: { code: 'databaseTooNew' } });
});

test('leaves an unreadable database file as it is', async () => {
  const services = createTestServices();
  const corruptBytes = new Uint8Array(4096).fill(7);
  await services.fileStore.writeBytes('documents/data/1/pedigree.db', corruptBytes);

  await expect(startApp(services)).rejects.toMatchObject({ message: 'file is not a database' });

  expect([...(await services.fileStore.readBytes('documents/data/1/pedigree.db'))]).toEqual([...corruptBytes]);
});

test('completes a first launch that ended before its first write', async () => {
  const services = createTestServices();
  await services.fileStore.writeBytes('documents/data/1/pedigree.db', new Uint8Array());

  await startApp(services);

  expect(await listSpecies(services)).toHaveLength(32);
});

describe.each([
  ['missing', (fileStore, path) => fileStore.deleteEntry(path)],
  ['empty', (fileStore, path) => fileStore.writeBytes(path, new Uint8Array())],
])('when the database file is %s', (_state, damageFile) => {
  async function createDamagedInstallation() {
    const services = terminateApp((await createPhotoCollection('Hazel')).services);
    await damageFile(services.fileStore, 'documents/data/1/pedigree.db');
    return services;
  }

  test('refuses a directory that has photos', async () => {
    const services = await createDamagedInstallation();

    await expect(startApp(services)).rejects.toThrow('missing or empty: documents/data/1/pedigree.db');
  });

  test('refuses a directory that supersedes another', async () => {
    const services = terminateApp((await createTestCollection()).services);
    await services.fileStore.createDirectory('documents/data/2');
    await damageFile(services.fileStore, 'documents/data/2/pedigree.db');

    await expect(startApp(services)).rejects.toThrow('missing or empty: documents/data/2/pedigree.db');
  });

  test('a restore after the launch archives the remaining photos', async () => {
    const services = await createDamagedInstallation();
    await Promise.allSettled([startApp(services)]);

    await restoreBytes(services, await createBackupBytes((await createTestCollection()).services));

    const [{ archivePath }] = await listLocalBackups(services);
    expect(await readZipEntries(await services.fileStore.readBytes(archivePath))).toMatchObject({
      'photos/Hazel.jpg': Buffer.from('photo of Hazel'),
    });
  });
});
