import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Database, DatabaseSession, OpenDataDirectory } from '../services/database';
import type { SqliteConnection, SqlValue } from '../services/sqlite-driver';
import { runSqliteTransaction } from './sqlite-transaction';

interface ActiveDatabase extends OpenDataDirectory {
  readonly session: DatabaseSession;
}

export function createSession(connection: SqliteConnection): DatabaseSession {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    // For `get`, sqlite-proxy expects the row itself, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Returns a `Database` that has no connection until `replaceConnection` is called. */
export function createDatabase(): Database {
  const mutex = new Mutex();
  let activeDatabase: ActiveDatabase | null = null;

  function getActiveDatabase(): ActiveDatabase {
    if (!activeDatabase) throw new Error('The database has no connection: replaceConnection has not completed.');
    return activeDatabase;
  }

  return {
    runQuery: (read) => mutex.runExclusive(() => read(getActiveDatabase().session)),
    runTransaction: (write) =>
      mutex.runExclusive(() => {
        const { connection, session } = getActiveDatabase();
        return runSqliteTransaction(connection, () => write(session));
      }),
    replaceConnection: (openDataDirectory) =>
      mutex.runExclusive(async () => {
        const previousConnection = activeDatabase?.connection;
        const { path, connection } = await openDataDirectory();
        activeDatabase = { path, connection, session: createSession(connection) };
        // The new connection is active, so a failure to close the previous one must not be reported as its failure.
        if (previousConnection) await Promise.allSettled([previousConnection.close()]);
      }),
    getDataDirectory: () => getActiveDatabase().path,
  };
}
