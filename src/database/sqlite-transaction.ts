import type { SqliteConnection } from '../services/sqlite-driver';

/** Commits if `write` resolves and rolls back if it, or the commit, rejects. */
export async function runSqliteTransaction<Result>(
  connection: SqliteConnection,
  write: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await write();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK rejects. `error` is the cause to report.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
