import type * as ZipLibrary from '@zip.js/zip.js/index-native.js';

import type { RandomAccessReader, SequentialWriter } from '../../services/file-store';

/**
 * Hermes has neither workers nor compression streams. Expo supplies the other streams that zip.js needs. React Native's
 * `Blob` cannot hold bytes, which rules out `TextReader`, `TextWriter` and `entry.arrayBuffer`.
 */
const RUNTIME_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

export interface ZipEntry {
  readonly name: string;
  /** The declared size after decompression. `readBytes` rejects if the contents have another size. */
  readonly byteCount: number;
  /** The CRC-32 is computed in JavaScript, so it is checked only on request. */
  readonly readBytes: (options?: { checkCrc32: boolean }) => Promise<Uint8Array>;
}

export interface ZipFileWriter {
  readonly addEntry: (name: string, bytes: Uint8Array) => Promise<unknown>;
  /** Writes the central directory. */
  readonly finishArchive: () => Promise<unknown>;
}

/** The file was read, but its contents are not a valid zip archive. */
export class ZipFormatError extends Error {}

/** The "native" build inflates in JavaScript, while the default one needs WebAssembly. */
function loadZipLibrary(): Promise<typeof ZipLibrary> {
  return import('@zip.js/zip.js/index-native.js');
}

/** Entries are stored uncompressed: JPEG files do not shrink, and deflating in JavaScript is slow. */
export async function createZipWriter(file: SequentialWriter, modifiedTime: Date): Promise<ZipFileWriter> {
  const { Uint8ArrayReader, Writer, ZipWriter } = await loadZipLibrary();
  class FileWriter extends Writer<void> {
    override writeUint8Array(bytes: Uint8Array): Promise<void> {
      return file.appendBytes(bytes);
    }
  }
  const zipWriter = new ZipWriter(new FileWriter(), {
    ...RUNTIME_OPTIONS,
    level: 0,
    // With sizes in the local header, a streaming tool does not mistake a signature inside a photo for its end.
    dataDescriptor: false,
    lastModDate: modifiedTime,
  });
  return {
    addEntry: (name, bytes) => zipWriter.add(name, new Uint8ArrayReader(bytes)),
    finishArchive: () => zipWriter.close(),
  };
}

/**
 * Lists the file entries. Duplicate names and names that leave the archive's root are format errors.
 * `checkEntryCount` receives the declared count with the first entry, so it can refuse a huge directory early.
 */
export async function listZipEntries(
  file: RandomAccessReader,
  checkEntryCount: (entryCount: number) => void,
): Promise<ZipEntry[]> {
  const { Reader, Uint8ArrayWriter, ZipReader } = await loadZipLibrary();
  const callbackErrors = new Set<unknown>();

  async function runCallback<Result>(callback: () => Result | Promise<Result>): Promise<Result> {
    try {
      return await callback();
    } catch (error) {
      callbackErrors.add(error);
      throw error;
    }
  }

  /** zip.js has no error class, so every error that no callback threw is taken as a format error. */
  function rethrowError(cause: unknown): never {
    throw callbackErrors.has(cause) ? cause : new ZipFormatError(`Invalid zip archive: ${String(cause)}`, { cause });
  }

  class FileReader extends Reader<RandomAccessReader> {
    override size = file.byteCount;
    override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
      // A damaged header can declare any range.
      const availableLength = Math.min(length, file.byteCount - offset);
      if (offset < 0 || availableLength <= 0) return Promise.resolve(new Uint8Array());
      return runCallback(() => file.readBytes(offset, availableLength));
    }
  }

  const entries = await new ZipReader(new FileReader(file), { ...RUNTIME_OPTIONS, strictness: 'strict' })
    .getEntries({ onprogress: (_index, entryCount) => runCallback(() => checkEntryCount(entryCount)) })
    .catch(rethrowError);
  return entries
    .filter((entry) => !entry.directory)
    .map((entry) => ({
      name: entry.filename,
      byteCount: entry.uncompressedSize,
      readBytes: (options) => entry.getData(new Uint8ArrayWriter(), options).catch(rethrowError),
    }));
}
