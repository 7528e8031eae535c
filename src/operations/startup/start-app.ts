import {
  findActiveDirectory,
  getDatabasePath,
  getDataDirectoryPath,
  openDataDirectory,
} from '../../database/data-directory';
import { hasSettings, insertSettings } from '../../database/settings-queries';
import { insertSpecies } from '../../database/species-queries';
import { getDefaultPreferences } from '../../domain/settings/settings';
import { BUILT_IN_SPECIES_KEYS } from '../../domain/species/species';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { resetBackupState } from '../backup/backup-state';
import { getPhotoDirectory } from '../photos/photo-paths';

async function seedDatabase({ database, appEnvironment, cryptography }: Services): Promise<void> {
  const builtInSpecies = BUILT_IN_SPECIES_KEYS.map((builtInKey) => ({
    id: cryptography.generateUuid(),
    builtInKey,
    name: null,
    gestationDays: null,
  }));
  await database.runTransaction(async (transaction) => {
    await insertSettings(transaction, getDefaultPreferences(appEnvironment.getDeviceLocale()));
    await insertSpecies(transaction, builtInSpecies);
  });
}

/**
 * SQLite opens a missing or empty file as a new database. In a directory that has held data, that would look like a new
 * installation, whose photos and superseded directories are deleted without a backup.
 */
async function assertDatabaseNotLost({ fileStore }: Services, dataDirectory: StoragePath): Promise<void> {
  const databasePath = getDatabasePath(dataDirectory);
  if ((await fileStore.hasEntry(databasePath)) && (await fileStore.getFileSize(databasePath)) > 0) return;

  const isRestoredDirectory = dataDirectory !== getDataDirectoryPath(1);
  if (isRestoredDirectory || (await fileStore.hasEntry(getPhotoDirectory(dataDirectory)))) {
    throw new Error(`The database file is missing or empty: ${databasePath}`);
  }
}

/** Opens the active data directory, and seeds it on the first launch. A failure leaves the stored data as it was. */
export async function startApp(services: Services): Promise<void> {
  const dataDirectory = await findActiveDirectory(services.fileStore);
  await assertDatabaseNotLost(services, dataDirectory);
  await services.database.replaceConnection(() => openDataDirectory(services, dataDirectory));
  if (await services.database.runQuery(hasSettings)) return;
  await resetBackupState(services);
  await seedDatabase(services);
}
