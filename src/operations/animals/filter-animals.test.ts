import { createTestCollection, findSpeciesId } from '../../../test/builders';
import { insertKits } from '../../../test/insert-kits';
import { insertCustomField, replaceCustomValues } from '../../database/custom-field-queries';
import { setSaleStatus } from '../sales/set-sale-status';
import { saveTag } from '../tags/save-tag';
import { createTree } from '../trees/create-tree';
import { getFilterOptions } from './get-filter-options';
import { countFilteredAnimals, listAnimalIds, listAnimals } from './list-animals';
import { tagAnimals } from './tag-animals';

async function createAnimals() {
  const { services, tree, addAnimal } = await createTestCollection();
  const hazel = await addAnimal('Hazel', { sex: 'female', birthDate: '2025-04-27', registrationNo: 'HL-1788' });
  await addAnimal('Oakley', { sex: 'male', birthDate: '2019', isDeceased: true, isExternal: true, color: 'Sable' });
  const acorn = await addAnimal('Acorn', { sex: 'male', birthDate: '2025-01-02', breed: 'Mini Rex [*]' });
  const pixel = await addAnimal('Pixel', { speciesId: await findSpeciesId(services, 'cat') });
  await setSaleStatus(services, [acorn.id], 'available');
  await setSaleStatus(services, [pixel.id], 'sold');
  await setSaleStatus(services, [hazel.id], 'not_for_sale');
  const otherTree = await createTree(services, {
    name: 'Dogs',
    defaultSpeciesId: await findSpeciesId(services, 'dog'),
  });
  await addAnimal('Duke', { treeId: otherTree.id, speciesId: otherTree.defaultSpeciesId });

  async function listNames(filter) {
    const animals = await listAnimals(services, { ...filter, treeId: tree.id });
    return animals.map(({ name }) => name);
  }

  return { services, tree, hazel, acorn, pixel, listNames };
}

test.each([
  [{ sexes: ['male'] }, ['Acorn', 'Oakley']],
  [{ sexes: ['female', 'unknown'] }, ['Hazel', 'Pixel']],
  [{ sexes: [], tagIds: [], saleStatuses: [] }, ['Acorn', 'Hazel', 'Oakley', 'Pixel']],
  [{ saleStatuses: ['available'] }, ['Acorn']],
  [{ saleStatuses: ['not_for_sale'] }, ['Hazel', 'Oakley']],
  [{ saleStatuses: ['not_for_sale', 'sold'] }, ['Hazel', 'Oakley', 'Pixel']],
  [{ saleStatuses: ['not_for_sale', 'available', 'reserved', 'sold'] }, ['Acorn', 'Hazel', 'Oakley', 'Pixel']],
  [{ isDeceased: true }, ['Oakley']],
  [{ isDeceased: false, sexes: ['male'] }, ['Acorn']],
  [{ isExternal: false }, ['Acorn', 'Hazel', 'Pixel']],
  [{ searchText: 'hl-17' }, ['Hazel']],
  [{ searchText: 'rex' }, ['Acorn']],
  [{ searchText: 'sable' }, ['Oakley']],
  [{ searchText: '[*]' }, ['Acorn']],
  [{ searchText: '?' }, []],
  [{ sortOrder: 'age' }, ['Hazel', 'Acorn', 'Oakley', 'Pixel']],
  [{ sortOrder: 'newest', isDeceased: false }, ['Pixel', 'Acorn', 'Hazel']],
])('%j lists %j', async (filter, expectedNames) => {
  const { listNames } = await createAnimals();

  expect(await listNames(filter)).toEqual(expectedNames);
});

test.each([
  [{ saleStatuses: ['not_for_sale'], sexes: ['male'] }, 1],
  [{ saleStatuses: ['not_for_sale', 'sold'] }, 3],
  [{ saleStatuses: ['not_for_sale', 'available', 'reserved', 'sold'] }, 4],
])('the count of %j is %d', async (filter, expectedCount) => {
  const { services, tree } = await createAnimals();

  expect(await countFilteredAnimals(services, { ...filter, treeId: tree.id })).toBe(expectedCount);
});

test('filters by species', async () => {
  const { pixel, listNames } = await createAnimals();

  expect(await listNames({ speciesId: pixel.speciesId })).toEqual(['Pixel']);
});

test('lists an animal once if it has any of the tags', async () => {
  const { services, hazel, acorn, listNames } = await createAnimals();
  const show = await saveTag(services, null, { name: 'Show', color: '#1F5740' });
  const pet = await saveTag(services, null, { name: 'Pet', color: '#AB3024' });
  await tagAnimals(services, [hazel.id], { [show.id]: true, [pet.id]: true });
  await tagAnimals(services, [acorn.id], { [pet.id]: true });

  expect(await listNames({ tagIds: [show.id, pet.id] })).toEqual(['Acorn', 'Hazel']);
});

test.each([
  ['text', '000985', ['Hazel']],
  ['text', 'hazel 985', ['Hazel']],
  ['number', '985', []],
])('with a %s custom field, searching for "%s" finds %j', async (type, searchText, expectedNames) => {
  const { services, hazel, listNames } = await createAnimals();
  const field = { id: 'chip', speciesId: hazel.speciesId, label: 'Chip', type, showOnCertificate: false, sortOrder: 0 };
  await services.database.runTransaction(async (transaction) => {
    await insertCustomField(transaction, field);
    await replaceCustomValues(transaction, hazel.id, { chip: '000985112' });
  });

  expect(await listNames({ searchText })).toEqual(expectedNames);
});

test('offers only the species of the tree', async () => {
  const { services, tree } = await createAnimals();

  const { treeSpecies } = await getFilterOptions(services, tree.id);

  expect(treeSpecies.map(({ builtInKey }) => builtInKey).sort()).toEqual(['cat', 'rabbit']);
});

describe('with more than 1,000 matches', () => {
  async function createLargeTree() {
    const collection = await createTestCollection();
    await insertKits(collection, 2004);
    return { services: collection.services, filter: { treeId: collection.tree.id, sexes: ['female'] } };
  }

  test.each([
    ['name', ['Kit 2002', 'Kit 2004']],
    ['age', ['Kit 2002', 'Kit 2004']],
    ['newest', ['Kit 4', 'Kit 2']],
  ])('the last page by %s is %j', async (sortOrder, expectedNames) => {
    const { services, filter } = await createLargeTree();

    const animals = await listAnimals(services, { ...filter, sortOrder }, { offset: 1000, limit: 40 });

    expect(animals.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('the count is exact', async () => {
    const { services, filter } = await createLargeTree();

    expect(await countFilteredAnimals(services, filter)).toBe(1002);
  });

  test('listAnimalIds returns every match', async () => {
    const { services, filter } = await createLargeTree();

    expect(await listAnimalIds(services, filter)).toHaveLength(1002);
  });
});
