import { Asset } from 'expo-asset';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { FileStore, StoragePath } from '../../../src/services/file-store';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../../../src/services/sqlite-driver';

const QUERY_PATTERN = /^\s*(select|with)\b/i;

function executeStatement(database: SqlJsDatabase, sql: string, parameters: readonly SqlValue[]): SqlValue[][] {
  const [result] = database.exec(sql, [...parameters]);
  // The schema has no BLOB column.
  return (result?.values ?? []) as SqlValue[][];
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
function isInTransaction(database: SqlJsDatabase): boolean {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

function exportDatabase(database: SqlJsDatabase): Uint8Array {
  const hasForeignKeys = executeStatement(database, 'PRAGMA foreign_keys', [])[0]?.[0] === 1;
  // `export` reopens the connection, which resets its pragmas.
  const bytes = database.export();
  if (hasForeignKeys) database.run('PRAGMA foreign_keys = ON');
  return bytes;
}

/** Runs SQLite in memory and writes the database to `fileStore` after each committed change. */
export async function createSqlJsDriver(fileStore: FileStore): Promise<SqliteDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });

  async function openConnection(path: StoragePath): Promise<SqliteConnection> {
    const database = new sqlJs.Database((await fileStore.hasEntry(path)) ? await fileStore.readBytes(path) : null);

    async function persistIfCommitted(executedSql: string): Promise<void> {
      if (QUERY_PATTERN.test(executedSql) || isInTransaction(database)) return;
      await fileStore.writeBytes(path, exportDatabase(database));
    }

    return {
      executeStatement: async (sql, parameters) => {
        const rows = executeStatement(database, sql, parameters);
        await persistIfCommitted(sql);
        return rows;
      },
      executeScript: async (sql) => {
        database.run(sql);
        await persistIfCommitted(sql);
      },
      close: async () => database.close(),
    };
  }

  return {
    openConnection,
    writeSnapshot: async (sourcePath, destinationPath) =>
      fileStore.writeBytes(destinationPath, await fileStore.readBytes(sourcePath)),
  };
}
