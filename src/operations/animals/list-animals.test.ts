import { createTestCollection } from '../../../test/builders';
import { listAnimals } from './list-animals';

test('returns each animal once across pages, in natural order', async () => {
  const { services, tree } = await createTestCollection({ animalCount: 45 });

  const firstPage = await listAnimals(services, { treeId: tree.id });
  const secondPage = await listAnimals(services, { treeId: tree.id }, { offset: firstPage.length, limit: 40 });

  expect([...firstPage, ...secondPage].map(({ name }) => name)).toEqual(
    Array.from({ length: 45 }, (_, index) => `Kit ${index + 1}`),
  );
});

test.each([
  ['ZOE', ['Zoë’s Weiße Rose']],
  ["zoe's weisse", ['Zoë’s Weiße Rose']],
  ['rose zoë', ['Zoë’s Weiße Rose']],
  ['ЁЛКА', ['Ёлка']],
  ['%', ['100% Lop']],
  ['_', []],
])('searching for %s finds %j', async (searchText, expectedNames) => {
  const { services, tree, addAnimal } = await createTestCollection();
  for (const name of ['Zoë’s Weiße Rose', 'Ёлка', '100% Lop']) await addAnimal(name);

  const animals = await listAnimals(services, { treeId: tree.id, searchText });

  expect(animals.map(({ name }) => name)).toEqual(expectedNames);
});
