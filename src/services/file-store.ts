/**
 * A slash-separated, unencoded path below one of the app's two storage roots.
 * The system may delete anything under `cache/` while the app is not running.
 */
export type StoragePath = `documents/${string}` | `cache/${string}`;

export interface RandomAccessReader {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readonly readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  readonly close: () => Promise<void>;
}

export interface SequentialWriter {
  readonly appendBytes: (bytes: Uint8Array) => Promise<void>;
  readonly close: () => Promise<void>;
}

/** Every write creates missing parent directories, and rejects with the `storageFull` failure on a full disk. */
export interface FileStore {
  /** Returns whether a file or directory exists at `path`. */
  readonly hasEntry: (path: StoragePath) => Promise<boolean>;
  readonly getFileSize: (path: StoragePath) => Promise<number>;
  /** Returns the names of the directory's entries, or an empty array if it does not exist. */
  readonly listDirectory: (path: StoragePath) => Promise<string[]>;
  /** Does nothing if the directory exists. */
  readonly createDirectory: (path: StoragePath) => Promise<void>;
  readonly readBytes: (path: StoragePath) => Promise<Uint8Array>;
  readonly readBase64: (path: StoragePath) => Promise<string>;
  /** Creates or overwrites the file. */
  readonly writeBytes: (path: StoragePath, bytes: Uint8Array) => Promise<void>;
  readonly openReader: (path: StoragePath) => Promise<RandomAccessReader>;
  /** Creates or truncates the file. */
  readonly openWriter: (path: StoragePath) => Promise<SequentialWriter>;
  /** Rejects if `destinationPath` exists. */
  readonly copyFile: (sourcePath: StoragePath, destinationPath: StoragePath) => Promise<void>;
  /** Moves a file or directory, atomically within one parent directory. Rejects if `destinationPath` exists. */
  readonly moveEntry: (sourcePath: StoragePath, destinationPath: StoragePath) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  readonly deleteEntry: (path: StoragePath) => Promise<void>;
  readonly getAvailableByteCount: () => Promise<number>;
  /** Returns a URI that an image view can load. It is valid for this launch only and must never be stored. */
  readonly getUri: (path: StoragePath) => string;
}
