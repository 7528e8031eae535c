import { createBreedingCollection, createUnnamedOffspring } from '../../../test/breeding-builders';
import { getLitterDetail } from '../litters/get-litter-detail';
import { getBreedingHistory } from './get-breeding-history';
import { getNextDueDate } from './get-next-due-date';

test('totals cover the litters beyond the row limit', async () => {
  const { services, sire, addLitter } = await createBreedingCollection();
  await addLitter({ bornCount: 5, aliveCount: 4 });
  await addLitter({ birthDate: '2026-06-01', bornCount: 2, aliveCount: 2 });

  expect((await getBreedingHistory(services, sire.id, 1)).totals).toEqual({
    litterCount: 2,
    bornCount: 7,
    aliveCount: 6,
  });
});

test('finds the litter that an animal was born in', async () => {
  const { services, addLitter } = await createBreedingCollection();
  const litter = await addLitter({ offspring: createUnnamedOffspring(1) });
  const [kit] = (await getLitterDetail(services, litter.id)).animals;

  expect((await getBreedingHistory(services, kit.id, 10)).birthLitter.id).toBe(litter.id);
});

test('a sire has no due date', async () => {
  const { services, sire, addPlan } = await createBreedingCollection();
  await addPlan();

  expect(await getNextDueDate(services, sire.id)).toBeNull();
});
