import { createPhotoCollection } from '../../../test/backup-builders';
import { selectRecordCounts } from '../../database/backup-queries';
import { MIGRATIONS } from '../../database/migrate-database';
import { prepareStagedDatabase } from './prepare-staged-database';

test('migrates the database of an older backup', async () => {
  const { services } = await createPhotoCollection('Clover');
  await services.sqliteDriver.writeSnapshot('documents/data/1/pedigree.db', 'documents/data/staging/pedigree.db');
  const recordCounts = await services.database.runQuery(selectRecordCounts);
  const laterMigration = ['CREATE TABLE nicknames AS SELECT name FROM animals'];

  await prepareStagedDatabase(services, 'documents/data/staging', recordCounts, [...MIGRATIONS, laterMigration]);

  const connection = await services.sqliteDriver.openConnection('documents/data/staging/pedigree.db');
  expect(await connection.executeStatement('SELECT name FROM nicknames', [])).toEqual([['Clover']]);
});
