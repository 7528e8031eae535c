import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import type { StoragePath } from '../services/file-store';
import { runFileWrite } from './storage-full';
import { getStorageUri } from './storage-uri';

/** A temporary file that an Expo module has generated with its `base64` option on. */
interface GeneratedFile {
  readonly uri: string;
  readonly base64?: string;
}

export function getFile(path: StoragePath): File {
  return new File(getStorageUri(path));
}

export function getDirectory(path: StoragePath): Directory {
  return new Directory(getStorageUri(path));
}

export function createParentDirectory(path: StoragePath): void {
  const uri = getStorageUri(path);
  new Directory(uri.slice(0, uri.lastIndexOf('/'))).create({ intermediates: true, idempotent: true });
}

export function createEmptyFile(path: StoragePath): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Brings a picker's result into the cache. A `content://` URI is the user's original, and a `file://` URI is a copy. */
export async function importPickedFile(uri: string): Promise<StoragePath> {
  const path: StoragePath = `cache/picked/${randomUUID()}`;
  const cachedFile = getFile(path);
  try {
    await runFileWrite(() => {
      createParentDirectory(path);
      return uri.startsWith('content://') ? new File(uri).copy(cachedFile) : new File(uri).move(cachedFile);
    });
    return path;
  } catch (error) {
    // A partial copy of a large file would keep the disk full.
    if (cachedFile.exists) cachedFile.delete();
    throw error;
  }
}

/**
 * Writes the returned contents to `path` instead of moving the temporary file. On Android, expo-image-manipulator
 * silently truncates that file on a full disk, and Expo Go denies access to the one from expo-print.
 */
export function saveGeneratedFile({ uri, base64 }: GeneratedFile, path: StoragePath): Promise<void> {
  return runFileWrite(() => {
    if (!base64) throw new Error(`The generated file has no base64 contents: ${uri}`);
    const temporaryFile = new File(uri);
    if (temporaryFile.exists) temporaryFile.delete();
    createEmptyFile(path).write(base64, { encoding: 'base64' });
  });
}
