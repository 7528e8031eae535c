import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

test('shows the empty state of a new tree', async () => {
  await renderApp((await createTestCollection()).services);

  expect(await screen.findByText('No animals yet')).toBeOnTheScreen();
});

test('shows how many free animals are used', async () => {
  await renderApp((await createTestCollection({ isPremium: false, animalCount: 2 })).services);

  expect(await screen.findByText('2 of 6 free animals')).toBeOnTheScreen();
});

test('lists only the animals that match the search', async () => {
  const { services, addAnimal } = await createTestCollection({ animalCount: 1 });
  await addAnimal('Éclair');
  const { user } = await renderApp(services);

  await user.type(await screen.findByLabelText('Search'), 'ECL');

  await waitFor(() => expect(screen.queryByText('Kit 1')).toBeNull());
  expect(screen.getByText('Éclair')).toBeOnTheScreen();
});

test('shows the no-results state', async () => {
  const { user } = await renderApp((await createTestCollection({ animalCount: 1 })).services);

  await user.type(await screen.findByLabelText('Search'), 'zz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
