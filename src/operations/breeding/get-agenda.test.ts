import { createBreedingCollection } from '../../../test/breeding-builders';
import { setTaskCompletion } from '../milestones/set-task-completion';
import { getAgenda } from './get-agenda';

const TODAY = '2027-01-08';

function listMatingDates(entries) {
  return entries.map(({ record }) => record.matingDate);
}

test('orders the plans of this week by due date', async () => {
  const { services, tree, addPlan } = await createBreedingCollection();
  for (const matingDate of ['2026-12-14', '2027-01-03', '2026-12-07']) await addPlan({ matingDate });

  expect(listMatingDates((await getAgenda(services, tree.id, TODAY)).thisWeek)).toEqual(['2026-12-07', '2026-12-14']);
});

test('puts a plan without a date last', async () => {
  const { services, tree, addPlan } = await createBreedingCollection();
  for (const matingDate of [null, '2027-01-03', '2027-01-20']) await addPlan({ matingDate });

  expect(listMatingDates((await getAgenda(services, tree.id, TODAY)).later)).toEqual([
    '2027-01-20',
    '2027-01-03',
    null,
  ]);
});

test('moves a plan into this week for a pending milestone', async () => {
  const { services, tree, addPlan, addMilestone } = await createBreedingCollection();
  await addMilestone('Pregnancy check', 'mating', 12);
  await addPlan({ matingDate: '2026-12-30' });

  expect((await getAgenda(services, tree.id, TODAY)).thisWeek).toMatchObject([
    { tasks: [{ label: 'Pregnancy check', date: '2027-01-11' }] },
  ]);
});

test('keeps an overdue birth above an older missed milestone', async () => {
  const { services, tree, addPlan, addMilestone } = await createBreedingCollection();
  await addMilestone('Pregnancy check', 'mating', 12);
  for (const matingDate of ['2026-12-20', '2026-12-07']) await addPlan({ matingDate });

  expect(listMatingDates((await getAgenda(services, tree.id, TODAY)).thisWeek)).toEqual(['2026-12-07', '2026-12-20']);
});

test.each([
  [TODAY, 1],
  ['2027-01-09', 0],
])('on %s a milestone completed today gives %i entries', async (date, expectedCount) => {
  const { services, tree, addPlan, addMilestone } = await createBreedingCollection();
  const milestone = await addMilestone('Pregnancy check', 'mating', 12);
  const plan = await addPlan({ matingDate: '2026-12-30' });

  await setTaskCompletion(services, { milestoneId: milestone.id, ownerId: plan.id }, true);

  expect((await getAgenda(services, tree.id, date)).thisWeek).toHaveLength(expectedCount);
});

test('lists only the litter whose milestone is near', async () => {
  const { services, tree, addLitter, addMilestone } = await createBreedingCollection();
  await addMilestone('Weaning', 'birth', 42);
  for (const birthDate of ['2026-06-01', '2026-12-01', TODAY]) await addLitter({ birthDate });

  expect((await getAgenda(services, tree.id, TODAY)).thisWeek).toMatchObject([
    { kind: 'litter', tasks: [{ date: '2027-01-12' }] },
  ]);
});
