import fc from 'fast-check';

import { createTestCollection, findSpeciesId } from '../../../test/builders';
import { litters } from '../../database/schema';
import { ValidationError } from '../../domain/failures/failure';
import { createTree } from '../trees/create-tree';
import { linkParent } from './link-parent';
import { listAnimals } from './list-animals';
import { saveAnimal } from './save-animal';

let services, tree, addAnimal;

beforeEach(async () => {
  ({ services, tree, addAnimal } = await createTestCollection());
});

function editAnimal(animal, changes) {
  return saveAnimal(services, animal.id, { ...animal, ...changes });
}

function createExpectedError(field, code) {
  return { issues: [{ field, failure: { code } }] };
}

describe('editing the offspring', () => {
  test.each([
    ['sireId', 'female', 'femaleSire'],
    ['damId', 'male', 'maleDam'],
  ])('rejects a %s of a %s', async (field, sex, code) => {
    const parent = await addAnimal('Parent', { sex });

    await expect(addAnimal('Kit', { [field]: parent.id })).rejects.toMatchObject(createExpectedError(field, code));
  });

  test('rejects one animal as both parents', async () => {
    const { id } = await addAnimal('Parent');

    await expect(addAnimal('Kit', { sireId: id, damId: id })).rejects.toMatchObject(
      createExpectedError('damId', 'sameSireAndDam'),
    );
  });

  test('rejects a parent of another species', async () => {
    const dog = await addAnimal('Rex', { speciesId: await findSpeciesId(services, 'dog') });

    await expect(addAnimal('Kit', { sireId: dog.id })).rejects.toMatchObject(
      createExpectedError('sireId', 'parentSpeciesDiffers'),
    );
  });

  test('rejects a parent from another tree', async () => {
    const otherTree = await createTree(services, { name: 'Rex', defaultSpeciesId: tree.defaultSpeciesId });
    const sire = await addAnimal('Oakley', { treeId: otherTree.id });

    await expect(addAnimal('Kit', { sireId: sire.id })).rejects.toMatchObject(
      createExpectedError('sireId', 'parentTreeDiffers'),
    );
  });

  test('rejects the animal as its own parent', async () => {
    const animal = await addAnimal('Oakley');

    await expect(editAnimal(animal, { sireId: animal.id })).rejects.toMatchObject(
      createExpectedError('sireId', 'ownParent'),
    );
  });

  test('rejects a birth on the birth date of a parent', async () => {
    const dam = await addAnimal('Hazel', { birthDate: '2024-04-27' });

    await expect(addAnimal('Kit', { damId: dam.id, birthDate: '2024-04-27' })).rejects.toMatchObject(
      createExpectedError('birthDate', 'bornBeforeParent'),
    );
  });

  test('accepts a birth in the birth year of a parent', async () => {
    const dam = await addAnimal('Hazel', { birthDate: '2024' });

    expect((await addAnimal('Kit', { damId: dam.id, birthDate: '2024' })).damId).toBe(dam.id);
  });
});

describe('editing the parent', () => {
  async function addLitterParents() {
    const sire = await addAnimal('Barley', { sex: 'male' });
    const dam = await addAnimal('Hazel', { sex: 'female' });
    const litter = { id: 'litter', treeId: tree.id, birthDate: '2025-03-14', bornCount: 1, aliveCount: 1 };
    await services.database.runTransaction((transaction) =>
      transaction.insert(litters).values({ ...litter, sireId: sire.id, damId: dam.id }),
    );
    return { sire, dam };
  }

  test.each([
    ['sex', 'female', 'femaleSire'],
    ['birthDate', '2026', 'bornAfterOffspring'],
  ])('checks %s against the offspring', async (field, value, code) => {
    const sire = await addAnimal('Barley', { sex: 'male' });
    await addAnimal('Clover', { sireId: sire.id, birthDate: '2025-03-14' });

    await expect(editAnimal(sire, { [field]: value })).rejects.toMatchObject(createExpectedError(field, code));
  });

  test.each([
    ['sex', 'male', 'pairedAsDam'],
    ['birthDate', '2026', 'bornAfterPairing'],
  ])('checks %s against its litters', async (field, value, code) => {
    const { dam } = await addLitterParents();

    await expect(editAnimal(dam, { [field]: value })).rejects.toMatchObject(createExpectedError(field, code));
  });

  test('checks the species against its mates', async () => {
    const { sire } = await addLitterParents();
    const speciesId = await findSpeciesId(services, 'dog');

    await expect(editAnimal(sire, { speciesId })).rejects.toMatchObject(
      createExpectedError('speciesId', 'mateSpeciesDiffers'),
    );
  });
});

describe('cycles', () => {
  test('finds a cycle through 40 generations of full-sibling matings', async () => {
    const founder = await addAnimal('Founder', { sex: 'male' });
    let parents = { sireId: founder.id, damId: null };
    for (let generation = 1; generation <= 40; generation += 1) {
      const sire = await addAnimal(`Buck ${generation}`, { sex: 'male', ...parents });
      const dam = await addAnimal(`Doe ${generation}`, { sex: 'female', ...parents });
      parents = { sireId: sire.id, damId: dam.id };
    }

    await expect(editAnimal(founder, { sireId: parents.sireId })).rejects.toMatchObject(
      createExpectedError('sireId', 'parentageCycle'),
    );
  });

  /** Removes animals without remaining parents until none is left. Only a cycle stops that. */
  function findAnimalsBehindCycles(animals) {
    const remainingIds = new Set(animals.map(({ id }) => id));
    const animalsWithParents = animals.filter(
      ({ sireId, damId }) => remainingIds.has(sireId) || remainingIds.has(damId),
    );
    return animalsWithParents.length === animals.length ? animals : findAnimalsBehindCycles(animalsWithParents);
  }

  test('no sequence of edits stores a cycle', async () => {
    const editArbitrary = fc.tuple(fc.nat(5), fc.constantFrom('sire', 'dam'), fc.nat(5));
    const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 10, maxLength: 25 }), async (edits) => {
      const { id: treeId } = await createTree(services, { name: 'Random', defaultSpeciesId: tree.defaultSpeciesId });
      const animals = await Promise.all([...'ABCDEF'].map((name) => addAnimal(name, { treeId })));
      for (const [childIndex, role, parentIndex] of edits) {
        await linkParent(services, animals[childIndex].id, role, animals[parentIndex].id).catch((error) =>
          expect(error).toBeInstanceOf(ValidationError),
        );
        expect(findAnimalsBehindCycles(await listAnimals(services, { treeId }))).toEqual([]);
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
