import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function createDuplicates() {
  const collection = await createTestCollection();
  const first = await collection.addAnimal('Oakley', { color: 'Black' });
  await collection.addAnimal('Oakley', { color: 'Blue' });
  return { ...collection, first };
}

test('removes a merged pair from the suggestions', async () => {
  const { services, tree } = await createDuplicates();
  const { user, pressDialogButton } = await renderApp(services, `/duplicates?treeId=${tree.id}`);

  await user.press(await screen.findByRole('button', { name: 'Compare' }));
  await user.press(await screen.findByRole('button', { name: 'Merge into one animal' }));
  await pressDialogButton('Merge');

  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
});

test('notes the value that was not chosen on the merged animal', async () => {
  const { services, first } = await createDuplicates();
  const { user, pressDialogButton } = await renderApp(services, `/animal/${first.id}`);

  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Merge with a duplicate' }));
  await user.press(await screen.findByRole('button', { name: 'Oakley, Blue' }));
  await user.press(await screen.findByRole('radio', { name: 'Colour: Blue' }));
  await user.press(screen.getByRole('button', { name: 'Merge into one animal' }));
  await pressDialogButton('Merge');

  expect(await screen.findByText(/Colour: Black$/)).toBeOnTheScreen();
});
