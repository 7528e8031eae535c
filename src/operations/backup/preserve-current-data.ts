import { findActiveDirectory, getDatabasePath, getMigrationSnapshotPath } from '../../database/data-directory';
import { hasFailureCode } from '../../domain/failures/failure';
import type { ProgressMonitor } from '../../domain/progress';
import { sumByteCounts } from '../../formats/backup/entry-progress';
import { type SourceFile, writeRawArchive } from '../../formats/backup/write-archive';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';
import { archiveActiveData } from './create-backup';
import { addLocalBackup } from './local-backups';
import { describeSourceFile, listImageFiles } from './source-files';
import { assertSpaceAvailable } from './staging';

async function listRawFiles(fileStore: FileStore): Promise<SourceFile[]> {
  const dataDirectory = await findActiveDirectory(fileStore);
  const databasePath = getDatabasePath(dataDirectory);
  const databasePaths: StoragePath[] = [databasePath, `${databasePath}-wal`, getMigrationSnapshotPath(dataDirectory)];
  const files = await listImageFiles(fileStore, dataDirectory, () => true);
  for (const path of databasePaths) {
    if (await fileStore.hasEntry(path)) files.push(await describeSourceFile(fileStore, dataDirectory, path));
  }
  return files;
}

async function archiveRawFiles(services: Services, monitor: ProgressMonitor): Promise<void> {
  await addLocalBackup(services, 'rawFiles', async (archivePath) => {
    const files = await listRawFiles(services.fileStore);
    await assertSpaceAvailable(services.fileStore, sumByteCounts(files));
    await writeRawArchive(services, monitor, archivePath, files);
    return { createdAt: getTimestamp(services), recordCounts: {}, missingPhotoCount: 0 };
  });
}

/** Saves a "Before restore" backup, or the data directory's files as they are if its database is corrupt. */
export async function preserveCurrentData(services: Services, monitor: ProgressMonitor): Promise<void> {
  try {
    await archiveActiveData(services, monitor, 'beforeRestore');
  } catch (error) {
    if (!hasFailureCode(error, 'recordsUnreadable')) throw error;
    await archiveRawFiles(services, monitor);
  }
}
