import type { ProgressMonitor } from '../../domain/progress';
import { readBackupArchive } from '../../formats/backup/read-archive';
import type { StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

/** Reads the whole archive and compares every entry with its hash in the manifest. */
export function verifyBackup(services: Services, monitor: ProgressMonitor, archivePath: StoragePath): Promise<void> {
  return readBackupArchive(services, archivePath, (archive) => archive.verifyEntries(monitor));
}
