import { createTestCollection } from '../../../test/builders';
import { suggestParents } from './suggest-parents';

async function suggestSireNames(typedName, candidates) {
  const { services, addAnimal } = await createTestCollection();
  const clover = await addAnimal('Clover');
  for (const { name, ...fields } of candidates) await addAnimal(name, fields);
  return (await suggestParents(services, clover, 'sire', typedName)).map(({ name }) => name);
}

test('matches the start of any word of a name', async () => {
  expect(await suggestSireNames('oak', [{ name: 'Cloak' }, { name: 'Old Oakley' }])).toEqual(['Old Oakley']);
});

test('ignores accents', async () => {
  expect(await suggestSireNames('eclair', [{ name: 'Éclair' }])).toEqual(['Éclair']);
});

test('keeps an exact match when more animals match than are suggested', async () => {
  const candidates = ['A Ash', 'Abe Ash', 'Al Ash', 'Amos Ash', 'Ash'].map((name) => ({ name }));

  expect(await suggestSireNames('Ash', candidates)).toEqual(['Ash', 'A Ash', 'Abe Ash', 'Al Ash']);
});

test('does not match the breed', async () => {
  expect(await suggestSireNames('Hol', [{ name: 'Barley', breed: 'Holland Lop' }])).toEqual([]);
});

test('omits a female as sire', async () => {
  expect(await suggestSireNames('Hazel', [{ name: 'Hazel', sex: 'female' }])).toEqual([]);
});

test('omits the child', async () => {
  expect(await suggestSireNames('Clover', [])).toEqual([]);
});

test('suggests nothing for a blank name', async () => {
  expect(await suggestSireNames(' ', [{ name: 'Barley' }])).toEqual([]);
});
