import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

test('a malformed filter parameter shares the whole tree', async () => {
  const { services } = await createTestCollection({ animalCount: 2 });
  const { user } = await renderApp(services, '/report?filter=malformed');

  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Holland Lops - Collection report.pdf' }]),
  );
});

test('an empty sale list cannot be shared', async () => {
  const { user } = await renderApp((await createTestCollection({ animalCount: 1 })).services, '/report');

  await user.press(await screen.findByRole('radio', { name: /Sale list/ }));
  await screen.findByText('There is no animal to list. Choose other animals below.');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('Cancel during printing shares nothing', async () => {
  const { services } = await createTestCollection({ animalCount: 1 });
  let finishPrinting;
  services.pdfPrinter.printToFile = () => new Promise((resolve) => (finishPrinting = resolve));
  const { user } = await renderApp(services, '/report');
  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));
  await waitFor(() => expect(finishPrinting).toBeDefined());

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await act(async () => finishPrinting());
  await screen.findByRole('button', { name: 'Share PDF', busy: false });

  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(services.dialogs.openRequest).toBeNull();
});
