import BetterSqlite from 'better-sqlite3';

import { FailureError } from '../../src/domain/failures/failure';
import type { StoragePath } from '../../src/services/file-store';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../../src/services/sqlite-driver';
import type { NodeFileStore } from './node-file-store';

/**
 * The native addon keeps the error class of the first Jest sandbox that loads it, so in later test files
 * its errors are not instances of `Error`. They are rethrown as errors of the current sandbox.
 */
async function translateErrors<Result>(callSqlite: () => Result): Promise<Result> {
  try {
    return callSqlite();
  } catch (cause) {
    const { code, message } = cause as InstanceType<BetterSqlite.SqliteError>;
    throw code === 'SQLITE_FULL' ? new FailureError({ code: 'storageFull' }, { cause }) : new Error(message, { cause });
  }
}

function executeStatement(database: BetterSqlite.Database, sql: string, parameters: readonly SqlValue[]): SqlValue[][] {
  const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
  // Array.from creates the arrays in the current sandbox, where `toStrictEqual` accepts them.
  if (statement.reader) return Array.from(statement.raw().all(...parameters), (row) => Array.from(row));
  statement.run(...parameters);
  return [];
}

/** A SqliteDriver on the files of `fileStore`. Like expo-sqlite on iOS, better-sqlite3 binds every number as a double. */
export class NodeSqliteDriver implements SqliteDriver {
  private readonly databases: BetterSqlite.Database[] = [];
  private readonly fileStore: NodeFileStore;

  constructor(fileStore: NodeFileStore) {
    this.fileStore = fileStore;
  }

  openConnection = async (path: StoragePath): Promise<SqliteConnection> => {
    const database = await translateErrors(() => new BetterSqlite(this.fileStore.getAbsolutePath(path)));
    this.databases.push(database);
    // The defaults of expo-sqlite's build.
    database.exec('PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY');
    return {
      executeStatement: (sql, parameters) => translateErrors(() => executeStatement(database, sql, parameters)),
      executeScript: async (sql) => {
        await translateErrors(() => database.exec(sql));
      },
      close: async () => {
        database.close();
      },
    };
  };

  writeSnapshot = async (sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> => {
    // VACUUM INTO accepts an empty file, and writing one creates the parent directories.
    await this.fileStore.writeBytes(destinationPath, new Uint8Array());
    const connection = await this.openConnection(sourcePath);
    try {
      await connection.executeStatement('VACUUM INTO ?', [this.fileStore.getAbsolutePath(destinationPath)]);
    } finally {
      await connection.close();
    }
  };

  closeAllConnections(): void {
    for (const database of this.databases.splice(0)) database.close();
  }
}
