import { DATA_ROOT, listSupersededDirectories } from '../../database/data-directory';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { applyCloudBackupSetting } from '../backup/backup-state';
import { BACKUP_ROOT } from '../backup/local-backups';
import { discardEntry, isStagingName } from '../backup/staging';

interface MaintenanceOptions {
  /** While the active data directory cannot be opened, the superseded ones are kept. */
  readonly isDatabaseOpen: boolean;
  /** Deleting blocks the JavaScript thread, so it waits until the first screen has loaded. */
  readonly deletionDelayMs: number;
}

async function listPaths(
  fileStore: FileStore,
  directory: StoragePath,
  isIncluded: (entryName: string) => boolean = () => true,
): Promise<StoragePath[]> {
  const entryNames = await fileStore.listDirectory(directory);
  return entryNames.filter(isIncluded).map((entryName): StoragePath => `${directory}/${entryName}`);
}

/** The paths are listed before the delay, so that none belongs to an operation of this launch. */
async function deleteStaleFiles(
  fileStore: FileStore,
  { isDatabaseOpen, deletionDelayMs }: MaintenanceOptions,
): Promise<void> {
  const stalePathLists = await Promise.all([
    listPaths(fileStore, 'cache/exports'),
    listPaths(fileStore, 'cache/picked'),
    listPaths(fileStore, BACKUP_ROOT, isStagingName),
    listPaths(fileStore, DATA_ROOT, isStagingName),
    isDatabaseOpen ? listSupersededDirectories(fileStore) : Promise.resolve([]),
  ]);
  const stalePaths = stalePathLists.flat();
  if (stalePaths.length === 0) return;
  await new Promise((resolve) => setTimeout(resolve, deletionDelayMs));
  for (const path of stalePaths) await discardEntry(fileStore, path);
}

/** Applies the cloud backup setting and deletes the temporary files of earlier launches. No screen waits for it. */
export async function runLaunchMaintenance(services: Services, options: MaintenanceOptions): Promise<void> {
  await Promise.all([deleteStaleFiles(services.fileStore, options), applyCloudBackupSetting(services)]);
}
