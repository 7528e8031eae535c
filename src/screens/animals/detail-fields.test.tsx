import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { addCustomField, readCustomValues } from '../../../test/custom-field-builders';
import { renderApp } from '../../../test/render-app';
import { getAnimalDetail } from '../../operations/animals/get-animal-detail';
import { savePreferences } from '../../operations/settings/save-preferences';

/** Opens the form of "Clover", who weighs 1620 g, after the weight unit has changed to pounds. */
async function openCloverForm() {
  const collection = await createTestCollection();
  const { services } = collection;
  const field = await addCustomField(collection, 'Weight', { type: 'weight' });
  const clover = await collection.addAnimal('Clover', { customTexts: { [field.id]: '1.62 kg' } });
  await savePreferences(services, { weightUnit: 'lb' });
  const app = await renderApp(services, `/animal-edit?animalId=${clover.id}`);

  function waitUntilClosed() {
    return waitFor(() => expect(screen).toHavePathname('/'));
  }

  return {
    ...app,
    pressButton: async (name) => app.user.press(await screen.findByRole('button', { name })),
    typeText: async (label, text) => app.user.paste(await screen.findByLabelText(label), text),
    readSavedValues: () => waitUntilClosed().then(() => readCustomValues(collection, clover.id)),
    readSavedAnimal: () => waitUntilClosed().then(() => getAnimalDetail(services, clover.id)),
  };
}

test('saving after a change of the weight unit keeps the stored weight', async () => {
  const { typeText, pressButton, readSavedValues } = await openCloverForm();

  await typeText('Colour', 'Blue');
  await pressButton('Save');

  expect(await readSavedValues()).toEqual(['1620']);
});

test('combines edited ounces with the pounds', async () => {
  const { typeText, pressButton, readSavedValues } = await openCloverForm();

  await typeText('Weight, ounces', '8');
  await pressButton('Save');

  expect(await readSavedValues()).toEqual(['1587.573']);
});

test('shows an ambiguous weight as an error', async () => {
  const { typeText, pressButton } = await openCloverForm();

  await typeText('Weight, pounds', '1,200');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a weight above zero, without thousands separators.',
  );
});

test('states how many values a change of species discards', async () => {
  const { user, pressButton, pressDialogButton } = await openCloverForm();

  await pressButton(/^Species/);
  await user.press(await screen.findByRole('radio', { name: 'Alpaca' }));
  await pressButton('Save');

  expect((await pressDialogButton('Cancel')).title).toBe('Discard 1 value?');
});

test('keeps the typed input while a tag is created', async () => {
  const { typeText, pressButton, readSavedAnimal } = await openCloverForm();

  await typeText('Colour', 'Blue');
  await pressButton('New tag');
  await typeText('Tag name', 'Show team');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Show team', selected: true });
  await pressButton('Save');

  expect(await readSavedAnimal()).toMatchObject({ color: 'Blue', tags: [{ name: 'Show team' }] });
});

test('keeps the typed input while a field is added', async () => {
  const { typeText, pressButton, readSavedValues } = await openCloverForm();

  await typeText('Weight, ounces', '8');
  await pressButton('Add a field');
  await pressButton('Chip ID');
  await typeText('Chip ID', '000123456789012');
  await pressButton('Save');

  expect(await readSavedValues()).toEqual(['000123456789012', '1587.573']);
});

test('the Info tab shows a value with its unit', async () => {
  const collection = await createTestCollection();
  const field = await addCustomField(collection, 'Ear length', { type: 'number', unit: 'cm' });
  const clover = await collection.addAnimal('Clover', { customTexts: { [field.id]: '11.5' } });

  await renderApp(collection.services, `/animal/${clover.id}`);

  expect(await screen.findByText('11.5 cm')).toBeOnTheScreen();
});

test('takes the label of the iOS number pad button from the catalog', async () => {
  await openCloverForm();

  expect(await screen.findByLabelText('Weight, ounces')).toHaveProp('inputAccessoryViewButtonLabel', 'Next');
});
