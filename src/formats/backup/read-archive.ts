import { FailureError } from '../../domain/failures/failure';
import type { ProgressMonitor } from '../../domain/progress';
import type { RandomAccessReader, StoragePath } from '../../services/file-store';
import type { PlatformServices } from '../../services/services';
import { processEntries, sumByteCounts } from './entry-progress';
import {
  assertEntrySizeAllowed,
  DATABASE_ENTRY_NAME,
  IMAGE_ENTRY_NAME_PATTERN,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  MAX_ENTRY_COUNT,
  parseManifest,
} from './manifest';
import { listZipEntries, type ZipEntry, ZipFormatError } from './zip-file';

/** The length of a zip local file header, which the entry's name follows. */
const LOCAL_HEADER_BYTE_COUNT = 30;

export interface BackupArchive {
  readonly manifest: Manifest;
  readonly extractedByteCount: number;
  /** Reads the database and each image, and passes them to `onEntry` once their hash has matched. */
  readonly verifyEntries: (
    monitor: ProgressMonitor,
    onEntry?: (entryName: string, bytes: Uint8Array) => Promise<void>,
  ) => Promise<void>;
}

/** Recognizes a backup whose central directory is unusable, such as a truncated one. */
async function startsWithDatabaseEntry(file: RandomAccessReader): Promise<boolean> {
  const bytes = await file.readBytes(0, LOCAL_HEADER_BYTE_COUNT + DATABASE_ENTRY_NAME.length);
  return new TextDecoder().decode(bytes.slice(LOCAL_HEADER_BYTE_COUNT)) === DATABASE_ENTRY_NAME;
}

async function readManifest(entries: readonly ZipEntry[]): Promise<Manifest> {
  const entry = entries.find(({ name }) => name === MANIFEST_ENTRY_NAME);
  if (entry) {
    assertEntrySizeAllowed(entry);
    const manifest = parseManifest(new TextDecoder().decode(await entry.readBytes({ checkCrc32: true })));
    if (manifest) return manifest;
  }
  const hasDatabase = entries.some(({ name }) => name === DATABASE_ENTRY_NAME);
  throw new FailureError({ code: hasDatabase ? 'backupDamaged' : 'notABackup' });
}

/** Returns the expected digest by entry name, after checking that `entries` are exactly those that `manifest` lists. */
function matchEntries(entries: readonly ZipEntry[], { databaseSha256, fileSha256 }: Manifest): Map<string, string> {
  const digestsByName = new Map(Object.entries(fileSha256)).set(DATABASE_ENTRY_NAME, databaseSha256);
  const hasValidNames = Object.keys(fileSha256).every((name) => IMAGE_ENTRY_NAME_PATTERN.test(name));
  const hasListedEntries =
    entries.length === digestsByName.size && entries.every(({ name }) => digestsByName.has(name));
  if (!hasValidNames || !hasListedEntries) throw new FailureError({ code: 'backupDamaged' });
  return digestsByName;
}

async function parseArchive({ cryptography }: PlatformServices, file: RandomAccessReader): Promise<BackupArchive> {
  const allEntries = await listZipEntries(file, MAX_ENTRY_COUNT);
  if (!allEntries) throw new FailureError({ code: 'backupTooLarge' });
  const manifest = await readManifest(allEntries);
  const entries = allEntries.filter(({ name }) => name !== MANIFEST_ENTRY_NAME);
  const digestsByName = matchEntries(entries, manifest);
  entries.forEach(assertEntrySizeAllowed);
  return {
    manifest,
    extractedByteCount: sumByteCounts(entries),
    verifyEntries: (monitor, onEntry) =>
      processEntries(entries, monitor, async ({ name, readBytes }) => {
        const bytes = await readBytes();
        const digest = await cryptography.computeSha256(bytes);
        if (digest !== digestsByName.get(name)) throw new FailureError({ code: 'backupDamaged' });
        await onEntry?.(name, bytes);
      }),
  };
}

/** Validates the structure and the manifest of the archive, and keeps it open while `read` runs. */
export async function readBackupArchive<Result>(
  services: PlatformServices,
  archivePath: StoragePath,
  read: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> {
  const file = await services.fileStore.openReader(archivePath);
  try {
    return await read(await parseArchive(services, file));
  } catch (cause) {
    if (!(cause instanceof ZipFormatError)) throw cause;
    throw new FailureError({ code: (await startsWithDatabaseEntry(file)) ? 'backupDamaged' : 'notABackup' }, { cause });
  } finally {
    await file.close();
  }
}
