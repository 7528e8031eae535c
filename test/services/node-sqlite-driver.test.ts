import { createTestServices } from './create-test-services';

async function openConnection() {
  const { fileStore, sqliteDriver } = createTestServices();
  await fileStore.createDirectory('documents/data');
  const connection = await sqliteDriver.openConnection('documents/data/test.db');
  await connection.executeScript('PRAGMA journal_mode = WAL; CREATE TABLE notes (body TEXT)');
  return { connection, sqliteDriver };
}

test('opens with foreign keys off', async () => {
  const { connection } = await openConnection();

  expect(await connection.executeStatement('PRAGMA foreign_keys', [])).toEqual([[0]]);
});

test('binds an integer as a double, as iOS does', async () => {
  const { connection } = await openConnection();

  expect(await connection.executeStatement('INSERT INTO notes VALUES (?) RETURNING body', [5])).toEqual([['5.0']]);
});

test('rejects with the storageFull failure when the database cannot grow', async () => {
  const { connection } = await openConnection();
  await connection.executeScript('PRAGMA max_page_count = 1');

  const insertion = connection.executeStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(10_000)]);

  await expect(insertion).rejects.toMatchObject({ failure: { code: 'storageFull' } });
});

test('a snapshot contains only committed rows', async () => {
  const { connection, sqliteDriver } = await openConnection();
  await connection.executeScript("INSERT INTO notes VALUES ('committed'); BEGIN; INSERT INTO notes VALUES ('open')");

  await sqliteDriver.writeSnapshot('documents/data/test.db', 'cache/backup/snapshot.db');

  const snapshot = await sqliteDriver.openConnection('cache/backup/snapshot.db');
  expect(await snapshot.executeStatement('SELECT body FROM notes', [])).toEqual([['committed']]);
});
