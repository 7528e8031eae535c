import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { FailureError } from '../../domain/failures/failure';
import { listAnimals } from '../../operations/animals/list-animals';

async function openNewAnimalForm({ services, tree }) {
  const app = await renderApp(services, '/animal-edit');
  await app.user.type(await screen.findByLabelText('Name'), 'Sorrel');

  function pressSave() {
    return app.user.press(screen.getByRole('button', { name: 'Save' }));
  }

  async function readSavedAnimals() {
    await waitFor(() => expect(screen).toHavePathname('/'));
    return await listAnimals(services, { treeId: tree.id });
  }

  return { ...app, pressSave, readSavedAnimals };
}

test('lists a new animal after Save', async () => {
  const { pressSave } = await openNewAnimalForm(await createTestCollection());

  await pressSave();

  expect(await screen.findByRole('button', { name: 'Sorrel' })).toBeOnTheScreen();
});

test('ignores a second tap on Save', async () => {
  const { readSavedAnimals } = await openNewAnimalForm(await createTestCollection());
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await readSavedAnimals()).toHaveLength(1);
});

test.each([
  ['day first in Britain', {}, '3/1/2024', '2024-01-03'],
  ['month first in the US', US_LOCALE, '3/1/2024', '2024-03-01'],
  ['as a year alone', {}, '2019', '2019'],
])('reads a typed birth date %s', async (_title, deviceLocale, typedText, expectedDate) => {
  const { user, pressSave, readSavedAnimals } = await openNewAnimalForm(await createTestCollection({ deviceLocale }));

  await user.type(screen.getByLabelText('Born'), typedText);
  await pressSave();

  expect(await readSavedAnimals()).toMatchObject([{ birthDate: expectedDate }]);
});

test('shows the date that is picked from the calendar', async () => {
  const collection = await createTestCollection();
  const { user } = await openNewAnimalForm(collection);

  await user.press(screen.getByRole('button', { name: 'Born: choose from the calendar' }));
  act(() => collection.services.datePickerController.selectDate('2025-03-14'));

  expect(screen.getByLabelText('Born')).toHaveDisplayValue('14 Mar 2025');
});

test('names the expected format for a date that does not exist', async () => {
  const { user, pressSave } = await openNewAnimalForm(await createTestCollection());

  await user.type(screen.getByLabelText('Born'), '30/02/2024');
  await pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a date as DD/MM/YYYY.');
});

test('creates a parent from the name typed in the picker', async () => {
  const { user, pressSave, readSavedAnimals } = await openNewAnimalForm(await createTestCollection());

  await user.press(screen.getByRole('button', { name: 'Choose or add dam' }));
  await user.type(await screen.findByLabelText('Search'), 'Hazel');
  await user.press(screen.getByRole('button', { name: /Add “Hazel”/ }));
  await screen.findByRole('button', { name: 'Remove dam' });
  await pressSave();

  const [dam, child] = await readSavedAnimals();
  expect(dam).toMatchObject({ id: child.damId, name: 'Hazel', sex: 'female', isExternal: true });
});

test('creates a parent as the keeper’s own animal when Not mine is switched off in the picker', async () => {
  const { user, pressSave, readSavedAnimals } = await openNewAnimalForm(await createTestCollection());

  await user.press(screen.getByRole('button', { name: 'Choose or add sire' }));
  await user.paste(await screen.findByLabelText('Search'), 'Rowan');
  await user.press(await screen.findByRole('switch', { name: 'Not mine' }));
  await user.press(screen.getByRole('button', { name: /Add “Rowan”/ }));
  await screen.findByRole('button', { name: 'Remove sire' });
  await pressSave();

  expect((await readSavedAnimals())[0]).toMatchObject({ name: 'Rowan', isExternal: false });
});

test.each(['rex', 're'])('offers a parent whose name matches %s before the row that adds one', async (typedText) => {
  const collection = await createTestCollection();
  await collection.addAnimal('Ash', { breed: 'Mini Rex' });
  await collection.addAnimal('Rex');
  const { user } = await openNewAnimalForm(collection);

  await user.press(screen.getByRole('button', { name: 'Choose or add sire' }));
  await user.paste(await screen.findByLabelText('Search'), typedText);

  await waitFor(() => {
    const rowTitles = screen.getAllByText(/^(Ash|Rex|Add “.+”)$/).map(({ props }) => props.children);
    expect(rowTitles).toEqual(['Rex', `Add “${typedText}”`, 'Ash']);
  });
});

test('offers no female as a sire', async () => {
  const collection = await createTestCollection();
  await collection.addAnimal('Ash', { sex: 'male', registrationNo: 'HL-1' });
  await collection.addAnimal('Ash', { sex: 'female', registrationNo: 'HL-2' });
  const { user } = await openNewAnimalForm(collection);

  await user.press(screen.getByRole('button', { name: 'Choose or add sire' }));

  expect(await screen.findByRole('button', { name: /^Ash/ })).toHaveAccessibleName('Ash, Male, HL-1');
});

test('keeps the input when the keeper declines to discard it', async () => {
  const { user, pressDialogButton } = await openNewAnimalForm(await createTestCollection());

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sorrel');
});

test('saves nothing when the keeper discards the input', async () => {
  const { user, pressDialogButton, readSavedAnimals } = await openNewAnimalForm(await createTestCollection());

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await pressDialogButton('Discard');

  expect(await readSavedAnimals()).toEqual([]);
});

test('explains a save that fails on a full disk', async () => {
  const collection = await createTestCollection();
  const { pressSave, pressDialogButton } = await openNewAnimalForm(collection);
  jest
    .spyOn(collection.services.database, 'runTransaction')
    .mockRejectedValue(new FailureError({ code: 'storageFull' }));

  await pressSave();

  expect((await pressDialogButton('OK')).message).toMatch(/^The phone’s storage is full/);
});
