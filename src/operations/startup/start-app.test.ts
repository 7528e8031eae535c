import { sql } from 'drizzle-orm';

import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { createTestServices } from '../../../test/services/create-test-services';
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
  const services = createTestServices();
  for (const name of ['9', '10', 'staging']) await services.fileStore.createDirectory(`documents/data/${name}`);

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
