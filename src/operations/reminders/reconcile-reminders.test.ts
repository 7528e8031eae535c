import { createBreedingCollection } from '../../../test/breeding-builders';
import { createLocalizer } from '../../i18n/localizer';
import { deleteAnimal } from '../animals/delete-animal';
import { changePlanStatus } from '../breeding/change-plan-status';
import { deletePlan } from '../breeding/delete-plan';
import { savePlan } from '../breeding/save-plan';
import { deleteMilestone } from '../milestones/milestones';
import { setTaskCompletion } from '../milestones/set-task-completion';
import { getSettings } from '../settings/get-settings';
import { deleteTree } from '../trees/delete-tree';
import { reconcileReminders } from './reconcile-reminders';
import { setPlanReminder } from './set-plan-reminder';

async function createPlanWithReminders() {
  const collection = await createBreedingCollection();
  const { services, addPlan, addMilestone } = collection;
  services.reminderScheduler.permission = 'granted';
  const nestBox = await addMilestone('Nest box', 'mating', 28);
  await addMilestone('Weaning', 'birth', 42);
  const plan = await addPlan({ hasReminder: true });
  const localizer = createLocalizer(await getSettings(services), services.appEnvironment.getDeviceLocale());

  async function reconcileDates() {
    await reconcileReminders(services, localizer);
    return services.reminderScheduler.scheduledReminders.map(({ date }) => date);
  }

  await reconcileDates();
  return { ...collection, plan, nestBox, reconcileDates };
}

test('schedules a reminder for each upcoming event', async () => {
  const { services, plan } = await createPlanWithReminders();
  const sharedFields = { title: 'Clover × Rowan', time: '08:00', route: `/plan/${plan.id}` };

  expect(services.reminderScheduler.scheduledReminders).toMatchObject([
    { ...sharedFields, date: '2027-01-11', body: 'Today: Nest box' },
    { ...sharedFields, date: '2027-01-14', body: 'The litter is due today.' },
  ]);
});

test.each([
  [
    'an edited mating date',
    ({ services, plan }) => savePlan(services, plan.id, { ...plan, matingDate: '2026-12-16' }),
    ['2027-01-13', '2027-01-16'],
  ],
  [
    'a completed milestone',
    ({ services, plan, nestBox }) => setTaskCompletion(services, { milestoneId: nestBox.id, ownerId: plan.id }, true),
    ['2027-01-14'],
  ],
  ['a deleted milestone', ({ services, nestBox }) => deleteMilestone(services, nestBox.id), ['2027-01-14']],
  ['a delivery', ({ plan, addLitter }) => addLitter({ planId: plan.id }), ['2027-02-19']],
  ['a cancellation', ({ services, plan }) => changePlanStatus(services, plan.id, 'cancelled'), []],
  ['a failure', ({ services, plan }) => changePlanStatus(services, plan.id, 'failed'), []],
  ['a disabled reminder', ({ services, plan }) => setPlanReminder(services, plan.id, false), []],
  ['a deleted plan', ({ services, plan }) => deletePlan(services, plan.id), []],
  ['a deleted dam', ({ services, dam }) => deleteAnimal(services, dam.id), []],
  ['a deleted tree', ({ services, tree }) => deleteTree(services, tree.id), []],
])('leaves no stale reminder after %s', async (_title, applyChange, expectedDates) => {
  const collection = await createPlanWithReminders();

  await applyChange(collection);

  expect(await collection.reconcileDates()).toEqual(expectedDates);
});

test('reminds of the intended date of a planned mating', async () => {
  const { addPlan, reconcileDates } = await createPlanWithReminders();

  await addPlan({ matingDate: '2027-03-01', hasReminder: true });

  expect(await reconcileDates()).toEqual(['2027-01-11', '2027-01-14', '2027-03-01']);
});

test('schedules only the nearest 60 reminders', async () => {
  const { addPlan, reconcileDates } = await createPlanWithReminders();

  for (let index = 0; index < 60; index += 1) await addPlan({ hasReminder: true });

  expect(await reconcileDates()).toEqual(Array(60).fill('2027-01-11'));
});

test('schedules nothing without the permission', async () => {
  const { services, reconcileDates } = await createPlanWithReminders();

  services.reminderScheduler.permission = 'denied';

  expect(await reconcileDates()).toEqual([]);
});
