import { act, screen, waitFor } from 'expo-router/testing-library';

import { createBreedingCollection } from '../../../test/breeding-builders';
import { findSpeciesId } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function renderPlan({ isPremium, ...planFields } = {}) {
  const { services, addPlan, addMilestone } = await createBreedingCollection({ isPremium });
  await addMilestone('Nest box', 'mating', 28);
  const plan = await addPlan(planFields);
  return { services, ...(await renderApp(services, `/plan/${plan.id}`)) };
}

describe('the countdown', () => {
  test('advances after midnight', async () => {
    const { services } = await renderPlan();
    await screen.findByRole('progressbar', { name: '6 days to go' });

    services.clock.setCurrentTime(new Date(2027, 0, 9, 0, 0, 1));
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByRole('progressbar', { name: '5 days to go' })).toBeOnTheScreen();
  });

  test('is overdue on return from the background after the due date', async () => {
    const { services } = await renderPlan();

    services.clock.setCurrentTime(new Date(2027, 0, 16, 9));
    await act(async () => services.appEnvironment.emitForeground());

    expect(await screen.findByRole('progressbar', { name: '2 days overdue' })).toBeOnTheScreen();
  });

  test('starts when the mating is recorded', async () => {
    const { user } = await renderPlan({ matingDate: null });

    await user.press(await screen.findByRole('button', { name: 'Record mating' }));
    await user.press(await screen.findByRole('button', { name: 'Yesterday' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('progressbar', { name: '30 days to go' })).toBeOnTheScreen();
  });

  test('appears in the heading of the dam', async () => {
    const { services, dam, addPlan } = await createBreedingCollection();
    await addPlan();

    await renderApp(services, `/animal/${dam.id}`);

    expect(await screen.findByText('Due in 6 days')).toBeOnTheScreen();
  });
});

test('ticks off a milestone', async () => {
  const { user } = await renderPlan();

  await user.press(await screen.findByRole('checkbox', { name: /^Nest box/ }));

  expect(await screen.findByRole('checkbox', { name: /^Nest box/, checked: true })).toBeOnTheScreen();
});

test('repeats a failed plan with one press', async () => {
  const { user, pressDialogButton } = await renderPlan();
  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Mark as failed' }));
  await pressDialogButton('Mark as failed');

  await user.press(await screen.findByRole('button', { name: 'Plan this pair again' }));

  expect(await screen.findByRole('button', { name: 'Record mating' })).toBeOnTheScreen();
});

test('schedules the reminders once the permission is granted', async () => {
  const { services, user } = await renderPlan();

  await user.press(await screen.findByRole('switch', { name: 'Reminders' }));

  await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toHaveLength(2));
});

test('offers the system settings once the permission is denied', async () => {
  const { services, user } = await renderPlan();
  services.reminderScheduler.promptResponse = 'denied';

  await user.press(await screen.findByRole('switch', { name: 'Reminders' }));
  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.appEnvironment.systemSettingsOpenCount).toBe(1);
});

test('offers a dam of any species in the tree', async () => {
  const { services, addAnimal } = await createBreedingCollection();
  await addAnimal('Aria', { sex: 'female', speciesId: await findSpeciesId(services, 'dog') });
  const { user } = await renderApp(services, '/plan-edit');

  await user.press(await screen.findByRole('button', { name: 'Choose or add dam' }));

  expect(await screen.findByRole('button', { name: /^Aria/ })).toBeOnTheScreen();
});

describe('the free tier', () => {
  test('opens the paywall from the locked journal', async () => {
    const { user } = await renderPlan({ isPremium: false });

    await user.press(await screen.findByRole('button', { name: /^Journal notes are locked/ }));

    expect(await screen.findByText(/Journal notes are locked in the free version/)).toBeOnTheScreen();
  });

  test('opens the paywall for a second active plan', async () => {
    const { services, addPlan } = await createBreedingCollection({ isPremium: false });
    await addPlan();
    const { user } = await renderApp(services, '/breeding');

    await user.press(await screen.findByRole('button', { name: 'Plan a mating' }));

    expect(await screen.findByText(/follows 1 breeding plan at a time/)).toBeOnTheScreen();
  });
});

test('a plan without milestones leads to the usual ones of its species', async () => {
  const { services, addPlan } = await createBreedingCollection();
  const { user } = await renderApp(services, `/plan/${(await addPlan()).id}`);

  await user.press(await screen.findByRole('button', { name: 'Add milestone' }));
  await user.press(await screen.findByRole('button', { name: 'Use these milestones' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('checkbox', { name: /^Nest box in/ })).toBeOnTheScreen();
});

test('a mated plan that is due does not ask to confirm the pregnancy', async () => {
  await renderPlan({ matingDate: '2026-12-08' });
  await screen.findByRole('button', { name: 'Record litter' });

  expect(screen.queryByRole('button', { name: 'Confirm pregnancy' })).not.toBeOnTheScreen();
});
