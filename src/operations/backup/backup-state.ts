import { type } from 'arktype';

import { type BackupSummary, backupSummarySchema } from '../../domain/backup/backup';
import type { Timestamp } from '../../domain/dates/iso-date';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';

const STATE_KEYS = {
  lastBackup: 'backup.last',
  isCloudEnabled: 'backup.cloud-enabled',
  reminderDismissedAt: 'backup.reminder-dismissed-at',
};

const lastBackupSchema = type('string.json.parse').to(backupSummarySchema.pick('createdAt', 'recordCounts'));

export type LastBackup = Pick<BackupSummary, 'createdAt' | 'recordCounts'>;

/** Belongs to this phone, so no backup contains it. */
export interface BackupState {
  /** It outlives the local archive, which the keeper may delete after saving a copy elsewhere. */
  readonly lastBackup: LastBackup | null;
  readonly isCloudEnabled: boolean;
  readonly reminderDismissedAt: Timestamp | null;
}

export async function getBackupState({ deviceStateStore }: Services): Promise<BackupState> {
  const storedLastBackup = await deviceStateStore.getItem(STATE_KEYS.lastBackup);
  return {
    lastBackup: storedLastBackup === null ? null : lastBackupSchema.assert(storedLastBackup),
    isCloudEnabled: (await deviceStateStore.getItem(STATE_KEYS.isCloudEnabled)) === 'true',
    reminderDismissedAt: await deviceStateStore.getItem(STATE_KEYS.reminderDismissedAt),
  };
}

/** Runs on the first launch, because iOS keeps the state of an uninstalled app. */
export async function resetBackupState({ deviceStateStore }: Services): Promise<void> {
  for (const key of Object.values(STATE_KEYS)) await deviceStateStore.removeItem(key);
}

/** Records the backup that holds the current data: the one just created or restored. */
export function recordLastBackup(services: Services, { createdAt, recordCounts }: LastBackup): Promise<void> {
  return services.deviceStateStore.setItem(STATE_KEYS.lastBackup, JSON.stringify({ createdAt, recordCounts }));
}

export function dismissBackupReminder(services: Services): Promise<void> {
  return services.deviceStateStore.setItem(STATE_KEYS.reminderDismissedAt, getTimestamp(services));
}

/** Stores the setting only after the system has accepted it. */
export async function setCloudBackupEnabled(services: Services, isEnabled: boolean): Promise<void> {
  await services.cloudBackup.setIncluded(isEnabled);
  await services.deviceStateStore.setItem(STATE_KEYS.isCloudEnabled, String(isEnabled));
}

/** Runs at launch and after a restore, because file operations can reset the exclusion flag on iOS. */
export async function applyCloudBackupSetting(services: Services): Promise<void> {
  const { isCloudEnabled } = await getBackupState(services);
  await services.cloudBackup.setIncluded(isCloudEnabled);
}
