import { gt, sql } from 'drizzle-orm';

import type { RecordCounts } from '../domain/backup/backup';
import type { Timestamp } from '../domain/dates/iso-date';
import type { DatabaseSession } from '../services/database';
import * as schema from './schema';
import { selectSettings } from './settings-queries';

const CHANGE_TIME_COLUMNS = [
  schema.journalNotes.createdAt,
  schema.breedingPlans.createdAt,
  schema.sales.statusChangedAt,
  schema.animals.updatedAt,
];

/** Counts the rows of the tables that the database has, whatever its schema version. */
export async function selectRecordCounts(session: DatabaseSession): Promise<RecordCounts> {
  const tableRows = await session.values<[string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
  );
  const recordCounts: Record<string, number> = {};
  for (const [tableName] of tableRows)
    recordCounts[tableName] = await session.$count(sql`${sql.identifier(tableName)}`);
  return recordCounts;
}

/** Returns the file names of all photos and of the breeder's logo. */
export async function selectImageFileNames(session: DatabaseSession): Promise<string[]> {
  const { photos, settings } = schema;
  const rows = await session.values<[string]>(sql`
    SELECT ${photos.fileName} FROM ${photos}
    UNION SELECT ${settings.logoFileName} FROM ${settings} WHERE ${settings.logoFileName} IS NOT NULL`);
  return rows.map(([fileName]) => fileName);
}

/** Considers only the tables that record when a row was written. */
export async function hasRowWrittenAfter(session: DatabaseSession, timestamp: Timestamp): Promise<boolean> {
  for (const column of CHANGE_TIME_COLUMNS) {
    const rows = await session.select({ column }).from(column.table).where(gt(column, timestamp)).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Rejects if the file is corrupt or a row refers to one that does not exist. */
export async function assertDatabaseIntegrity(session: DatabaseSession): Promise<void> {
  const [resultRow] = await session.values<[string]>(sql`PRAGMA integrity_check(1)`);
  if (resultRow?.[0] !== 'ok') throw new Error(`integrity_check failed: ${String(resultRow)}`);
  const violations = await session.values(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) throw new Error(`foreign_key_check found ${violations.length} violations.`);
}

/** Rejects unless the database has every table and column of the current schema, and its settings row. */
export async function assertCurrentSchema(session: DatabaseSession): Promise<void> {
  for (const table of Object.values(schema)) await session.select().from(table).limit(1);
  await selectSettings(session);
}
