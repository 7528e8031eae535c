import { createPhotoCollection, readAllData, relaunchApp, terminateApp } from '../../test/backup-builders';
import { openDataDirectory } from './data-directory';
import { MIGRATIONS } from './migrate-database';

const DATA_DIRECTORY = 'documents/data/1';
const SNAPSHOT_PATH = 'documents/data/1/before-migration.db';

/** The steps that drizzle-kit generates for a change that ALTER TABLE cannot make. */
const REBUILD_ANIMALS = [
  'PRAGMA foreign_keys=OFF',
  MIGRATIONS[0].find((sql) => sql.includes('CREATE TABLE `animals`')).replace('`animals`', '`__new_animals`'),
  'INSERT INTO __new_animals SELECT * FROM animals',
  'DROP TABLE animals',
  'ALTER TABLE __new_animals RENAME TO animals',
  'PRAGMA foreign_keys=ON',
];

async function createPreviousVersion() {
  const { services, animal, addAnimal } = await createPhotoCollection('Hazel');
  await addAnimal('Clover', { damId: animal.id });
  return { originalData: await readAllData(services), services: terminateApp(services) };
}

async function applyMigration(services, migration) {
  return (await openDataDirectory(services, DATA_DIRECTORY, [...MIGRATIONS, migration])).connection;
}

test('a table rebuild keeps the photos', async () => {
  const { services } = await createPreviousVersion();

  const connection = await applyMigration(services, REBUILD_ANIMALS);

  expect(await connection.executeStatement('SELECT file_name FROM photos', [])).toEqual([['Hazel.jpg']]);
});

test('a table rebuild keeps the parent links', async () => {
  const { services } = await createPreviousVersion();

  const connection = await applyMigration(services, REBUILD_ANIMALS);

  const query = 'SELECT child.name, dam.name FROM animals child JOIN animals dam ON dam.id = child.dam_id';
  expect(await connection.executeStatement(query, [])).toEqual([['Clover', 'Hazel']]);
});

test('foreign keys are on after a migration', async () => {
  const { services } = await createPreviousVersion();

  const connection = await applyMigration(services, ['CREATE TABLE hutches (id TEXT)']);

  expect(await connection.executeStatement('PRAGMA foreign_keys', [])).toEqual([[1]]);
});

test('the snapshot holds the rows from before the migration', async () => {
  const { services } = await createPreviousVersion();

  await applyMigration(services, [`UPDATE animals SET name = 'Migrated'`]);

  const snapshot = await services.sqliteDriver.openConnection(SNAPSHOT_PATH);
  expect(await snapshot.executeStatement('SELECT name FROM animals ORDER BY name', [])).toEqual([
    ['Clover'],
    ['Hazel'],
  ]);
});

test('no snapshot is written without a pending migration', async () => {
  const { services } = await createPreviousVersion();

  await openDataDirectory(services, DATA_DIRECTORY);

  expect(await services.fileStore.hasEntry(SNAPSHOT_PATH)).toBe(false);
});

test('no migration runs if the snapshot cannot be written', async () => {
  const { services, originalData } = await createPreviousVersion();
  services.fileStore.isStorageFull = true;

  await expect(applyMigration(services, ['DELETE FROM photos'])).rejects.toMatchObject({
    failure: { code: 'storageFull' },
  });

  expect(await readAllData(await relaunchApp(services))).toEqual(originalData);
});

test.each([
  ['an invalid statement', ['DROP TABLE photos', 'NOT SQL'], 'syntax error'],
  ['a foreign key violation', [`DELETE FROM animals WHERE name = 'Hazel'`], 'foreign key violations'],
])('a migration with %s leaves the previous database usable', async (_description, migration, expectedMessage) => {
  const { services, originalData } = await createPreviousVersion();

  await expect(applyMigration(services, migration)).rejects.toThrow(expectedMessage);

  expect(await readAllData(await relaunchApp(services))).toEqual(originalData);
});
