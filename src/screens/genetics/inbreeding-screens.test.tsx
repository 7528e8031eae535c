import { screen } from '@testing-library/react-native';

import { createLineBredFamily } from '../../../test/line-bred-family';
import { renderApp } from '../../../test/render-app';

test('the COI of a pedigree opens its explanation', async () => {
  const { services, clover } = await createLineBredFamily();
  const { user } = await renderApp(services, `/pedigree/${clover.id}`);

  await user.press(await screen.findByText('COI 12.5%'));

  expect(await screen.findByText('The same as a mating of half siblings.')).toBeOnTheScreen();
});

test('a common ancestor opens its record', async () => {
  const { services, clover } = await createLineBredFamily();
  const { user } = await renderApp(services, `/inbreeding/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: 'Oakley, 12.5%, 100% of the COI' }));

  expect(await screen.findByRole('heading', { name: 'Oakley' })).toBeOnTheScreen();
});

test('shows no percentage for an animal with an unknown parent', async () => {
  const { services, hazel } = await createLineBredFamily();
  const { user } = await renderApp(services, `/animal/${hazel.id}`);

  await user.press(await screen.findByText('COI: too little known'));
  await screen.findByText('Too little known');

  expect(screen.queryByText(/%/)).toBeNull();
});
