import { fireEvent, screen } from '@testing-library/react-native';

import { createBreedingCollection } from '../../../test/breeding-builders';
import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function createFamily() {
  const { services, addAnimal } = await createTestCollection();
  const dam = await addAnimal('Hazel', { sex: 'female' });
  const child = await addAnimal('Clover', { damId: dam.id, breed: 'Holland Lop', birthDate: '2025-03-14' });
  return { services, dam, child };
}

test('shows the breed with the age', async () => {
  const { services, child } = await createFamily();
  await renderApp(services, `/animal/${child.id}`);

  expect(await screen.findByText('Holland Lop · 21 months')).toBeOnTheScreen();
});

test('repeats the name in the header once the heading has scrolled out of view', async () => {
  const { services, child } = await createFamily();
  await renderApp(services, `/animal/${child.id}`);
  const heading = await screen.findByRole('heading', { name: 'Clover' });

  fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getAllByRole('heading', { name: 'Clover' })).toHaveLength(2);
});

test('returns from a parent to its offspring', async () => {
  const { services, child } = await createFamily();
  const { user } = await renderApp(services, `/animal/${child.id}`);

  await user.press(await screen.findByRole('button', { name: 'Hazel, Female, Dam' }));
  await screen.findByRole('heading', { name: 'Hazel' });
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Clover' })).toBeOnTheScreen();
});

test('shows an edit after Save', async () => {
  const { services, child } = await createFamily();
  const { user } = await renderApp(services, `/animal/${child.id}`);

  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.type(await screen.findByLabelText('Colour'), 'Blue');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Blue')).toBeOnTheScreen();
});

test('offers the buyer’s documents once the animal is reserved', async () => {
  const { services, child } = await createFamily();
  const { user } = await renderApp(services, `/animal/${child.id}`);

  await user.press(await screen.findByRole('radio', { name: 'Sales' }));
  await user.press(await screen.findByRole('radio', { name: 'Reserved' }));

  expect(await screen.findByText('For the buyer')).toBeOnTheScreen();
});

test('counts the affected offspring before deleting', async () => {
  const { services, dam } = await createFamily();
  const { user, pressDialogButton } = await renderApp(services, `/animal/${dam.id}`);

  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Delete animal' }));

  expect((await pressDialogButton('Cancel')).message).toBe(
    '1 offspring will show this parent as Unknown.\nThis cannot be undone.',
  );
});

test('says that deleting a dam cancels her active plan', async () => {
  const { services, dam, addPlan } = await createBreedingCollection();
  await addPlan();
  const { user, pressDialogButton } = await renderApp(services, `/animal/${dam.id}`);

  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Delete animal' }));

  expect((await pressDialogButton('Cancel')).message).toBe(
    '1 active breeding plan will be cancelled.\nThis cannot be undone.',
  );
});

test('returns to the list without the deleted animal', async () => {
  const { services, dam } = await createFamily();
  const { user, pressDialogButton } = await renderApp(services, `/animal/${dam.id}`);

  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(await screen.findByRole('button', { name: 'Delete animal' }));
  await pressDialogButton('Delete');

  expect(await screen.findByText('1 animal')).toBeOnTheScreen();
});

test('says so when the animal no longer exists', async () => {
  const { services } = await createFamily();
  await renderApp(services, '/animal/deleted-id');

  expect(await screen.findByText('This record has been deleted.')).toBeOnTheScreen();
});

test('offers no retry for an animal that no longer exists', async () => {
  const { services } = await createFamily();
  await renderApp(services, '/animal/deleted-id');
  await screen.findByText('This record has been deleted.');

  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});
