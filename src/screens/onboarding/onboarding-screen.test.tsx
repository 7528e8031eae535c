import { screen } from 'expo-router/testing-library';

import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/create-test-services';
import { listTrees } from '../../operations/trees/list-trees';

test('starts in the device language', async () => {
  const services = createTestServices();
  services.appEnvironment.setDeviceLocale(GERMAN_LOCALE);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Sprache: Deutsch' })).toBeOnTheScreen();
});

test('applies a language without clearing the typed name', async () => {
  const { user } = await renderApp(createTestServices());
  await user.type(screen.getByLabelText('Tree name'), 'Morphs');

  await user.press(screen.getByRole('button', { name: 'Language: English' }));
  await user.press(await screen.findByRole('radio', { name: 'Français' }));

  expect(await screen.findByLabelText('Nom de l’arbre')).toHaveDisplayValue('Morphs');
});

test.each([
  ['   ', 'Please fill this in.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('rejects the tree name "%s"', async (name, expectedMessage) => {
  const { user } = await renderApp(createTestServices());

  await user.paste(screen.getByLabelText('Tree name'), name);
  await user.press(screen.getByRole('button', { name: 'Create first tree' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('stores the chosen species as the default of the tree', async () => {
  const services = createTestServices();
  const { user } = await renderApp(services);

  await user.type(screen.getByLabelText('Tree name'), 'Lops');
  await user.press(screen.getByRole('button', { name: 'Rabbit' }));
  await user.press(screen.getByRole('button', { name: 'Create first tree' }));
  await screen.findByRole('heading', { name: 'New animal' });

  expect(await listTrees(services)).toMatchObject([{ speciesKey: 'rabbit' }]);
});

test('shows a species chosen under More as selected in the grid', async () => {
  const { user } = await renderApp(createTestServices());

  await user.press(screen.getByRole('button', { name: 'More' }));
  await user.press(await screen.findByRole('radio', { name: 'Ball python' }));

  expect(await screen.findByRole('button', { name: 'Ball python' })).toBeSelected();
});

test('redirects to the animal list once onboarding has been completed', async () => {
  const { services } = await createTestCollection();

  await renderApp(services, '/onboarding');

  expect(screen).toHavePathname('/');
});
