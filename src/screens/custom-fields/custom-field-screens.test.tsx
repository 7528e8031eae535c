import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { addCustomField, readCustomValues } from '../../../test/custom-field-builders';
import { renderApp } from '../../../test/render-app';
import { listCustomFields } from '../../operations/custom-fields/list-custom-fields';

/** Opens the manager with the fields "Tattoo" and "Eyes". "Clover" has a value in each. */
async function openManager() {
  const collection = await createTestCollection();
  const tattoo = await addCustomField(collection, 'Tattoo');
  const eyes = await addCustomField(collection, 'Eyes', { type: 'choice', choices: ['Blue', 'Brown'] });
  const clover = await collection.addAnimal('Clover', { customTexts: { [tattoo.id]: 'WB14', [eyes.id]: 'Brown' } });
  const app = await renderApp(collection.services, '/custom-fields');
  return {
    ...app,
    pressText: async (text) => app.user.press(await screen.findByText(text)),
    readLabels: async () => (await listCustomFields(collection.services)).map(({ label }) => label),
    readValues: () => readCustomValues(collection, clover.id),
  };
}

test('the Move up action of a screen reader saves the new order', async () => {
  const { readLabels } = await openManager();

  fireEvent(await screen.findByLabelText('Reorder Eyes, 2 of 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(async () => expect(await readLabels()).toEqual(['Eyes', 'Tattoo']));
});

test('cancelling a change of type keeps the values', async () => {
  const { pressText, pressDialogButton, readValues } = await openManager();

  await pressText('Tattoo');
  await pressText('Number');
  await pressText('Save');
  await pressDialogButton('Cancel');

  expect(await readValues()).toEqual(['Brown', 'WB14']);
});

test('states how many values a removed choice discards', async () => {
  const { user, pressText, pressDialogButton } = await openManager();

  await pressText('Eyes');
  await user.press(await screen.findByRole('button', { name: 'Remove choice 2' }));
  await pressText('Save');

  expect((await pressDialogButton('Cancel')).message).toBe('1 animal has a choice that you removed.');
});

test('a choice that is renamed after another is removed keeps its values', async () => {
  const { user, pressText, readValues } = await openManager();

  await pressText('Eyes');
  await user.press(await screen.findByRole('button', { name: 'Remove choice 1' }));
  await user.paste(screen.getByLabelText('Choice 1'), 'Dark brown');
  await pressText('Save');
  await waitFor(() => expect(screen).toHavePathname('/custom-fields'));

  expect(await readValues()).toEqual(['Dark brown', 'WB14']);
});

test('offers the stored values as choices when a field becomes a choice', async () => {
  const { pressText } = await openManager();

  await pressText('Tattoo');
  await pressText('Choice');

  expect(await screen.findByDisplayValue('WB14')).toBeOnTheScreen();
});

test('states how many values deleting a field discards', async () => {
  const { pressText, pressDialogButton } = await openManager();

  await pressText('Tattoo');
  await pressText('Delete field');

  expect((await pressDialogButton('Cancel')).message).toBe('1 value will be deleted with it. This cannot be undone.');
});

test('deleting an edited field closes its form without asking about the edits', async () => {
  const { pressText, pressDialogButton } = await openManager();

  await pressText('Tattoo');
  await pressText('Number');
  await pressText('Delete field');
  await pressDialogButton('Delete');

  await waitFor(() => expect(screen).toHavePathname('/custom-fields'));
});
