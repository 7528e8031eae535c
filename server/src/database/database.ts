import { join } from 'node:path';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
const MIGRATION_LOCK_ID = 1;

/** The connection pool or one of its transactions. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Applies the pending migrations. An advisory lock serializes instances that start at the same time. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // `true` closes the connection, which releases the lock.
    client.release(true);
  }
}

export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}
