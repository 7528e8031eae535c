import { type } from 'arktype';

export const BYTES_PER_MEGABYTE = 1_000_000;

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

export function areRecordCountsEqual(first: RecordCounts, second: RecordCounts): boolean {
  return Object.keys({ ...first, ...second }).every((tableName) => first[tableName] === second[tableName]);
}
