import { assertDatabaseIntegrity, selectImageFileNames, selectRecordCounts } from '../../database/backup-queries';
import { findActiveDirectory, getDatabasePath } from '../../database/data-directory';
import { readDatabaseFile } from '../../database/read-database-file';
import type { RecordCounts } from '../../domain/backup/backup';
import { FailureError, requireRecord } from '../../domain/failures/failure';
import { createStepMonitor, type ProgressMonitor } from '../../domain/progress';
import { sumByteCounts } from '../../formats/backup/entry-progress';
import { writeBackupArchive } from '../../formats/backup/write-archive';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';
import { recordLastBackup } from './backup-state';
import { addLocalBackup, type LocalBackup } from './local-backups';
import { countMissingPhotos, describeSourceFile, listImageFiles } from './source-files';
import { assertSpaceAvailable } from './staging';
import { verifyBackup } from './verify-backup';

/** The share of the time that writing takes. Verifying takes the rest. */
const WRITE_FRACTION = 0.85;

interface SnapshotContents {
  readonly recordCounts: RecordCounts;
  readonly imageFileNames: readonly string[];
}

/** Reads the contents from the snapshot itself, so that a concurrent write cannot make them differ from it. */
async function takeSnapshot(
  { sqliteDriver }: Services,
  databasePath: StoragePath,
  snapshotPath: StoragePath,
): Promise<SnapshotContents> {
  try {
    await sqliteDriver.writeSnapshot(databasePath, snapshotPath);
    return await readDatabaseFile(sqliteDriver, snapshotPath, async (session) => {
      await assertDatabaseIntegrity(session);
      return { recordCounts: await selectRecordCounts(session), imageFileNames: await selectImageFileNames(session) };
    });
  } catch (cause) {
    throw cause instanceof FailureError ? cause : new FailureError({ code: 'recordsUnreadable' }, { cause });
  }
}

/** Archives the active data directory, whose database need not be open. */
export function archiveActiveData(
  services: Services,
  monitor: ProgressMonitor,
  kind: 'manual' | 'beforeRestore',
): Promise<LocalBackup> {
  const { fileStore } = services;
  return addLocalBackup(services, kind, async (archivePath, scratchDirectory) => {
    const createdAt = getTimestamp(services);
    const dataDirectory = await findActiveDirectory(fileStore);
    const snapshotPath = getDatabasePath(scratchDirectory);
    const { recordCounts, imageFileNames } = await takeSnapshot(services, getDatabasePath(dataDirectory), snapshotPath);
    const referencedNames = new Set(imageFileNames);
    const files = [
      await describeSourceFile(fileStore, scratchDirectory, snapshotPath),
      ...(await listImageFiles(fileStore, dataDirectory, (fileName) => referencedNames.has(fileName))),
    ];
    const missingPhotoCount = await countMissingPhotos(fileStore, dataDirectory, imageFileNames);
    const summary = { createdAt, recordCounts, missingPhotoCount };

    await assertSpaceAvailable(fileStore, sumByteCounts(files));
    await writeBackupArchive(services, createStepMonitor(monitor, 0, WRITE_FRACTION), archivePath, files, summary);
    await verifyBackup(services, createStepMonitor(monitor, WRITE_FRACTION, 1), archivePath);
    return summary;
  });
}

export async function createBackup(services: Services, monitor: ProgressMonitor): Promise<LocalBackup> {
  const backup = await archiveActiveData(services, monitor, 'manual');
  await recordLastBackup(services, requireRecord(backup.summary));
  return backup;
}
