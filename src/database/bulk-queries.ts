// drizzle builds and maps every value through several layers, which is too slow for thousands of rows without a JIT.
import { getTableColumns, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseSession } from '../services/database';

function joinColumnNames(columns: Record<string, SQLiteColumn>): SQL {
  const names = Object.values(columns).map(({ name }) => `"${name}"`);
  return sql.raw(names.join());
}

/** Inserts `rows` from one JSON parameter. `onConflict` applies to a row whose primary key exists. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: DatabaseSession,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'abort' | 'ignore' | 'update' = 'abort',
): Promise<void> {
  if (rows.length === 0) return;
  const columnsByKey = getTableColumns<SQLiteTable>(table);
  const columns = Object.entries(columnsByKey);
  const columnNames = joinColumnNames(columnsByKey);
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

/** Returns `columns` of the rows of `table` that meet `condition`. */
export async function selectRows<Columns extends Record<string, SQLiteColumn>>(
  session: DatabaseSession,
  table: SQLiteTable,
  columns: Columns,
  condition: SQL,
): Promise<InferColumnsDataTypes<Columns>[]> {
  const entries = Object.entries(columns).map(([key, column]) => ({ key, column }));
  const valueRows = await session.values(sql`SELECT ${joinColumnNames(columns)} FROM ${table} WHERE ${condition}`);
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    entries.forEach(({ key, column }, index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}
