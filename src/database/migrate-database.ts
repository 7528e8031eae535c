import { FailureError } from '../domain/failures/failure';
import type { SqliteConnection } from '../services/sqlite-driver';
import migrationStatements from './migrations/statements.json';
import { runSqliteTransaction } from './sqlite-transaction';

/** The SQL statements that raise the schema version by one. */
export type Migration = readonly string[];

export const MIGRATIONS: readonly Migration[] = migrationStatements;

/** Returns the number of migrations that the database has received: 0 for a new file. */
export async function readSchemaVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  return Number(row?.[0]);
}

/** Applies all pending `migrations` in one transaction, and leaves foreign keys on. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) throw new FailureError({ code: 'databaseTooNew' });

  if (schemaVersion < migrations.length) {
    // With foreign keys on, rebuilding a table deletes its child rows. The pragma has no effect inside a transaction.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await runSqliteTransaction(connection, async () => {
      for (const statement of migrations.slice(schemaVersion).flat()) await connection.executeScript(statement);
      const violations = await connection.executeStatement('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new Error(`Migration to version ${migrations.length} left ${violations.length} foreign key violations.`);
      }
      await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
