import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { StoragePath } from './file-store';
import type { SqliteConnection } from './sqlite-driver';

/** A drizzle handle. It is valid only inside the `runQuery` or `runTransaction` callback that received it. */
export type DatabaseSession = SqliteRemoteDatabase;

export interface OpenDataDirectory {
  readonly path: StoragePath;
  readonly connection: SqliteConnection;
}

/**
 * The active database. One mutex serializes `runQuery`, `runTransaction` and `replaceConnection`,
 * so a callback that calls any of them again deadlocks.
 */
export interface Database {
  readonly runQuery: <Result>(read: (session: DatabaseSession) => Promise<Result>) => Promise<Result>;
  /** Commits if `write` resolves and rolls back if it rejects. */
  readonly runTransaction: <Result>(write: (transaction: DatabaseSession) => Promise<Result>) => Promise<Result>;
  /** Activates the result of `openDataDirectory`, then closes the previous connection, which stays active on failure. */
  readonly replaceConnection: (openDataDirectory: () => Promise<OpenDataDirectory>) => Promise<void>;
  /** Returns the directory that holds the active database and its photos. */
  readonly getDataDirectory: () => StoragePath;
}
