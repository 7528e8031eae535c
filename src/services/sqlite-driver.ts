import type { StoragePath } from './file-store';

export type SqlValue = string | number | null;

/** Every method rejects with the `storageFull` failure when SQLite reports a full disk. */
export interface SqliteConnection {
  /** Runs one statement with positional `parameters` and returns its rows as arrays of column values. */
  readonly executeStatement: (sql: string, parameters: readonly SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs statements that take no parameters and return no rows: pragmas, DDL, BEGIN and COMMIT. */
  readonly executeScript: (sql: string) => Promise<void>;
  readonly close: () => Promise<void>;
}

export interface SqliteDriver {
  /** Opens or creates the database file at `path`, with foreign keys off. Its directory must exist. */
  readonly openConnection: (path: StoragePath) => Promise<SqliteConnection>;
  /** Writes a consistent single-file copy of the committed state of the database at `sourcePath`, which may be open. */
  readonly writeSnapshot: (sourcePath: StoragePath, destinationPath: StoragePath) => Promise<void>;
}
