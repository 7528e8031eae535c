import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

const MESSAGE = 'They exist only on this phone and will not follow you to a new one.';

async function renderDueReminder() {
  const { services } = await createTestCollection({ animalCount: 3 });
  const { user } = await renderApp(services);
  await screen.findByText(MESSAGE);
  return user;
}

test.each([
  ['button', 'Remind me later'],
  ['switch', 'Include in iCloud Backup'],
])('disappears after the %s "%s" is pressed', async (role, name) => {
  const user = await renderDueReminder();

  await user.press(screen.getByRole(role, { name }));

  await waitFor(() => expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen());
});

test('creates a backup with one tap', async () => {
  const user = await renderDueReminder();

  await user.press(screen.getByRole('button', { name: 'Create backup' }));

  expect(await screen.findByRole('heading', { name: 'Your backup is ready' })).toBeOnTheScreen();
});
