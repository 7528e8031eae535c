import { type } from 'arktype';

import { countDaysBetween, type IsoDate, type Timestamp, toIsoDate } from '../dates/iso-date';

export const BYTES_PER_MEGABYTE = 1_000_000;

const REMINDER_INTERVAL_DAYS = 30;

/** The row count of each table, by its SQL name. */
export type RecordCounts = Readonly<Record<string, number>>;

/** What the list of local backups shows without opening their archives. */
export const backupSummarySchema = type({
  /** A `rawFiles` archive holds the files of a data directory that could not be read. It cannot be restored. */
  kind: "'manual' | 'beforeRestore' | 'rawFiles'",
  createdAt: type('string.date.iso').narrow((text) => !Number.isNaN(Date.parse(text))),
  recordCounts: { '[string]': 'number.integer >= 0' },
  missingPhotoCount: 'number.integer >= 0',
});

export type BackupSummary = typeof backupSummarySchema.infer;
export type BackupKind = BackupSummary['kind'];

export function isWithinReminderInterval(timestamp: Timestamp | null, today: IsoDate): boolean {
  return timestamp !== null && countDaysBetween(toIsoDate(new Date(timestamp)), today) < REMINDER_INTERVAL_DAYS;
}

export function areRecordCountsEqual(first: RecordCounts, second: RecordCounts): boolean {
  return Object.keys({ ...first, ...second }).every((tableName) => first[tableName] === second[tableName]);
}
