import type { OpenDataDirectory } from '../services/database';
import type { FileStore, StoragePath } from '../services/file-store';
import type { PlatformServices } from '../services/services';
import { migrateDatabase, type Migration, MIGRATIONS, readSchemaVersion } from './migrate-database';

/** Holds the numbered data directories. The highest number is active. */
export const DATA_ROOT: StoragePath = 'documents/data';

/** An upper bound. It holds the pages of one animal's ancestry among 100,000 animals; expo-sqlite's default is 2,000. */
const PAGE_CACHE_KIBIBYTES = 32_000;

export function getDataDirectoryPath(directoryNumber: number): StoragePath {
  return `${DATA_ROOT}/${directoryNumber}`;
}

export function getDatabasePath(dataDirectory: StoragePath): StoragePath {
  return `${dataDirectory}/pedigree.db`;
}

/** Returns the path of the copy of the database from before its latest migration. */
export function getMigrationSnapshotPath(dataDirectory: StoragePath): StoragePath {
  return `${dataDirectory}/before-migration.db`;
}

/** Returns the numbers in descending order. */
async function listDirectoryNumbers(fileStore: FileStore): Promise<number[]> {
  const entryNames = await fileStore.listDirectory(DATA_ROOT);
  const directoryNumbers = entryNames.filter((name) => /^\d+$/.test(name)).map(Number);
  return directoryNumbers.sort((first, second) => second - first);
}

/** Returns 1 if no data directory exists yet. */
export async function findActiveDirectoryNumber(fileStore: FileStore): Promise<number> {
  return (await listDirectoryNumbers(fileStore))[0] ?? 1;
}

/** Unlike `Database.getDataDirectory`, this needs no open database. */
export async function findActiveDirectory(fileStore: FileStore): Promise<StoragePath> {
  return getDataDirectoryPath(await findActiveDirectoryNumber(fileStore));
}

export async function listSupersededDirectories(fileStore: FileStore): Promise<StoragePath[]> {
  return (await listDirectoryNumbers(fileStore)).slice(1).map(getDataDirectoryPath);
}

/** Replaces the previous snapshot only once the new one is complete. */
async function writeMigrationSnapshot({ fileStore, sqliteDriver }: PlatformServices, path: StoragePath): Promise<void> {
  const snapshotPath = getMigrationSnapshotPath(path);
  const partialPath: StoragePath = `${snapshotPath}.partial`;
  await sqliteDriver.writeSnapshot(getDatabasePath(path), partialPath);
  await fileStore.deleteEntry(snapshotPath);
  await fileStore.moveEntry(partialPath, snapshotPath);
}

/** Opens the database in `path`, creating or migrating it as needed. */
export async function openDataDirectory(
  services: PlatformServices,
  path: StoragePath,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<OpenDataDirectory> {
  await services.fileStore.createDirectory(path);
  const connection = await services.sqliteDriver.openConnection(getDatabasePath(path));
  try {
    // With synchronous = FULL, a committed transaction survives a power loss.
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
    const schemaVersion = await readSchemaVersion(connection);
    if (schemaVersion > 0 && schemaVersion < migrations.length) await writeMigrationSnapshot(services, path);
    await migrateDatabase(connection, migrations);
    return { path, connection };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
