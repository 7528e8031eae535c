import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceSqliteDriver } from './device-sqlite-driver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_PATH = 'documents/data/1/pedigree.db';
const driver = createDeviceSqliteDriver();
let statement;
let database;

beforeEach(() => {
  statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => [['Hazel', 2]] }),
    finalizeAsync: jest.fn(),
  };
  database = { prepareAsync: jest.fn().mockResolvedValue(statement), execAsync: jest.fn(), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
});

test('opens an unshared connection in the directory of the path', async () => {
  await driver.openConnection(DATABASE_PATH);

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'pedigree.db',
    { useNewConnection: true },
    'file:///mock/document/data/1/',
  );
});

test('returns rows as arrays', async () => {
  const connection = await driver.openConnection(DATABASE_PATH);

  expect(await connection.executeStatement('SELECT name, age FROM animals', [])).toEqual([['Hazel', 2]]);
});

test('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Error code 19: UNIQUE constraint failed'));
  const connection = await driver.openConnection(DATABASE_PATH);

  await Promise.allSettled([connection.executeStatement('INSERT INTO tags VALUES (?)', ['Show'])]);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test.each(['executeStatement', 'executeScript'])(
  '%s reports SQLITE_FULL as the storageFull failure',
  async (method) => {
    const error = new Error('Error code 13: database or disk is full');
    statement.executeForRawResultAsync.mockRejectedValue(error);
    database.execAsync.mockRejectedValue(error);
    const connection = await driver.openConnection(DATABASE_PATH);

    await expect(connection[method]('DELETE FROM tags', [])).rejects.toMatchObject({
      failure: { code: 'storageFull' },
    });
  },
);

test('passes the decoded destination path to VACUUM INTO', async () => {
  await driver.writeSnapshot(DATABASE_PATH, 'cache/backup #1/snapshot.db');

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['/mock/cache/backup #1/snapshot.db']);
});

test('closes the connection of a snapshot that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Error code 10: disk I/O error'));

  await Promise.allSettled([driver.writeSnapshot(DATABASE_PATH, 'cache/snapshot.db')]);

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
