import { createTestCollection } from '../../../test/builders';
import { createBlankParentFields } from '../../domain/animals/animal-input';
import { listAnimals } from '../animals/list-animals';
import { createParent, linkSuggestedParent } from './add-parent';
import { getPedigree } from './get-pedigree';

async function createCollectionWithClover(options) {
  const collection = await createTestCollection(options);
  const clover = await collection.addAnimal('Clover', { sex: 'female', birthDate: '2025-03-14' });

  function createSire(fields) {
    return createParent(collection.services, clover.id, 'sire', {
      ...createBlankParentFields(clover, 'sire'),
      ...fields,
    });
  }

  return { ...collection, clover, createSire };
}

describe('createParent', () => {
  test('links the new animal to its child', async () => {
    const { services, clover, createSire } = await createCollectionWithClover();

    await createSire({ name: 'Barley' });

    expect((await getPedigree(services, clover.id, 3)).animalsByPosition.get(2).name).toBe('Barley');
  });

  test('reports a late birth date as an issue of the parent', async () => {
    const { createSire } = await createCollectionWithClover();

    await expect(createSire({ name: 'Barley', birthDate: '2025-06' })).rejects.toMatchObject({
      issues: [{ field: 'birthDate', failure: { code: 'bornAfterOffspring', childName: 'Clover' } }],
    });
  });

  test('stores no animal when the link is rejected', async () => {
    const { services, tree, createSire } = await createCollectionWithClover();

    await expect(createSire({ name: 'Barley', birthDate: '2025-06' })).rejects.toThrow('bornAfterOffspring');

    expect((await listAnimals(services, { treeId: tree.id })).map(({ name }) => name)).toEqual(['Clover']);
  });

  test('enforces the free limit', async () => {
    const { createSire } = await createCollectionWithClover({ isPremium: false, animalCount: 5 });

    await expect(createSire({ name: 'Barley' })).rejects.toMatchObject({ failure: { code: 'limitReached' } });
  });
});

describe('linkSuggestedParent', () => {
  test('is allowed at the free limit', async () => {
    const { services, clover, addAnimal } = await createCollectionWithClover({ isPremium: false, animalCount: 4 });
    const hazel = await addAnimal('Hazel');

    await linkSuggestedParent(services, clover.id, 'dam', hazel.id);

    expect((await getPedigree(services, clover.id, 3)).animalsByPosition.get(3).name).toBe('Hazel');
  });

  test('reports a cycle as an issue of the name', async () => {
    const { services, clover, addAnimal } = await createCollectionWithClover();
    const sorrel = await addAnimal('Sorrel', { damId: clover.id });

    await expect(linkSuggestedParent(services, clover.id, 'dam', sorrel.id)).rejects.toMatchObject({
      issues: [{ field: 'name', failure: { code: 'parentageCycle' } }],
    });
  });
});
