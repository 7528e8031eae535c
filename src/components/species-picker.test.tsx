import { screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../test/builders';
import { renderApp } from '../../test/render-app';

test('lists the selected species before the others', async () => {
  const { services } = await createTestCollection();
  const { user } = await renderApp(services, '/custom-fields');

  await user.press(await screen.findByRole('button', { name: /^Species/ }));

  const [firstOption, secondOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveTextContent('Rabbit');
  expect(secondOption).toHaveTextContent('Alpaca');
});
