import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function openProfileFromExport() {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  const app = await renderApp(services, `/export?animalId=${animal.id}`);
  await app.user.press(await screen.findByRole('button', { name: /Breeder profile/ }));
  return { services, ...app };
}

async function saveBreederName(user, breederName) {
  await user.paste(await screen.findByLabelText('Your name'), breederName);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('Export shows the saved profile', async () => {
  const { user } = await openProfileFromExport();

  await saveBreederName(user, 'Hannah Whitlock');

  expect(await screen.findByRole('button', { name: /Hannah Whitlock/ })).toBeOnTheScreen();
});

test('the next certificate has the saved profile', async () => {
  const { services, user } = await openProfileFromExport();
  await saveBreederName(user, 'Hannah Whitlock');
  await screen.findByRole('button', { name: /Hannah Whitlock/ });

  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  await waitFor(() => expect(services.pdfPrinter.printedDocuments[0].html).toContain('Hannah Whitlock'));
});

test('shows the length limit beside a name that exceeds it', async () => {
  const { user } = await openProfileFromExport();

  await saveBreederName(user, 'a'.repeat(61));

  expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  const { user, pressDialogButton } = await openProfileFromExport();
  await user.paste(await screen.findByLabelText('Address'), '12 Mill Lane');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await pressDialogButton('Keep editing')).toMatchObject({ title: 'Discard your changes?' });
});
