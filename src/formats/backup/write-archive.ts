import type { ProgressMonitor } from '../../domain/progress';
import type { StoragePath } from '../../services/file-store';
import type { PlatformServices } from '../../services/services';
import { processEntries } from './entry-progress';
import { DATABASE_ENTRY_NAME, FORMAT_NAME, FORMAT_VERSION, type Manifest, MANIFEST_ENTRY_NAME } from './manifest';
import { createZipWriter, type ZipFileWriter } from './zip-file';

export interface SourceFile {
  readonly entryName: string;
  readonly path: StoragePath;
  readonly byteCount: number;
}

async function writeZipFile(
  { fileStore, clock }: PlatformServices,
  archivePath: StoragePath,
  addEntries: (zipWriter: ZipFileWriter) => Promise<void>,
): Promise<void> {
  const file = await fileStore.openWriter(archivePath);
  try {
    const zipWriter = await createZipWriter(file, clock.getCurrentTime());
    await addEntries(zipWriter);
    await zipWriter.finishArchive();
  } finally {
    await file.close();
  }
}

/** Writes `files`, of which the first must be the database, followed by their manifest. */
export function writeBackupArchive(
  services: PlatformServices,
  monitor: ProgressMonitor,
  archivePath: StoragePath,
  files: readonly SourceFile[],
  { createdAt, recordCounts }: Pick<Manifest, 'createdAt' | 'recordCounts'>,
): Promise<void> {
  const { appEnvironment, cryptography, fileStore } = services;
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    appVersion: appEnvironment.appVersion,
    recordCounts,
    databaseSha256: '',
    fileSha256: {},
  };
  return writeZipFile(services, archivePath, async ({ addEntry }) => {
    await processEntries(files, monitor, async ({ entryName, path }) => {
      const bytes = await fileStore.readBytes(path);
      const digest = await cryptography.computeSha256(bytes);
      if (entryName === DATABASE_ENTRY_NAME) manifest.databaseSha256 = digest;
      else manifest.fileSha256[entryName] = digest;
      await addEntry(entryName, bytes);
    });
    await addEntry(MANIFEST_ENTRY_NAME, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  });
}

/** Writes `files` with no manifest. */
export function writeRawArchive(
  services: PlatformServices,
  monitor: ProgressMonitor,
  archivePath: StoragePath,
  files: readonly SourceFile[],
): Promise<void> {
  return writeZipFile(services, archivePath, ({ addEntry }) =>
    processEntries(files, monitor, async ({ entryName, path }) =>
      addEntry(entryName, await services.fileStore.readBytes(path)),
    ),
  );
}
