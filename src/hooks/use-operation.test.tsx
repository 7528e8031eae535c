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

async function cancelDuringSave() {
  const { services, addAnimal } = await createTestCollection();
  const detailPathname = `/animal/${(await addAnimal('Clover')).id}`;
  const { user, pressDialogButton } = await renderApp(services, detailPathname);
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.paste(await screen.findByLabelText('Colour'), 'Blue');
  const releaseLock = lockDatabase(services.database);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  async function finishSave() {
    releaseLock();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await screen.findByText('Blue');
  }

  return { detailPathname, pressDialogButton, finishSave };
}

test('a save that finishes after its form was discarded does not close another screen', async () => {
  const { detailPathname, pressDialogButton, finishSave } = await cancelDuringSave();

  await pressDialogButton('Discard');
  await finishSave();

  expect(screen).toHavePathname(detailPathname);
});

test('discarding a form that its save has closed does not close another screen', async () => {
  const { detailPathname, pressDialogButton, finishSave } = await cancelDuringSave();

  await finishSave();
  await pressDialogButton('Discard');

  expect(screen).toHavePathname(detailPathname);
});
