import { createTestCollection } from '../../../test/builders';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { saveAnimal } from '../animals/save-animal';
import { deleteTag } from './delete-tag';
import { listTagUsage } from './list-tags';
import { saveTag } from './save-tag';
import { findOrWriteTag } from './write-tag';

const GREEN = '#3C8D66';

async function createTaggedAnimal() {
  const { services, addAnimal } = await createTestCollection();
  const tag = await saveTag(services, null, { name: 'Élevage', color: GREEN });
  const animal = await addAnimal('Clover', { tagIds: [tag.id] });
  return {
    services,
    tag,
    animal,
    findOrWrite: (name) =>
      services.database.runTransaction((transaction) => findOrWriteTag(services, transaction, name)),
    readTagNames: async () => (await getAnimalDetail(services, animal.id)).tags.map(({ name }) => name),
  };
}

test('rejects a name that differs from another only in the case of an accented letter', async () => {
  const { services } = await createTaggedAnimal();

  await expect(saveTag(services, null, { name: ' élevage', color: GREEN })).rejects.toMatchObject({
    issues: [{ field: 'name', failure: { code: 'duplicateTagName' } }],
  });
});

test('a tag can change the case of its own name', async () => {
  const { services, tag, readTagNames } = await createTaggedAnimal();

  await saveTag(services, tag.id, { name: 'ÉLEVAGE', color: GREEN });

  expect(await readTagNames()).toEqual(['ÉLEVAGE']);
});

test('rejects a colour that is not hexadecimal', async () => {
  const { services } = await createTaggedAnimal();

  await expect(saveTag(services, null, { name: 'Show', color: 'red' })).rejects.toMatchObject({
    issues: [{ field: 'color' }],
  });
});

test('counts the animals of each tag', async () => {
  const { services, findOrWrite } = await createTaggedAnimal();
  await findOrWrite('Unused');

  expect((await listTagUsage(services)).map(({ animalCount }) => animalCount)).toEqual([1, 0]);
});

test('findOrWriteTag reuses a tag ignoring case', async () => {
  const { tag, findOrWrite } = await createTaggedAnimal();

  expect(await findOrWrite('ÉLEVAGE')).toEqual(tag);
});

test('findOrWriteTag gives a new tag an unused colour', async () => {
  const { findOrWrite } = await createTaggedAnimal();

  expect((await findOrWrite('Show team')).color).toBe('#C9921B');
});

test('saving an animal without tagIds keeps its tags', async () => {
  const { services, animal, readTagNames } = await createTaggedAnimal();

  await saveAnimal(services, animal.id, animal);

  expect(await readTagNames()).toEqual(['Élevage']);
});

test('deleting a tag removes it from its animals', async () => {
  const { services, tag, readTagNames } = await createTaggedAnimal();

  await deleteTag(services, tag.id);

  expect(await readTagNames()).toEqual([]);
});
