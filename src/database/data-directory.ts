import type { OpenDataDirectory } from '../services/database';
import type { FileStore, StoragePath } from '../services/file-store';
import type { PlatformServices } from '../services/services';
import { migrateDatabase } from './migrate-database';

/** Holds the numbered data directories. The highest number is active. */
export const DATA_ROOT: StoragePath = 'documents/data';

export function getDataDirectoryPath(directoryNumber: number): StoragePath {
  return `${DATA_ROOT}/${directoryNumber}`;
}

export function getDatabasePath(dataDirectory: StoragePath): StoragePath {
  return `${dataDirectory}/pedigree.db`;
}

/** Returns 1 if no data directory exists yet. */
export async function findActiveDirectoryNumber(fileStore: FileStore): Promise<number> {
  const entryNames = await fileStore.listDirectory(DATA_ROOT);
  return Math.max(1, ...entryNames.filter((name) => /^\d+$/.test(name)).map(Number));
}

/** Opens the database in `path`, creating or migrating it as needed. */
export async function openDataDirectory(
  { fileStore, sqliteDriver }: PlatformServices,
  path: StoragePath,
): Promise<OpenDataDirectory> {
  await fileStore.createDirectory(path);
  const connection = await sqliteDriver.openConnection(getDatabasePath(path));
  try {
    // With synchronous = FULL, a committed transaction survives a power loss.
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    await migrateDatabase(connection);
    return { path, connection };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
