import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { StoragePath } from '../services/file-store';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../services/sqlite-driver';
import { createEmptyFile } from './storage-files';
import { runFileWrite, runSqliteCall } from './storage-full';
import { getStorageUri } from './storage-uri';

function openDatabase(path: StoragePath): Promise<SQLiteDatabase> {
  // Both platforms parse the joined directory and name as a URI, so both parts are percent-encoded.
  const uri = getStorageUri(path);
  const nameIndex = uri.lastIndexOf('/') + 1;
  // Without `useNewConnection`, opening a path twice shares one connection and its open transaction.
  return openDatabaseAsync(uri.slice(nameIndex), { useNewConnection: true }, uri.slice(0, nameIndex));
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

async function openConnection(path: StoragePath): Promise<SqliteConnection> {
  const database = await runFileWrite(() => openDatabase(path));
  return {
    executeStatement: (sql, parameters) => runSqliteCall(() => executeStatement(database, sql, parameters)),
    executeScript: (sql) => runSqliteCall(() => database.execAsync(sql)),
    close: () => runSqliteCall(() => database.closeAsync()),
  };
}

async function writeSnapshot(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> {
  // VACUUM INTO takes the file system path of an empty or missing file.
  const { uri } = await runFileWrite(() => createEmptyFile(destinationPath));
  const connection = await openConnection(sourcePath);
  try {
    await connection.executeStatement('VACUUM INTO ?', [decodeURIComponent(new URL(uri).pathname)]);
  } finally {
    await connection.close();
  }
}

export function createDeviceSqliteDriver(): SqliteDriver {
  return { openConnection, writeSnapshot };
}
