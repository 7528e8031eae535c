import { findSpeciesId } from '../../../test/builders';
import { createLineBredFamily } from '../../../test/line-bred-family';
import { getMateFilter } from '../../domain/genetics/mate-ranking';
import { setSaleStatus } from '../sales/set-sale-status';
import { rankMates } from './rank-mates';

async function listNamesByGroup(services, animal, criteria = {}) {
  const sections = await rankMates(services, animal.id, { ...getMateFilter(animal), ...criteria });
  return sections.map(({ key, rows }) => [key, ...rows.map((mate) => mate.animal.name)]);
}

test('ranks by the COI of the litter', async () => {
  const { services, clover } = await createLineBredFamily();

  const [ownAnimals] = await rankMates(services, clover.id, getMateFilter(clover));

  expect(ownAnimals.rows).toMatchObject([
    { animal: { name: 'Rowan' }, coefficient: 0 },
    { animal: { name: 'Barley' }, coefficient: 0.3125 },
  ]);
});

test('lists an unrelated candidate without parents apart', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await listNamesByGroup(services, clover)).toContainEqual(['unknown', 'Pippin']);
});

test('ranks a related candidate without parents', async () => {
  const { services, rowan } = await createLineBredFamily();

  expect(await listNamesByGroup(services, rowan)).toEqual([['own', 'Clover', 'Hazel', 'Saffron']]);
});

test('lists the animals of other keepers after more closely related own animals', async () => {
  const { services, addAnimal, clover, saffron } = await createLineBredFamily();
  await addAnimal('Jasper', { sex: 'male', isExternal: true, damId: saffron.id });

  expect(await listNamesByGroup(services, clover)).toEqual([
    ['own', 'Rowan', 'Barley'],
    ['external', 'Jasper'],
    ['unknown', 'Pippin'],
  ]);
});

test('lists a sold animal with those of other keepers', async () => {
  const { services, clover, rowan } = await createLineBredFamily();
  await setSaleStatus(services, [rowan.id], 'sold');

  expect(await listNamesByGroup(services, clover)).toContainEqual(['external', 'Rowan']);
});

test.each([
  ['that is dead', { sex: 'male', isDeceased: true }],
  ['of the same sex', { sex: 'female' }],
  ['of unknown sex', { sex: 'unknown' }],
])('excludes an animal %s', async (_description, fields) => {
  const { services, addAnimal, clover } = await createLineBredFamily();
  await addAnimal('Sorrel', fields);

  expect((await listNamesByGroup(services, clover)).flat()).not.toContain('Sorrel');
});

test('excludes an animal of another species', async () => {
  const { services, addAnimal, clover } = await createLineBredFamily();
  await addAnimal('Rex', { sex: 'male', speciesId: await findSpeciesId(services, 'dog') });

  expect((await listNamesByGroup(services, clover)).flat()).not.toContain('Rex');
});

test('applies the search text', async () => {
  const { services, clover } = await createLineBredFamily();

  expect(await listNamesByGroup(services, clover, { searchText: 'bar' })).toEqual([['own', 'Barley']]);
});

test('ranks every candidate before it applies the row limit', async () => {
  const { services, clover } = await createLineBredFamily();

  const [ownAnimals] = await rankMates(services, clover.id, getMateFilter(clover), { own: 1 });

  expect(ownAnimals).toMatchObject({ rows: [{ animal: { name: 'Rowan' } }], totalCount: 2 });
});

test.each([
  ['2017-01-09', [['unknown', 'Jasper']]],
  ['2017', [['unknown', 'Jasper']]],
  ['2017-01-08', []],
  [null, []],
])('minBirthDate 2017-01-09 lists a candidate born %s as %j', async (birthDate, expectedNames) => {
  const { services, addAnimal, clover } = await createLineBredFamily();
  await addAnimal('Jasper', { sex: 'male', birthDate });

  const names = await listNamesByGroup(services, clover, { searchText: 'Jasper', minBirthDate: '2017-01-09' });

  expect(names).toEqual(expectedNames);
});
