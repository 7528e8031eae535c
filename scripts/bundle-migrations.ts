/** Writes drizzle-kit's SQL files as one JSON module, which Metro, Jest and Node all import without a loader. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const statementsByMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) => sql);
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, `${JSON.stringify(statementsByMigration, null, 2)}\n`);
