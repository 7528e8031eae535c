import { screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../test/builders';
import { renderApp } from '../../test/render-app';
import { createTree } from '../operations/trees/create-tree';

test('shows the animals of the chosen tree', async () => {
  const { services, tree } = await createTestCollection({ animalCount: 1 });
  await createTree(services, { name: 'Mini Rex', defaultSpeciesId: tree.defaultSpeciesId });
  const { user } = await renderApp(services);

  await user.press(screen.getByRole('button', { name: 'Mini Rex' }));
  await user.press(await screen.findByRole('radio', { name: /Holland Lops/ }));

  expect(await screen.findByRole('button', { name: 'Kit 1' })).toBeOnTheScreen();
});

test('adds a second tree after a purchase', async () => {
  const { services } = await createTestCollection({ isPremium: false });
  const { user } = await renderApp(services);

  await user.press(screen.getByRole('button', { name: 'Holland Lops' }));
  await user.press(await screen.findByRole('button', { name: 'Add tree' }));
  await user.press(await screen.findByRole('button', { name: 'Buy Premium' }));
  await user.press(await screen.findByRole('button', { name: 'Continue' }));
  await user.paste(await screen.findByLabelText('Tree name'), 'Mini Rex');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('heading', { name: 'Mini Rex' })).toBeOnTheScreen();
});
