import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { FailureError } from '../../src/domain/failures/failure';
import type { FileStore, RandomAccessReader, SequentialWriter, StoragePath } from '../../src/services/file-store';

/** A FileStore below `rootDirectory`. It uses synchronous calls, so its promises settle under fake timers. */
export class NodeFileStore implements FileStore {
  /** While true, no bytes are available and writing file contents rejects with the `storageFull` failure. */
  isStorageFull = false;
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = rootDirectory;
  }

  getAbsolutePath = (path: StoragePath): string => {
    if (path.split('/').includes('..')) throw new Error(`path must not contain a ".." segment: ${path}`);
    return join(this.rootDirectory, path);
  };

  getUri = (path: StoragePath): string => pathToFileURL(this.getAbsolutePath(path)).href;

  hasEntry = async (path: StoragePath): Promise<boolean> => fs.existsSync(this.getAbsolutePath(path));

  getFileSize = async (path: StoragePath): Promise<number> => fs.statSync(this.getAbsolutePath(path)).size;

  listDirectory = async (path: StoragePath): Promise<string[]> =>
    (await this.hasEntry(path)) ? [...fs.readdirSync(this.getAbsolutePath(path))] : [];

  createDirectory = async (path: StoragePath): Promise<void> => {
    fs.mkdirSync(this.getAbsolutePath(path), { recursive: true });
  };

  readBytes = async (path: StoragePath): Promise<Uint8Array> =>
    new Uint8Array(fs.readFileSync(this.getAbsolutePath(path)));

  readBase64 = async (path: StoragePath): Promise<string> => fs.readFileSync(this.getAbsolutePath(path), 'base64');

  writeBytes = async (path: StoragePath, bytes: Uint8Array): Promise<void> => {
    this.assertStorageAvailable();
    this.createParentDirectory(path);
    fs.writeFileSync(this.getAbsolutePath(path), bytes);
  };

  openReader = async (path: StoragePath): Promise<RandomAccessReader> => {
    const descriptor = fs.openSync(this.getAbsolutePath(path), 'r');
    return {
      byteCount: fs.fstatSync(descriptor).size,
      readBytes: async (offset, length) => {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
      },
      close: async () => fs.closeSync(descriptor),
    };
  };

  openWriter = async (path: StoragePath): Promise<SequentialWriter> => {
    this.createParentDirectory(path);
    const descriptor = fs.openSync(this.getAbsolutePath(path), 'w');
    return {
      appendBytes: async (bytes) => {
        this.assertStorageAvailable();
        fs.appendFileSync(descriptor, bytes);
      },
      close: async () => fs.closeSync(descriptor),
    };
  };

  copyFile = async (sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> => {
    this.assertStorageAvailable();
    this.createParentDirectory(destinationPath);
    fs.copyFileSync(
      this.getAbsolutePath(sourcePath),
      this.getAbsolutePath(destinationPath),
      fs.constants.COPYFILE_EXCL,
    );
  };

  moveEntry = async (sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> => {
    if (await this.hasEntry(destinationPath)) throw new Error(`destinationPath already exists: ${destinationPath}`);
    this.createParentDirectory(destinationPath);
    fs.renameSync(this.getAbsolutePath(sourcePath), this.getAbsolutePath(destinationPath));
  };

  deleteEntry = async (path: StoragePath): Promise<void> =>
    fs.rmSync(this.getAbsolutePath(path), { recursive: true, force: true });

  getAvailableByteCount = async (): Promise<number> => {
    const statistics = fs.statfsSync(this.rootDirectory);
    return this.isStorageFull ? 0 : statistics.bavail * statistics.bsize;
  };

  private createParentDirectory(path: StoragePath): void {
    fs.mkdirSync(dirname(this.getAbsolutePath(path)), { recursive: true });
  }

  private assertStorageAvailable(): void {
    if (this.isStorageFull) throw new FailureError({ code: 'storageFull' });
  }
}
