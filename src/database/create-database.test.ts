import { createTestCollection } from '../../test/builders';
import { selectTree, updateTree } from './tree-queries';

test('a concurrent query never reads a write that is rolled back', async () => {
  const { services, tree } = await createTestCollection();

  const [write, read] = await Promise.allSettled([
    services.database.runTransaction(async (transaction) => {
      await updateTree(transaction, tree.id, { name: 'Uncommitted' });
      throw new Error('Injected failure');
    }),
    services.database.runQuery((session) => selectTree(session, tree.id)),
  ]);

  expect([write.status, read.value.name]).toEqual(['rejected', 'Holland Lops']);
});
