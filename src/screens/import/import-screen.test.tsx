import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import { readImportFixture, readNamedAnimals } from '../../../test/import-builders';
import { renderApp } from '../../../test/render-app';

/** Opens the import from Trees, picks a file with `contents` and answers that it holds rabbits. */
async function openMapping({ services }, contents) {
  const { user } = await renderApp(services, '/trees');
  async function pressButton(name) {
    await user.press(await screen.findByRole('button', { name }));
  }
  services.documentPicker.setNextDocument('Holland Lops.csv', contents);
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
  await pressButton('Rabbit');
  return { user, pressButton };
}

test('leads from a file to its animals in the list', async () => {
  const { pressButton } = await openMapping(await createTestCollection(), readImportFixture('kintraks-headers.csv'));

  await pressButton('Preview');
  await pressButton('Import 6 animals');
  await pressButton('Show the animals');

  expect(await screen.findByRole('button', { name: /^Clover, Female/ })).toBeVisible();
});

test('explains a file that it cannot read', async () => {
  const { services } = await createTestCollection();
  const { user } = await renderApp(services);
  services.documentPicker.setNextDocument('Tiere.csv', Buffer.from('Name\nMüsli', 'latin1'));

  await user.press(await screen.findByRole('button', { name: 'Import a spreadsheet' }));
  await user.press(screen.getByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText(/save it as “CSV UTF-8” or xlsx/)).toBeVisible();
});

test('disables Preview while a question is open', async () => {
  await openMapping(await createTestCollection(), 'Name,Born\nAsh,02/09/2024');

  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('imports a left-out column after the keeper goes back to map it', async () => {
  const collection = await createTestCollection();
  const { user, pressButton } = await openMapping(collection, 'Name,Sex,Shade\nAsh,m,Blue');

  await pressButton('Preview');
  await screen.findByText('Columns left out');
  await pressButton('Back');
  await pressButton('Shade: Left out');
  await user.press(await screen.findByRole('radio', { name: 'Colour' }));
  await pressButton('Preview');
  await pressButton('Import 1 animal');
  await screen.findByText('Import complete');

  expect((await readNamedAnimals(collection)).Ash.color).toBe('Blue');
});

test('adds a namesake that the keeper marks as another animal', async () => {
  const { pressButton } = await openMapping(await createTestCollection({ animalCount: 1 }), 'Name,Sex\nKit 1,f');

  await pressButton('Preview');
  await pressButton('Not the same animal');

  expect(await screen.findByRole('button', { name: 'Import 1 animal' })).toBeVisible();
});

test('opens the paywall after the preview of an import over the limit', async () => {
  const collection = await createTestCollection({ isPremium: false, animalCount: 1 });
  const { pressButton } = await openMapping(collection, readImportFixture('kintraks-headers.csv'));

  await pressButton('Preview');
  await pressButton('Import 6 animals');

  await waitFor(() => expect(screen).toHavePathname('/paywall'));
});

test('keeps the import open when the keeper goes back during a slow check', async () => {
  const collection = await createTestCollection();
  const { pressButton } = await openMapping(collection, 'Name,Sex\nAsh,m');
  let releaseDatabase;
  void collection.services.database.runQuery(() => new Promise((resolve) => (releaseDatabase = resolve)));
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Cancel' });

  act(() => router.back());
  await act(async () => releaseDatabase());

  expect(screen).toHavePathname('/import');
});
