import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS } from './migrate-database';

test('the bundled statements equal the SQL files', () => {
  const migrationFiles = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });

  expect(MIGRATIONS).toEqual(migrationFiles.map(({ sql }) => sql));
});
