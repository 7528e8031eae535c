import { act, screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../test/builders';
import { renderApp } from '../../test/render-app';

/** Makes every database call wait until the returned function is called. */
function lockDatabase(database) {
  let releaseLock;
  const release = new Promise((resolve) => (releaseLock = resolve));
  void database.runQuery(() => release);
  return releaseLock;
}

test('a save that finishes after its form was closed does not close another screen', async () => {
  const { services, addAnimal } = await createTestCollection();
  const clover = await addAnimal('Clover');
  const { user, pressDialogButton } = await renderApp(services, `/animal/${clover.id}`);
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.paste(await screen.findByLabelText('Colour'), 'Blue');
  const releaseLock = lockDatabase(services.database);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await pressDialogButton('Discard');
  releaseLock();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.findByText('Blue');

  expect(screen).toHavePathname(`/animal/${clover.id}`);
});
