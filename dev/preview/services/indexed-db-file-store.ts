import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';

import type { FileStore, RandomAccessReader, SequentialWriter, StoragePath } from '../../../src/services/file-store';
import { encodeBase64 } from './encode-base64';

type FileContents = Uint8Array<ArrayBuffer>;
type Entry = readonly [path: string, contents: FileContents | 'directory'];

function createParentEntries(path: string): Entry[] {
  const parentSegments = path.split('/').slice(0, -1);
  return parentSegments.map((_segment, index) => [parentSegments.slice(0, index + 1).join('/'), 'directory']);
}

function removeTrailingSlash(path: string): string {
  return path.replace(/\/$/, '');
}

/** Reads from memory, because `getUri` is synchronous, and writes through to IndexedDB. */
class IndexedDbFileStore implements FileStore {
  private readonly objectUrlsByContents = new WeakMap<FileContents, string>();
  private readonly contentsByPath: Map<string, Entry[1]>;
  private readonly runStoreTransaction: UseStore;

  constructor(runStoreTransaction: UseStore, storedEntries: readonly Entry[]) {
    this.runStoreTransaction = runStoreTransaction;
    this.contentsByPath = new Map(storedEntries);
  }

  hasEntry = async (path: StoragePath): Promise<boolean> => this.contentsByPath.has(removeTrailingSlash(path));

  getFileSize = async (path: StoragePath): Promise<number> => this.getFileContents(path).length;

  listDirectory = async (path: StoragePath): Promise<string[]> =>
    this.listSubtree(path)
      .map(([entryPath]) => entryPath.slice(removeTrailingSlash(path).length + 1))
      .filter((relativePath) => relativePath !== '' && !relativePath.includes('/'));

  createDirectory = (path: StoragePath): Promise<void> =>
    this.updateEntries([...createParentEntries(path), [removeTrailingSlash(path), 'directory']], []);

  readBytes = async (path: StoragePath): Promise<Uint8Array> => this.getFileContents(path).slice();

  readBase64 = async (path: StoragePath): Promise<string> => encodeBase64(this.getFileContents(path));

  writeBytes = (path: StoragePath, bytes: Uint8Array): Promise<void> =>
    this.updateEntries([...createParentEntries(path), [path, bytes.slice()]], []);

  openReader = async (path: StoragePath): Promise<RandomAccessReader> => {
    const contents = this.getFileContents(path);
    return {
      byteCount: contents.length,
      readBytes: async (offset, length) => contents.slice(offset, offset + length),
      close: () => Promise.resolve(),
    };
  };

  openWriter = async (path: StoragePath): Promise<SequentialWriter> => {
    const chunks: FileContents[] = [];
    await this.writeBytes(path, new Uint8Array());
    return {
      appendBytes: async (bytes) => {
        chunks.push(bytes.slice());
      },
      close: async () => this.writeBytes(path, new Uint8Array(await new Blob(chunks).arrayBuffer())),
    };
  };

  copyFile = async (sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> => {
    if (await this.hasEntry(destinationPath)) throw new Error(`destinationPath already exists: ${destinationPath}`);
    await this.writeBytes(destinationPath, this.getFileContents(sourcePath));
  };

  moveEntry = async (sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> => {
    if (!(await this.hasEntry(sourcePath))) throw new Error(`sourcePath does not exist: ${sourcePath}`);
    if (await this.hasEntry(destinationPath)) throw new Error(`destinationPath already exists: ${destinationPath}`);
    const sourceEntries = this.listSubtree(sourcePath);
    const movedEntries = sourceEntries.map<Entry>(([path, contents]) => [
      destinationPath + path.slice(sourcePath.length),
      contents,
    ]);
    await this.updateEntries([...createParentEntries(destinationPath), ...movedEntries], sourceEntries);
  };

  deleteEntry = (path: StoragePath): Promise<void> => this.updateEntries([], this.listSubtree(path));

  getAvailableByteCount = async (): Promise<number> => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  };

  getUri = (path: StoragePath): string => {
    const contents = this.contentsByPath.get(path);
    // As on a phone, a missing file has a URI that fails to load.
    if (!(contents instanceof Uint8Array)) return 'data:,';
    const objectUrl = this.objectUrlsByContents.get(contents) ?? URL.createObjectURL(new Blob([contents]));
    this.objectUrlsByContents.set(contents, objectUrl);
    return objectUrl;
  };

  private getFileContents(path: StoragePath): FileContents {
    const contents = this.contentsByPath.get(path);
    if (!(contents instanceof Uint8Array)) throw new Error(`No file exists at path ${path}`);
    return contents;
  }

  private listSubtree(path: StoragePath): Entry[] {
    const prefix = `${removeTrailingSlash(path)}/`;
    return [...this.contentsByPath].filter(([entryPath]) => `${entryPath}/`.startsWith(prefix));
  }

  private async updateEntries(writtenEntries: readonly Entry[], deletedEntries: readonly Entry[]): Promise<void> {
    await this.runStoreTransaction('readwrite', (store) => {
      for (const [path] of deletedEntries) store.delete(path);
      for (const [path, contents] of writtenEntries) store.put(contents, path);
      return promisifyRequest(store.transaction);
    });
    for (const [path] of deletedEntries) this.contentsByPath.delete(path);
    for (const [path, contents] of writtenEntries) this.contentsByPath.set(path, contents);
  }
}

export async function createIndexedDbFileStore(): Promise<FileStore> {
  const runStoreTransaction = createStore('pedigree-preview', 'files');
  return new IndexedDbFileStore(runStoreTransaction, await entries<string, Entry[1]>(runStoreTransaction));
}
