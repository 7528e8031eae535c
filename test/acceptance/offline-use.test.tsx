import { Socket } from 'node:net';

import { screen, waitFor } from '@testing-library/react-native';

import { createPurchaseService } from '../../src/purchases/create-purchase-service';
import { createTestCollection } from '../builders';
import { createPhotoFixture } from '../photo-builders';
import { listPdfImageSizes, readPdf } from '../read-pdf';
import { renderApp } from '../render-app';
import { createChromiumPdfPrinter } from '../services/chromium-pdf-printer';

const NETWORK_GLOBAL_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const failNetworkCall = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeAll(() => {
  for (const name of NETWORK_GLOBAL_NAMES) globalThis[name] = failNetworkCall;
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(failNetworkCall);
});

afterAll(() => jest.restoreAllMocks());

async function exportNewAnimalWithPhoto() {
  const { services } = await createTestCollection({ isPremium: false });
  services.photoPicker.setNextPhotos([await createPhotoFixture(64, 64)]);
  const { user, pressDialogButton } = await renderApp({
    ...services,
    pdfPrinter: createChromiumPdfPrinter(services.fileStore),
    purchaseService: createPurchaseService({
      ...services,
      serverUrl: 'https://purchases.invalid',
      checkoutBrowser: { showCheckout: failNetworkCall },
    }),
  });

  await user.press((await screen.findAllByRole('button', { name: 'Add animal' }))[0]);
  await user.paste(await screen.findByLabelText('Name'), 'Clover');
  await user.press(screen.getByRole('button', { name: 'Add photos' }));
  await pressDialogButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await user.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
  await user.press(await screen.findByRole('button', { name: /Clover/ }));
  await user.press(await screen.findByRole('button', { name: 'Export PDF' }));
  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return services.shareSheet.sharedFiles[0].bytes;
}

describe('acceptance 12: offline use', () => {
  test('exports the new animal', async () => {
    expect(readPdf(await exportNewAnimalWithPhoto()).text).toContain('Clover');
  });

  test('prints its photo', async () => {
    expect(listPdfImageSizes(await exportNewAnimalWithPhoto())).toContainEqual({ width: 64, height: 64 });
  });

  test('makes no network call', async () => {
    await exportNewAnimalWithPhoto();

    expect(failNetworkCall).not.toHaveBeenCalled();
  });
});
