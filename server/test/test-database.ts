import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Connects as `psql postgres` does: as the current user, through the Unix socket on Linux. */
function getLocalDatabaseUrl() {
  const socketParameter = existsSync(LINUX_SOCKET_DIRECTORY) ? `?host=${LINUX_SOCKET_DIRECTORY}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres${socketParameter}`;
}

export async function queryDatabase(connectionString, statement) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const adminUrl = process.env.DATABASE_URL ?? getLocalDatabaseUrl();
  const databaseName = `purchase_test_${randomBytes(8).toString('hex')}`;
  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${databaseName}`);
  } catch (error) {
    throw new Error(
      `The purchase tests cannot create a PostgreSQL database: ${error.message || error.code}. ` +
        'Start PostgreSQL, or set DATABASE_URL to a role with CREATEDB. See docs/purchase-server.md.',
    );
  }
  const url = new URL(adminUrl);
  url.pathname = databaseName;
  return { url: url.href, dropDatabase: () => queryDatabase(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`) };
}
