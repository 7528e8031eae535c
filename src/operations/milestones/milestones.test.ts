import { createBreedingCollection } from '../../../test/breeding-builders';
import { findSpeciesId } from '../../../test/builders';
import { getPlanDetail } from '../breeding/get-plan-detail';
import { getLitterDetail } from '../litters/get-litter-detail';
import { saveMilestone } from './milestones';
import { setTaskCompletion } from './set-task-completion';

test.each([
  ['', 12, 'required'],
  ['Weaning', null, 'outOfRange'],
  ['Weaning', 401, 'outOfRange'],
])('refuses the label "%s" with the day offset %s', async (label, dayOffset, code) => {
  const { addMilestone } = await createBreedingCollection();

  await expect(addMilestone(label, 'birth', dayOffset)).rejects.toMatchObject({ failure: { code } });
});

test('a plan omits the milestones of another species', async () => {
  const { services, addPlan } = await createBreedingCollection();
  await saveMilestone(services, null, {
    speciesId: await findSpeciesId(services, 'dog'),
    label: 'Scan',
    anchor: 'mating',
    dayOffset: 28,
  });
  const plan = await addPlan();

  expect((await getPlanDetail(services, plan.id)).matingTasks).toEqual([]);
});

test('a completion applies to one litter only', async () => {
  const { services, addLitter, addMilestone } = await createBreedingCollection();
  const milestone = await addMilestone('Weaning', 'birth', 42);
  const earlierLitter = await addLitter({ birthDate: '2026-06-01' });
  const litter = await addLitter();

  await setTaskCompletion(services, { milestoneId: milestone.id, ownerId: earlierLitter.id }, true);

  expect((await getLitterDetail(services, litter.id)).tasks).toMatchObject([
    { date: '2027-02-19', completedDate: null },
  ]);
});

test('a completion can be cleared', async () => {
  const { services, addPlan, addMilestone } = await createBreedingCollection();
  const task = { milestoneId: (await addMilestone('Nest box', 'mating', 28)).id, ownerId: (await addPlan()).id };
  await setTaskCompletion(services, task, true);

  await setTaskCompletion(services, task, false);

  expect((await getPlanDetail(services, task.ownerId)).matingTasks).toMatchObject([{ completedDate: null }]);
});
