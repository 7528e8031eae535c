import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/create-test-services';

async function openRabbitForm() {
  const { services } = await createTestCollection({ animalCount: 1 });
  const { user } = await renderApp(services, '/species');
  await user.press(await screen.findByText('Rabbit'));
  await screen.findByLabelText('Species name');
  return user;
}

test('lists the saved gestation days', async () => {
  const user = await openRabbitForm();

  await user.type(screen.getByLabelText('Days'), '31');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('1 animal · Gestation 31 days')).toBeOnTheScreen();
});

test('explains why a species in use cannot be deleted', async () => {
  await openRabbitForm();

  expect(screen.getByText('A species cannot be deleted while an animal or a tree uses it.')).toBeOnTheScreen();
});

test('onboarding starts a tree of an unlisted species', async () => {
  const { user } = await renderApp(createTestServices());

  await user.paste(await screen.findByLabelText('Tree name'), 'Morphs');
  await user.press(screen.getByText('More'));
  await user.paste(await screen.findByLabelText('Search'), 'Axolotl');
  await user.press(screen.getByText('Add “Axolotl”'));
  await user.press(await screen.findByRole('button', { name: 'Create first tree' }));
  await screen.findByRole('heading', { name: 'New animal' });

  expect(screen.getByRole('button', { name: 'Axolotl' })).toBeOnTheScreen();
});

test('takes the label of the iOS number pad button from the catalog', async () => {
  await openRabbitForm();

  expect(screen.getByLabelText('Days')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
