import { act, screen, waitFor } from 'expo-router/testing-library';

import { createBreedingCollection } from '../../../test/breeding-builders';
import { renderApp } from '../../../test/render-app';

async function renderWithReminder(getRoute) {
  const collection = await createBreedingCollection();
  const { services, addPlan } = collection;
  services.reminderScheduler.permission = 'granted';
  await addPlan({ hasReminder: true });
  const { user } = await renderApp(services, getRoute(collection));
  await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toHaveLength(1));
  return { services, user };
}

test('updates a reminder when its dam is renamed', async () => {
  const { services, user } = await renderWithReminder(({ dam }) => `/animal-edit?animalId=${dam.id}`);

  await user.paste(await screen.findByLabelText('Name'), 'Sorrel');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ title: 'Sorrel × Rowan' }]),
  );
});

test('translates a reminder when the language changes', async () => {
  const { services, user } = await renderWithReminder(() => '/settings');

  await user.press(await screen.findByRole('button', { name: /^Language/ }));
  await user.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  await waitFor(() =>
    expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ body: 'Heute ist der Wurftermin.' }]),
  );
});

test('reschedules on return to the foreground', async () => {
  const { services } = await renderWithReminder(() => '/breeding');
  services.reminderScheduler.scheduledReminders = [];

  await act(async () => services.appEnvironment.emitForeground());

  await waitFor(() => expect(services.reminderScheduler.scheduledReminders).toMatchObject([{ date: '2027-01-14' }]));
});

test('opens the plan of the reminder that launched the app', async () => {
  const { services, addPlan } = await createBreedingCollection();
  const plan = await addPlan();
  services.reminderScheduler.emitTap(`/plan/${plan.id}`);

  await renderApp(services);

  expect(await screen.findByRole('progressbar', { name: '6 days to go' })).toBeOnTheScreen();
});
