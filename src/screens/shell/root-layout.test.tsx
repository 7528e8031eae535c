import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

test('opens the stored records when a failed start-up is retried', async () => {
  const { services } = await createTestCollection({ animalCount: 1 });
  jest.spyOn(services.sqliteDriver, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  const { user } = await renderApp(services);
  await screen.findByText('Your records could not be opened');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Kit 1')).toBeOnTheScreen();
});

test('shows the error screen when rendering throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await createTestCollection();
  jest.spyOn(services.clock, 'getCurrentTime').mockImplementation(() => {
    throw new Error('Injected defect');
  });

  await renderApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('leads from an unknown link to the animal list', async () => {
  const { user } = await renderApp((await createTestCollection()).services, '/no-such-route');

  await user.press(screen.getByRole('button', { name: 'Go to your animals' }));

  expect(await screen.findByText('No animals yet')).toBeOnTheScreen();
});
