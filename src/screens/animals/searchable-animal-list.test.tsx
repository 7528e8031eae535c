import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { saveTag } from '../../operations/tags/save-tag';

async function renderList() {
  const { services, addAnimal } = await createTestCollection();
  await addAnimal('Acorn', { sex: 'male' });
  await addAnimal('Barley', { sex: 'male' });
  await addAnimal('Clover', { sex: 'female', color: '100%25 blue' });
  await saveTag(services, null, { name: 'Show team', color: '#1F5740' });
  const { user } = await renderApp(services);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { user, pressButton };
}

test('a quick chip replaces the other choice of its criterion', async () => {
  const { pressButton } = await renderList();

  await pressButton('Females');
  await pressButton('Males');

  expect(await screen.findByText('2 of 3 · Males')).toBeOnTheScreen();
});

test('Reset lists every animal again', async () => {
  const { user, pressButton } = await renderList();
  await pressButton('Females');
  await user.paste(screen.getByLabelText('Search'), 'Barley');
  await screen.findByText('No matches');

  await pressButton('Reset');

  expect(await screen.findByText('Acorn')).toBeOnTheScreen();
});

test('tags an animal that a long press selected', async () => {
  const { user, pressButton } = await renderList();

  await user.longPress(await screen.findByRole('button', { name: 'Acorn, Male' }));
  await pressButton('Tag');
  await user.press(await screen.findByRole('checkbox', { name: /Show team/ }));
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Acorn, Male, Show team' })).toBeOnTheScreen();
});

test('Select all applies a sale status to the matches only', async () => {
  const { user, pressButton } = await renderList();
  await pressButton('Males');

  await pressButton('Select or export');
  await pressButton('Select animals');
  await pressButton('Select all');
  await screen.findByText('2 selected');
  await pressButton('Sale status');
  await user.press(await screen.findByRole('radio', { name: 'Sold' }));
  await screen.findByRole('button', { name: 'Barley, Male, Sold' });
  await pressButton('All');

  expect(await screen.findByRole('button', { name: 'Clover, Female' })).toBeOnTheScreen();
});

test('the report receives the search text unchanged', async () => {
  const { user, pressButton } = await renderList();
  await user.paste(screen.getByLabelText('Search'), '100%25');

  await pressButton('Select or export');
  await pressButton('Collection report');

  expect(await screen.findByText('1 animal · “100%25”')).toBeOnTheScreen();
});
