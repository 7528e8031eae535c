import { screen } from '@testing-library/react-native';

import { createLineBredFamily } from '../../../test/line-bred-family';
import { renderApp } from '../../../test/render-app';

test('the offspring of an animal lead to all its descendants', async () => {
  const { services, oakley } = await createLineBredFamily();
  const { user } = await renderApp(services, `/animal/${oakley.id}`);

  await user.press(await screen.findByRole('button', { name: 'All descendants' }));

  expect(await screen.findByText('3 descendants · 2 generations')).toBeOnTheScreen();
});

test('Show more adds the remaining animals of a generation', async () => {
  const { services, addAnimal, clover } = await createLineBredFamily();
  for (let index = 1; index <= 11; index++) await addAnimal(`Kit ${index}`, { damId: clover.id });
  const { user } = await renderApp(services, `/descendants/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Kit 11')).toBeOnTheScreen();
});
