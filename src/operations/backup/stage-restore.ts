import { selectRecordCounts } from '../../database/backup-queries';
import { DATA_ROOT } from '../../database/data-directory';
import { selectSettings } from '../../database/settings-queries';
import type { BackupSummary, RecordCounts } from '../../domain/backup/backup';
import { createStepMonitor, type ProgressMonitor, reportProgress } from '../../domain/progress';
import type { Manifest } from '../../formats/backup/manifest';
import { readBackupArchive } from '../../formats/backup/read-archive';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { getLocalBackup } from './local-backups';
import { prepareStagedDatabase } from './prepare-staged-database';
import { countMissingPhotos } from './source-files';
import { assertSpaceAvailable, createStagingPath, discardEntry } from './staging';

/** The share of the time that extracting takes. Checking the database takes the rest. */
const EXTRACTION_FRACTION = 0.95;

/** A local backup, or the document picker's copy of a file, which staging deletes. */
export type RestoreSource = { readonly backupId: string } | { readonly pickedPath: StoragePath };

export type CurrentData =
  { readonly status: 'readable'; readonly recordCounts: RecordCounts } | { readonly status: 'empty' | 'unreadable' };

/** A validated data directory. The caller passes it to either `restoreBackup` or `discardStagedRestore`. */
export interface StagedRestore {
  readonly directory: StoragePath;
  readonly summary: Omit<BackupSummary, 'kind'>;
  /** What the restore would replace. */
  readonly currentData: CurrentData;
}

async function describeCurrentData({ database }: Services): Promise<CurrentData> {
  try {
    const { hasCompletedOnboarding } = await database.runQuery(selectSettings);
    const recordCounts = await database.runQuery(selectRecordCounts);
    const isEmpty = !hasCompletedOnboarding && recordCounts.trees === 0;
    return isEmpty ? { status: 'empty' } : { status: 'readable', recordCounts };
  } catch {
    return { status: 'unreadable' };
  }
}

async function extractArchive(
  services: Services,
  monitor: ProgressMonitor,
  source: RestoreSource,
  directory: StoragePath,
): Promise<Manifest> {
  const { fileStore } = services;
  const archivePath =
    'pickedPath' in source ? source.pickedPath : (await getLocalBackup(services, source.backupId)).archivePath;
  return readBackupArchive(services, archivePath, async (archive) => {
    await assertSpaceAvailable(fileStore, archive.extractedByteCount);
    await archive.verifyEntries(monitor, (entryName, bytes) =>
      fileStore.writeBytes(`${directory}/${entryName}`, bytes),
    );
    return archive.manifest;
  });
}

/** Resolves with null if the picker is cancelled. */
export async function pickBackupFile({ documentPicker }: Services): Promise<RestoreSource | null> {
  const pickedDocument = await documentPicker.pickDocument();
  return pickedDocument && { pickedPath: pickedDocument.path };
}

/** Extracts, validates and migrates a backup beside the active data, which it does not change. */
export async function stageRestore(
  services: Services,
  monitor: ProgressMonitor,
  source: RestoreSource,
): Promise<StagedRestore> {
  const { fileStore } = services;
  const directory = createStagingPath(services, DATA_ROOT);
  try {
    const extractionMonitor = createStepMonitor(monitor, 0, EXTRACTION_FRACTION);
    const { createdAt, recordCounts } = await extractArchive(services, extractionMonitor, source, directory);
    const imageFileNames = await prepareStagedDatabase(services, directory, recordCounts);
    const missingPhotoCount = await countMissingPhotos(fileStore, directory, imageFileNames);
    const currentData = await describeCurrentData(services);
    await reportProgress(monitor, 1);
    return { directory, summary: { createdAt, recordCounts, missingPhotoCount }, currentData };
  } catch (error) {
    await discardEntry(fileStore, directory);
    throw error;
  } finally {
    if ('pickedPath' in source) await discardEntry(fileStore, source.pickedPath);
  }
}

export function discardStagedRestore({ fileStore }: Services, { directory }: StagedRestore): Promise<void> {
  return discardEntry(fileStore, directory);
}
