import { FailureError, hasFailureCode } from '../../domain/failures/failure';
import type { ProgressMonitor } from '../../domain/progress';
import { readBackupArchive } from '../../formats/backup/read-archive';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

/** Reads a local backup in full and compares every entry with its hash in the manifest. */
export async function verifyBackup(
  services: Services,
  monitor: ProgressMonitor,
  archivePath: StoragePath,
): Promise<void> {
  try {
    await readBackupArchive(services, archivePath, (archive) => archive.verifyEntries(monitor));
  } catch (cause) {
    // The app wrote this file, so an unrecognizable one is damaged.
    const isUnrecognizable = hasFailureCode(cause, 'notABackup');
    throw isUnrecognizable ? new FailureError({ code: 'backupDamaged' }, { cause }) : cause;
  }
}
