import {
  findActiveDirectoryNumber,
  getDataDirectoryPath,
  listSupersededDirectories,
  openDataDirectory,
} from '../../database/data-directory';
import { type ProgressMonitor, reportProgress } from '../../domain/progress';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { applyCloudBackupSetting, recordLastBackup } from './backup-state';
import { preserveCurrentData } from './preserve-current-data';
import { discardStagedRestore, type StagedRestore } from './stage-restore';

/** The rename is the commit point: from then on, a launch opens the restored data. */
async function activateDirectory(services: Services, stagingDirectory: StoragePath): Promise<void> {
  const { database, fileStore } = services;
  const dataDirectory = getDataDirectoryPath((await findActiveDirectoryNumber(fileStore)) + 1);
  await database.replaceConnection(async () => {
    await fileStore.moveEntry(stagingDirectory, dataDirectory);
    try {
      return await openDataDirectory(services, dataDirectory);
    } catch (error) {
      // The previous connection stays active, so the next launch must open its directory too.
      await fileStore.moveEntry(dataDirectory, stagingDirectory);
      throw error;
    }
  });
}

async function deleteSupersededDirectories({ fileStore }: Services): Promise<void> {
  for (const directory of await listSupersededDirectories(fileStore)) await fileStore.deleteEntry(directory);
}

/** Replaces all data with `stagedRestore`. If it rejects, the data is unchanged and `stagedRestore` is discarded. */
export async function restoreBackup(
  services: Services,
  monitor: ProgressMonitor,
  stagedRestore: StagedRestore,
): Promise<StagedRestore['summary']> {
  try {
    if (stagedRestore.currentData.status !== 'empty') await preserveCurrentData(services, monitor);
    await reportProgress(monitor, 1);
    await activateDirectory(services, stagedRestore.directory);
  } catch (error) {
    await discardStagedRestore(services, stagedRestore);
    throw error;
  }
  // The restore has succeeded whatever happens to these. The next launch repeats the last two.
  await Promise.allSettled([
    recordLastBackup(services, stagedRestore.summary),
    applyCloudBackupSetting(services),
    deleteSupersededDirectories(services),
  ]);
  return stagedRestore.summary;
}
