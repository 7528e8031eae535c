import { createTestCollection } from '../../../test/builders';
import { animals } from '../../database/schema';
import { getSettings } from '../settings/get-settings';
import { createTree } from './create-tree';
import { deleteTree } from './delete-tree';

async function createTwoTrees() {
  const { services, tree, addAnimal } = await createTestCollection({ animalCount: 1 });
  const activeTree = await createTree(services, { name: 'Rex', defaultSpeciesId: tree.defaultSpeciesId });
  const dam = await addAnimal('Hazel', { treeId: activeTree.id });
  await addAnimal('Clover', { treeId: activeTree.id, damId: dam.id });
  return { services, otherTree: tree, activeTree };
}

test('deletes only the animals of that tree', async () => {
  const { services, activeTree } = await createTwoTrees();

  await deleteTree(services, activeTree.id);

  expect(await services.database.runQuery((session) => session.select().from(animals))).toMatchObject([
    { name: 'Kit 1' },
  ]);
});

test('activates a remaining tree', async () => {
  const { services, otherTree, activeTree } = await createTwoTrees();

  await deleteTree(services, activeTree.id);

  expect((await getSettings(services)).activeTreeId).toBe(otherTree.id);
});
