import type { RandomAccessReader, SequentialWriter } from '../../services/file-store';
import { loadZipLibrary, ZIP_RUNTIME_OPTIONS } from '../zip-library';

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

/** Entries are stored uncompressed: JPEG files do not shrink, and deflating in JavaScript is slow. */
export async function createZipWriter(file: SequentialWriter, modifiedTime: Date): Promise<ZipFileWriter> {
  const { Uint8ArrayReader, Writer, ZipWriter } = await loadZipLibrary();
  class FileWriter extends Writer<void> {
    override writeUint8Array(bytes: Uint8Array): Promise<void> {
      return file.appendBytes(bytes);
    }
  }
  const zipWriter = new ZipWriter(new FileWriter(), {
    ...ZIP_RUNTIME_OPTIONS,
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
 * Returns null, without parsing the directory, if the archive declares more than `maxEntryCount` entries.
 */
export async function listZipEntries(file: RandomAccessReader, maxEntryCount: number): Promise<ZipEntry[] | null> {
  const { Reader, Uint8ArrayWriter, ZipReader } = await loadZipLibrary();
  let hasReadFailed = false;

  class FileReader extends Reader<RandomAccessReader> {
    override size = file.byteCount;
    override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
      // A damaged header can declare any range.
      const availableLength = Math.min(length, file.byteCount - offset);
      if (offset < 0 || availableLength <= 0) return new Uint8Array();
      try {
        return await file.readBytes(offset, availableLength);
      } catch (error) {
        hasReadFailed = true;
        throw error;
      }
    }
  }

  /** zip.js has no error class, so every error that does not come from `file` is taken as a format error. */
  function rethrowError(cause: unknown): never {
    if (hasReadFailed) throw cause;
    throw new ZipFormatError(`Invalid zip archive: ${String(cause)}`, { cause });
  }

  let declaredEntryCount = 0;
  const zipReader = new ZipReader(new FileReader(file), { ...ZIP_RUNTIME_OPTIONS, strictness: 'strict' });
  const directoryEntries = zipReader.getEntriesGenerator({
    onprogress: (_entryNumber, entryCount) => {
      declaredEntryCount = entryCount;
    },
  });
  const entries: ZipEntry[] = [];
  try {
    for await (const entry of directoryEntries) {
      if (declaredEntryCount > maxEntryCount) return null;
      if (entry.directory) continue;
      entries.push({
        name: entry.filename,
        byteCount: entry.uncompressedSize,
        readBytes: (options) => entry.getData(new Uint8ArrayWriter(), options).catch(rethrowError),
      });
    }
  } catch (error) {
    rethrowError(error);
  }
  return entries;
}
