import { createBreedingCollection } from '../../../test/breeding-builders';
import { findSpeciesId } from '../../../test/builders';
import { createTree } from '../trees/create-tree';
import { changePlanStatus, recordMating } from './change-plan-status';
import { repeatPlan, savePlan } from './save-plan';

function toIssue(field, code) {
  return { issues: [{ field, failure: { code } }] };
}

describe('a new plan', () => {
  test.each([
    [null, 'planned'],
    ['2027-01-09', 'planned'],
    ['2027-01-08', 'mated'],
  ])('with the mating date %s is %s', async (matingDate, expectedStatus) => {
    const { addPlan } = await createBreedingCollection();

    expect((await addPlan({ matingDate })).status).toBe(expectedStatus);
  });

  test('needs no sire', async () => {
    const { addPlan } = await createBreedingCollection();

    expect((await addPlan({ sireId: null })).sireId).toBeNull();
  });

  test.each([
    [{ damId: null }, 'damId', 'damRequired'],
    [{ gestationDays: null }, 'gestationDays', 'required'],
    [{ gestationDays: 0 }, 'gestationDays', 'outOfRange'],
    [{ gestationDays: 401 }, 'gestationDays', 'outOfRange'],
    [{ matingDate: '2026-12' }, 'matingDate', 'incompleteDate'],
    [{ matingDate: '2025-01-01' }, 'damId', 'bornAfterPairing'],
  ])('is refused with %j', async (fields, field, code) => {
    const { addPlan } = await createBreedingCollection();

    await expect(addPlan(fields)).rejects.toMatchObject(toIssue(field, code));
  });

  test('is refused with a female sire', async () => {
    const { addPlan, addAnimal } = await createBreedingCollection();
    const doe = await addAnimal('Hazel', { sex: 'female' });

    await expect(addPlan({ sireId: doe.id })).rejects.toMatchObject(toIssue('sireId', 'pairedAsSire'));
  });

  test('is refused with one animal as both parents', async () => {
    const { addPlan, dam } = await createBreedingCollection();

    await expect(addPlan({ sireId: dam.id })).rejects.toMatchObject(toIssue('sireId', 'sameSireAndDam'));
  });

  test('is refused with a sire of another species', async () => {
    const { services, addPlan, addAnimal } = await createBreedingCollection();
    const dog = await addAnimal('Duke', { speciesId: await findSpeciesId(services, 'dog') });

    await expect(addPlan({ sireId: dog.id })).rejects.toMatchObject(toIssue('sireId', 'mateSpeciesDiffers'));
  });

  test('is refused with a sire of another tree', async () => {
    const { services, tree, addPlan, addAnimal } = await createBreedingCollection();
    const otherTree = await createTree(services, { name: 'Rex', defaultSpeciesId: tree.defaultSpeciesId });
    const buck = await addAnimal('Ash', { treeId: otherTree.id });

    await expect(addPlan({ sireId: buck.id })).rejects.toMatchObject(toIssue('sireId', 'pairedInOtherTree'));
  });

  test('is refused if the dam died before the mating', async () => {
    const { addPlan, addAnimal } = await createBreedingCollection();
    const doe = await addAnimal('Hazel', { deathDate: '2026-11' });

    await expect(addPlan({ damId: doe.id })).rejects.toMatchObject(toIssue('matingDate', 'damDiedBeforeMating'));
  });

  test('accepts a sire that died before the mating', async () => {
    const { addPlan, addAnimal } = await createBreedingCollection();
    const buck = await addAnimal('Oakley', { deathDate: '2020' });

    expect((await addPlan({ sireId: buck.id })).status).toBe('mated');
  });

  test('takes the gestation days of the first plan of its species', async () => {
    const { addPlan } = await createBreedingCollection();
    await addPlan({ gestationDays: 31 });
    await addPlan({ gestationDays: 33 });

    expect((await addPlan({ gestationDays: null })).gestationDays).toBe(31);
  });

  test('takes the default of the species of the dam, not of the tree', async () => {
    const { services, addPlan, addAnimal } = await createBreedingCollection();
    const dog = await addAnimal('Aria', { speciesId: await findSpeciesId(services, 'dog') });
    await addPlan({ gestationDays: 31 });
    await addPlan({ damId: dog.id, sireId: null, gestationDays: 63 });

    expect((await addPlan({ damId: dog.id, sireId: null, gestationDays: null })).gestationDays).toBe(63);
  });
});

describe('an edited plan', () => {
  test('becomes mated when it receives a past mating date', async () => {
    const { services, addPlan } = await createBreedingCollection();
    const plan = await addPlan({ matingDate: null });

    expect((await savePlan(services, plan.id, { ...plan, matingDate: '2027-01-07' })).status).toBe('mated');
  });

  test('stays planned when its intended date has merely passed', async () => {
    const { services, addPlan } = await createBreedingCollection();
    const plan = await addPlan({ matingDate: '2027-01-09' });
    services.clock.setCurrentTime(new Date(2027, 0, 20));

    expect((await savePlan(services, plan.id, { ...plan, gestationDays: 32 })).status).toBe('planned');
  });

  test.each([
    [null, 'required'],
    ['2027-01-09', 'dateInFuture'],
  ])('that is mated cannot have the mating date %s', async (matingDate, code) => {
    const { services, addPlan } = await createBreedingCollection();
    const plan = await addPlan();

    await expect(savePlan(services, plan.id, { ...plan, matingDate })).rejects.toMatchObject(
      toIssue('matingDate', code),
    );
  });

  test('ignores a status among its fields', async () => {
    const { services, addPlan } = await createBreedingCollection();
    const plan = await addPlan();

    expect((await savePlan(services, plan.id, { ...plan, status: 'delivered', litterId: 'unknown' })).status).toBe(
      'mated',
    );
  });

  test.each([
    [{ matingDate: '2027-01-06' }, 'matingDate', 'matingAfterBirth'],
    [{ sireId: null }, 'sireId', 'parentsFollowLitter'],
  ])('cannot contradict its litter with %j', async (changes, field, code) => {
    const { services, addPlan, addLitter } = await createBreedingCollection();
    const plan = await addPlan();
    await addLitter({ planId: plan.id, birthDate: '2027-01-05' });

    await expect(savePlan(services, plan.id, { ...plan, ...changes })).rejects.toMatchObject(toIssue(field, code));
  });
});

test('recordMating refuses a future date', async () => {
  const { services, addPlan } = await createBreedingCollection();
  const plan = await addPlan({ matingDate: null });

  await expect(recordMating(services, plan.id, '2027-01-09')).rejects.toMatchObject(
    toIssue('matingDate', 'dateInFuture'),
  );
});

test('repeatPlan creates a planned plan for the same pair', async () => {
  const { services, addPlan, dam, sire } = await createBreedingCollection();
  const plan = await addPlan({ gestationDays: 33 });
  await changePlanStatus(services, plan.id, 'failed');

  expect(await repeatPlan(services, plan.id)).toMatchObject({
    status: 'planned',
    damId: dam.id,
    sireId: sire.id,
    matingDate: null,
    gestationDays: 33,
  });
});

describe('the free tier', () => {
  test('refuses a second active plan', async () => {
    const { addPlan } = await createBreedingCollection({ isPremium: false });
    await addPlan();

    await expect(addPlan()).rejects.toMatchObject({ failure: { code: 'limitReached', limitKind: 'activePlans' } });
  });

  test('does not count a finished plan', async () => {
    const { services, addPlan } = await createBreedingCollection({ isPremium: false });
    await changePlanStatus(services, (await addPlan()).id, 'cancelled');

    expect((await addPlan()).status).toBe('mated');
  });
});
