import type { DatabaseSession } from '../services/database';
import type { StoragePath } from '../services/file-store';
import type { SqliteDriver } from '../services/sqlite-driver';
import { createSession } from './create-database';

/** Runs `read` on a database other than the active one, such as a snapshot. */
export async function readDatabaseFile<Result>(
  sqliteDriver: SqliteDriver,
  path: StoragePath,
  read: (session: DatabaseSession) => Promise<Result>,
): Promise<Result> {
  const connection = await sqliteDriver.openConnection(path);
  try {
    return await read(createSession(connection));
  } finally {
    await connection.close();
  }
}
