import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { saveTag } from '../../operations/tags/save-tag';

async function openManager() {
  const { services, addAnimal } = await createTestCollection();
  const tag = await saveTag(services, null, { name: 'Show team', color: '#3C8D66' });
  await addAnimal('Clover', { tagIds: [tag.id] });
  return renderApp(services, '/tags');
}

test('shows a duplicate name as an error', async () => {
  const { user } = await openManager();

  await user.press(await screen.findByRole('button', { name: 'New tag' }));
  await user.paste(await screen.findByLabelText('Tag name'), 'SHOW TEAM');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('A tag with this name already exists.');
});

test('states how many animals lose a deleted tag', async () => {
  const { user, pressDialogButton } = await openManager();

  await user.press(await screen.findByText('Show team'));
  await user.press(await screen.findByRole('button', { name: 'Delete tag' }));

  expect((await pressDialogButton('Cancel')).message).toBe('The tag will be removed from 1 animal.');
});
