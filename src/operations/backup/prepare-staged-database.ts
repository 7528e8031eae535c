import {
  assertCurrentSchema,
  assertDatabaseIntegrity,
  selectImageFileNames,
  selectRecordCounts,
} from '../../database/backup-queries';
import { getDatabasePath, openDataDirectory } from '../../database/data-directory';
import type { Migration } from '../../database/migrate-database';
import { readDatabaseFile } from '../../database/read-database-file';
import { areRecordCountsEqual, type RecordCounts } from '../../domain/backup/backup';
import { FailureError } from '../../domain/failures/failure';
import { IMAGE_ENTRY_NAME_PATTERN } from '../../formats/backup/manifest';
import type { DatabaseSession } from '../../services/database';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

async function assertMatchesManifest(session: DatabaseSession, expectedCounts: RecordCounts): Promise<void> {
  await assertDatabaseIntegrity(session);
  const recordCounts = await selectRecordCounts(session);
  if (!areRecordCountsEqual(recordCounts, expectedCounts)) {
    throw new Error(`The database's record counts differ from the manifest's: ${JSON.stringify(recordCounts)}`);
  }
}

async function readValidImageFileNames(session: DatabaseSession): Promise<string[]> {
  await assertCurrentSchema(session);
  const fileNames = await selectImageFileNames(session);
  const invalidName = fileNames.find((fileName) => !IMAGE_ENTRY_NAME_PATTERN.test(`photos/${fileName}`));
  if (invalidName !== undefined) throw new Error(`The database has an invalid image file name: ${invalidName}`);
  return fileNames;
}

/** Validates and migrates the database extracted to `directory`. Returns the names of the images that it refers to. */
export async function prepareStagedDatabase(
  services: Services,
  directory: StoragePath,
  expectedCounts: RecordCounts,
  migrations?: readonly Migration[],
): Promise<string[]> {
  const { sqliteDriver } = services;
  const databasePath = getDatabasePath(directory);
  try {
    await readDatabaseFile(sqliteDriver, databasePath, (session) => assertMatchesManifest(session, expectedCounts));
    const { connection } = await openDataDirectory(services, directory, migrations);
    await connection.close();
    return await readDatabaseFile(sqliteDriver, databasePath, readValidImageFileNames);
  } catch (cause) {
    if (!(cause instanceof FailureError)) throw new FailureError({ code: 'backupDamaged' }, { cause });
    throw cause.failure.code === 'databaseTooNew' ? new FailureError({ code: 'backupTooNew' }) : cause;
  }
}
