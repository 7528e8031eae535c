import type { UseQueryResult } from '@tanstack/react-query';

import { type BackupState, getBackupState } from '../operations/backup/backup-state';
import { listLocalBackups, type LocalBackup } from '../operations/backup/local-backups';
import { useOperationQuery } from './use-operation-query';

export function useBackupState(): UseQueryResult<BackupState> {
  return useOperationQuery(['backupState'], getBackupState);
}

export function useLocalBackups(): UseQueryResult<LocalBackup[]> {
  return useOperationQuery(['localBackups'], listLocalBackups);
}
