import { createBreedingCollection, createUnnamedOffspring } from '../../../test/breeding-builders';
import { getPlanDetail } from '../breeding/get-plan-detail';
import { addOffspring } from './add-offspring';
import { getLitterDetail } from './get-litter-detail';

async function listLitterAnimals(services, litter) {
  return (await getLitterDetail(services, litter.id)).animals;
}

test('fills in the inherited fields of the offspring', async () => {
  const { services, dam, sire, addLitter } = await createBreedingCollection();

  const litter = await addLitter({ offspring: [{ name: ' Sorrel ', sex: 'female' }] });

  expect(await listLitterAnimals(services, litter)).toMatchObject([
    {
      name: 'Sorrel',
      sex: 'female',
      damId: dam.id,
      sireId: sire.id,
      speciesKey: 'rabbit',
      breed: 'Holland Lop',
      birthDate: '2027-01-08',
      isExternal: false,
    },
  ]);
});

test('names the unnamed offspring of a second litter with the letter B', async () => {
  const { services, addLitter } = await createBreedingCollection();
  await addLitter({ birthDate: '2026-06-01' });

  const litter = await addLitter({ offspring: createUnnamedOffspring(2) });

  expect(await listLitterAnimals(services, litter)).toMatchObject([{ name: 'Clover B1' }, { name: 'Clover B2' }]);
});

test.each([0, 50])('accepts a litter of %i', async (count) => {
  const { services, addLitter } = await createBreedingCollection();

  const litter = await addLitter({ bornCount: count, aliveCount: count, offspring: createUnnamedOffspring(count) });

  expect(await listLitterAnimals(services, litter)).toHaveLength(count);
});

test.each([
  ['bornCount', 'outOfRange', { bornCount: 51 }],
  ['bornCount', 'outOfRange', { bornCount: null }],
  ['aliveCount', 'outOfRange', { aliveCount: -1 }],
  ['aliveCount', 'aliveExceedsBorn', { aliveCount: 6 }],
  ['birthDate', 'dateInFuture', { birthDate: '2027-01-09' }],
  ['birthDate', 'birthBeforeMating', { birthDate: '2026-12-13' }],
  ['damId', 'damRequired', { damId: null }],
  ['bornCount', 'animalsExceedBorn', { offspring: createUnnamedOffspring(6) }],
  ['offspring.0.name', 'tooLong', { offspring: [{ name: 'x'.repeat(81), sex: 'male' }] }],
])('reports %s as %s', async (field, code, fields) => {
  const { addPlan, addLitter } = await createBreedingCollection();
  const plan = await addPlan();

  await expect(addLitter({ planId: plan.id, ...fields })).rejects.toMatchObject({
    issues: [{ field, failure: { code } }],
  });
});

test('refuses a second litter for one plan', async () => {
  const { addPlan, addLitter } = await createBreedingCollection();
  const plan = await addPlan();
  await addLitter({ planId: plan.id });

  await expect(addLitter({ planId: plan.id })).rejects.toMatchObject({ failure: { code: 'planHasLitter' } });
});

test('gives the plan the sire of its litter', async () => {
  const { services, sire, addPlan, addLitter } = await createBreedingCollection();
  const plan = await addPlan({ sireId: null });

  await addLitter({ planId: plan.id });

  expect((await getPlanDetail(services, plan.id)).sireId).toBe(sire.id);
});

test('writes nothing when the third offspring cannot be stored', async () => {
  const { services, addPlan, addLitter } = await createBreedingCollection();
  const plan = await addPlan();
  await services.database.runQuery((session) =>
    session.run(`CREATE TRIGGER fail_insert BEFORE INSERT ON animals WHEN NEW.name = 'Clover A3'
      BEGIN SELECT RAISE(ABORT, 'Simulated write failure'); END`),
  );

  await expect(addLitter({ planId: plan.id, offspring: createUnnamedOffspring(4) })).rejects.toThrow();

  const [[animalCount, litterCount, status]] = await services.database.runQuery((session) =>
    session.values('SELECT (SELECT count(*) FROM animals), (SELECT count(*) FROM litters), status FROM breeding_plans'),
  );
  expect({ animalCount, litterCount, status }).toEqual({ animalCount: 2, litterCount: 0, status: 'mated' });
});

describe('the free tier', () => {
  test.each([
    [2, 2],
    [4, 0],
  ])('with %i other animals saves the litter with %i of 4 offspring', async (animalCount, expectedCount) => {
    const { services, addLitter } = await createBreedingCollection({ isPremium: false, animalCount });

    const litter = await addLitter({ offspring: createUnnamedOffspring(4) });

    expect(await listLitterAnimals(services, litter)).toHaveLength(expectedCount);
  });

  test('refuses to add the rest at the limit', async () => {
    const { services, addLitter } = await createBreedingCollection({ isPremium: false, animalCount: 4 });
    const litter = await addLitter();

    await expect(addOffspring(services, litter.id, createUnnamedOffspring(1))).rejects.toMatchObject({
      failure: { limitKind: 'animals' },
    });
  });
});

test('addOffspring continues the numbering', async () => {
  const { services, addLitter } = await createBreedingCollection();
  const litter = await addLitter({ offspring: createUnnamedOffspring(1) });

  await addOffspring(services, litter.id, createUnnamedOffspring(1));

  expect(await listLitterAnimals(services, litter)).toMatchObject([{ name: 'Clover A1' }, { name: 'Clover A2' }]);
});
