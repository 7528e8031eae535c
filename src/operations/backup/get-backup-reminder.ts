import { hasRowWrittenAfter, selectRecordCounts } from '../../database/backup-queries';
import { countLimitedRecords } from '../../database/limit-queries';
import { areRecordCountsEqual, isWithinReminderInterval } from '../../domain/backup/backup';
import type { Timestamp } from '../../domain/dates/iso-date';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { getBackupState, type LastBackup } from './backup-state';

const MIN_ANIMAL_COUNT = 3;

export interface BackupReminder {
  readonly lastBackupAt: Timestamp | null;
  readonly isCloudEnabled: boolean;
}

async function hasChangedSince(session: DatabaseSession, { createdAt, recordCounts }: LastBackup): Promise<boolean> {
  const hasSameCounts = areRecordCountsEqual(await selectRecordCounts(session), recordCounts);
  return !hasSameCounts || hasRowWrittenAfter(session, createdAt);
}

/** Returns null unless the keeper should be reminded to make a backup. */
export async function getBackupReminder(services: Services): Promise<BackupReminder | null> {
  const { lastBackup, isCloudEnabled, reminderDismissedAt } = await getBackupState(services);
  const lastBackupAt = lastBackup?.createdAt ?? null;
  const today = getToday(services);
  if (isWithinReminderInterval(lastBackupAt, today) || isWithinReminderInterval(reminderDismissedAt, today))
    return null;

  const isDue = await services.database.runQuery(async (session) => {
    if ((await countLimitedRecords(session, 'animals')) < MIN_ANIMAL_COUNT) return false;
    return lastBackup ? hasChangedSince(session, lastBackup) : !isCloudEnabled;
  });
  return isDue ? { lastBackupAt, isCloudEnabled } : null;
}
