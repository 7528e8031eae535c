import { Paths } from 'expo-file-system';

import { FailureError } from '../domain/failures/failure';

const FULL_DISK_FREE_BYTE_COUNT = 16 * 1024 * 1024;

// Expo's errors carry neither errno nor SQLite's result code, so the message is the only evidence.

/** Android reports the C library's text for ENOSPC. iOS translates its message, so the free space decides there. */
function isFileSystemFull(error: unknown): boolean {
  return String(error).includes('No space left on device') || Paths.availableDiskSpace < FULL_DISK_FREE_BYTE_COUNT;
}

function isSqliteFull(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

async function detectStorageFull<Result>(
  action: () => Result | Promise<Result>,
  isStorageFull: (error: unknown) => boolean,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw isStorageFull(error) ? new FailureError({ code: 'storageFull' }, { cause: error }) : error;
  }
}

/** Rejects with the `storageFull` failure if `write` fails on a full disk. */
export function runFileWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  return detectStorageFull(write, isFileSystemFull);
}

/** Rejects with the `storageFull` failure if `call` fails with SQLITE_FULL. */
export function runSqliteCall<Result>(call: () => Promise<Result>): Promise<Result> {
  return detectStorageFull(call, isSqliteFull);
}
