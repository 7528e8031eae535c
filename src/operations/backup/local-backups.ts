import { type } from 'arktype';
import { lightFormat } from 'date-fns/lightFormat';

import { type BackupKind, type BackupSummary, backupSummarySchema } from '../../domain/backup/backup';
import { requireRecord } from '../../domain/failures/failure';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { createStagingPath, discardEntry, isStagingName } from './staging';

/** Holds one directory for each backup, with its archive and its summary. */
export const BACKUP_ROOT: StoragePath = 'documents/backups';

const SUMMARY_FILE_NAME = 'summary.json';

const ARCHIVE_NAME_PREFIXES: Record<BackupKind, string> = {
  manual: 'pedigree-backup',
  beforeRestore: 'pedigree-backup-before-restore',
  rawFiles: 'pedigree-raw-files',
};

export interface LocalBackup {
  /** The name of the backup's directory. Ids sort chronologically. */
  readonly id: string;
  readonly fileName: string;
  readonly archivePath: StoragePath;
  readonly byteCount: number;
  /** Null if the summary file is damaged, which does not affect the archive. */
  readonly summary: BackupSummary | null;
}

export function isRestorable({ summary }: LocalBackup): boolean {
  return summary?.kind !== 'rawFiles';
}

async function readSummary(fileStore: FileStore, path: StoragePath): Promise<BackupSummary | null> {
  if (!(await fileStore.hasEntry(path))) return null;
  const value: unknown = type('string.json.parse')(new TextDecoder().decode(await fileStore.readBytes(path)));
  return backupSummarySchema.allows(value) ? value : null;
}

async function findLocalBackup(fileStore: FileStore, id: string): Promise<LocalBackup | null> {
  const directory: StoragePath = `${BACKUP_ROOT}/${id}`;
  const fileName = (await fileStore.listDirectory(directory)).find((name) => name.endsWith('.zip'));
  if (!fileName) return null;
  const archivePath: StoragePath = `${directory}/${fileName}`;
  return {
    id,
    fileName,
    archivePath,
    byteCount: await fileStore.getFileSize(archivePath),
    summary: await readSummary(fileStore, `${directory}/${SUMMARY_FILE_NAME}`),
  };
}

/** Returns the newest backup first. */
export async function listLocalBackups({ fileStore }: Services): Promise<LocalBackup[]> {
  const ids = (await fileStore.listDirectory(BACKUP_ROOT)).filter((name) => !isStagingName(name)).sort();
  const backups = await Promise.all(ids.reverse().map((id) => findLocalBackup(fileStore, id)));
  return backups.filter((backup) => backup !== null);
}

export async function getLocalBackup({ fileStore }: Services, backupId: string): Promise<LocalBackup> {
  return requireRecord(await findLocalBackup(fileStore, backupId));
}

/**
 * Adds the archive that `writeArchive` produces to the local backups, which never list a partial one.
 * `writeArchive` may keep temporary files in `scratchDirectory`.
 */
export async function addLocalBackup(
  services: Services,
  kind: BackupKind,
  writeArchive: (archivePath: StoragePath, scratchDirectory: StoragePath) => Promise<Omit<BackupSummary, 'kind'>>,
): Promise<LocalBackup> {
  const { clock, cryptography, fileStore } = services;
  const time = clock.getCurrentTime();
  const id = `${time.getTime()}-${cryptography.generateUuid()}`;
  const fileName = `${ARCHIVE_NAME_PREFIXES[kind]}-${lightFormat(time, 'yyyy-MM-dd-HHmm')}.zip`;
  const stagingDirectory = createStagingPath(services, BACKUP_ROOT);
  const scratchDirectory: StoragePath = `${stagingDirectory}/scratch`;
  try {
    const summary = { kind, ...(await writeArchive(`${stagingDirectory}/${fileName}`, scratchDirectory)) };
    const summaryBytes = new TextEncoder().encode(JSON.stringify(summary));
    await fileStore.deleteEntry(scratchDirectory);
    await fileStore.writeBytes(`${stagingDirectory}/${SUMMARY_FILE_NAME}`, summaryBytes);
    await fileStore.moveEntry(stagingDirectory, `${BACKUP_ROOT}/${id}`);
  } catch (error) {
    await discardEntry(fileStore, stagingDirectory);
    throw error;
  }
  return getLocalBackup(services, id);
}

export function shareLocalBackup({ shareSheet }: Services, { archivePath }: LocalBackup): Promise<void> {
  return shareSheet.shareFile(archivePath, 'zip');
}

export function deleteLocalBackup({ fileStore }: Services, { id }: LocalBackup): Promise<void> {
  return fileStore.deleteEntry(`${BACKUP_ROOT}/${id}`);
}
