import { createTestCollection } from '../../test/builders';
import { selectNamesakes } from './animal-name-queries';
import { createSession } from './create-database';
import { openDataDirectory } from './data-directory';

test('selectNamesakes uses the name index when the filter has a species', async () => {
  const { services } = await createTestCollection();
  const { connection } = await openDataDirectory(services, services.database.getDataDirectory());
  const executeStatement = jest.spyOn(connection, 'executeStatement');

  await selectNamesakes(createSession(connection), { treeId: 'tree', speciesId: 'rabbit' }, 'Clover', 1);

  const [[query, parameters]] = executeStatement.mock.calls;
  const planRows = await connection.executeStatement(`EXPLAIN QUERY PLAN ${query}`, parameters);
  expect(planRows.flat()).toContain('SEARCH animals USING INDEX animals_by_name (tree_id=? AND sort_key=?)');
});
