import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

test('shares the tree in the chosen file type', async () => {
  const { services } = await createTestCollection({ animalCount: 2 });
  const { user } = await renderApp(services, '/spreadsheet-export');

  await user.press(await screen.findByRole('radio', { name: /^CSV/ }));
  await user.press(await screen.findByRole('button', { name: 'Share file', disabled: false }));

  await waitFor(() => expect(services.shareSheet.sharedFiles[0]?.path).toMatch(/\/Holland Lops\.csv$/));
});

test("shares a pedigree file under the animal's name", async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  const { user } = await renderApp(services, `/animal/${animal.id}`);

  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Send pedigree to a buyer' }));
  await user.press(await screen.findByRole('button', { name: 'Share file', disabled: false }));

  await waitFor(() => expect(services.shareSheet.sharedFiles[0]?.path).toMatch(/\/Clover\.csv$/));
});
