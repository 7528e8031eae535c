import { type Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, RandomAccessReader, SequentialWriter, StoragePath } from '../services/file-store';
import { createEmptyFile, createParentDirectory, getDirectory, getFile } from './storage-files';
import { runFileWrite } from './storage-full';
import { getStorageUri } from './storage-uri';

function findEntry(path: StoragePath): File | Directory | undefined {
  return [getFile(path), getDirectory(path)].find((entry) => entry.exists);
}

async function getFileSize(path: StoragePath): Promise<number> {
  const file = getFile(path);
  if (!file.exists) throw new Error(`No file exists at path ${path}`);
  return file.size;
}

async function openReader(path: StoragePath): Promise<RandomAccessReader> {
  const byteCount = await getFileSize(path);
  const handle = getFile(path).open(FileMode.ReadOnly);
  return {
    byteCount,
    readBytes: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path: StoragePath): Promise<SequentialWriter> {
  const handle = await runFileWrite(() => createEmptyFile(path).open(FileMode.WriteOnly));
  return {
    appendBytes: (bytes) => runFileWrite(() => handle.writeBytes(bytes)),
    close: () => runFileWrite(() => handle.close()),
  };
}

/** Uses a handle because, on Android, `File.write` ignores a partial write of a byte array. */
async function writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(path);
  try {
    await writer.appendBytes(bytes);
  } finally {
    await writer.close();
  }
}

/** Expo would put the source inside a destination that is an existing directory. */
async function prepareDestination(destinationPath: StoragePath): Promise<void> {
  if (findEntry(destinationPath)) throw new Error(`destinationPath already exists: ${destinationPath}`);
  await runFileWrite(() => createParentDirectory(destinationPath));
}

async function copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> {
  await prepareDestination(destinationPath);
  await runFileWrite(() => getFile(sourcePath).copy(getFile(destinationPath)));
}

async function moveEntry(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> {
  const source = findEntry(sourcePath);
  if (!source) throw new Error(`sourcePath does not exist: ${sourcePath}`);
  await prepareDestination(destinationPath);
  const destination = source instanceof File ? getFile(destinationPath) : getDirectory(destinationPath);
  await runFileWrite(() => source.move(destination));
}

export function createDeviceFileStore(): FileStore {
  return {
    hasEntry: async (path) => findEntry(path) !== undefined,
    getFileSize,
    listDirectory: async (path) => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    createDirectory: (path) => runFileWrite(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    writeBytes,
    openReader,
    openWriter,
    copyFile,
    moveEntry,
    deleteEntry: async (path) => findEntry(path)?.delete(),
    getAvailableByteCount: async () => Paths.availableDiskSpace,
    getUri: getStorageUri,
  };
}
