import { createTestCollection } from '../../../test/builders';
import { saveTag } from '../tags/save-tag';
import { listAnimals } from './list-animals';
import { listSelectionTags, tagAnimals } from './tag-animals';

/** Of three animals, the first and the last have the tag "Show". */
async function createTaggedAnimals() {
  const { services, tree } = await createTestCollection({ animalCount: 3 });
  const show = await saveTag(services, null, { name: 'Show', color: '#1F5740' });
  const pet = await saveTag(services, null, { name: 'Pet', color: '#AB3024' });
  const ids = (await listAnimals(services, { treeId: tree.id })).map(({ id }) => id);
  await tagAnimals(services, [ids[0], ids[2]], { [show.id]: true });

  async function listTagNames() {
    const animals = await listAnimals(services, { treeId: tree.id });
    return animals.map(({ tags }) => tags.map(({ name }) => name));
  }

  return { services, selectedIds: ids.slice(0, 2), show, pet, listTagNames };
}

test('adding a tag keeps the other tags', async () => {
  const { services, selectedIds, pet, listTagNames } = await createTaggedAnimals();

  await tagAnimals(services, selectedIds, { [pet.id]: true });

  expect(await listTagNames()).toEqual([['Pet', 'Show'], ['Pet'], ['Show']]);
});

test('adds a tag that a selected animal already has', async () => {
  const { services, selectedIds, show, listTagNames } = await createTaggedAnimals();

  await tagAnimals(services, selectedIds, { [show.id]: true });

  expect(await listTagNames()).toEqual([['Show'], ['Show'], ['Show']]);
});

test('removes a tag from the selected animals only', async () => {
  const { services, selectedIds, show, listTagNames } = await createTaggedAnimals();

  await tagAnimals(services, selectedIds, { [show.id]: false });

  expect(await listTagNames()).toEqual([[], [], ['Show']]);
});

test('a failed removal rolls back the additions', async () => {
  const { services, selectedIds, show, pet, listTagNames } = await createTaggedAnimals();
  await services.database.runQuery((session) =>
    session.run("CREATE TRIGGER fail BEFORE DELETE ON animal_tags BEGIN SELECT RAISE(ABORT, 'disk error'); END"),
  );

  await expect(tagAnimals(services, selectedIds, { [pet.id]: true, [show.id]: false })).rejects.toThrow();

  expect(await listTagNames()).toEqual([['Show'], [], ['Show']]);
});

test('counts each tag within the selection', async () => {
  const { services, selectedIds } = await createTaggedAnimals();

  expect(await listSelectionTags(services, selectedIds)).toMatchObject([
    { name: 'Pet', taggedCount: 0 },
    { name: 'Show', taggedCount: 1 },
  ]);
});
