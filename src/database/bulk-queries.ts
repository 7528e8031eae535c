// drizzle builds and maps every value through several layers, which is too slow for thousands of rows without a JIT.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseSession } from '../services/database';

/** Inserts `rows` from one JSON parameter. `onConflict` applies to a row whose primary key exists. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: DatabaseSession,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'abort' | 'ignore' | 'update' = 'abort',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const columnNames = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
  const columnValues = sql.raw(columns.map(([key]) => `value ->> '${key}'`).join());
  const assignments = columns.flatMap(([, { name, primary }]) => (primary ? [] : `"${name}" = excluded."${name}"`));
  const conflictClauses = {
    abort: '',
    ignore: 'ON CONFLICT DO NOTHING',
    update: `ON CONFLICT DO UPDATE SET ${assignments.join()}`,
  };
  // `jsonb` parses each row once rather than once for each column.
  // Without a WHERE clause, SQLite would parse ON as the start of a join condition.
  await transaction.run(sql`
    WITH parsed_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))
    INSERT INTO ${table} (${columnNames}) SELECT ${columnValues} FROM parsed_rows
    WHERE true ${sql.raw(conflictClauses[onConflict])}`);
}

export async function selectRows<Table extends SQLiteTable>(
  session: DatabaseSession,
  table: Table,
  condition: SQL,
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table)).map(([key, column]) => ({ key, column }));
  const valueRows: unknown[][] = await session.select().from<SQLiteTable>(table).where(condition).values();
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ key, column }, index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}
