import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../builders';
import { readPdf } from '../read-pdf';
import { renderApp } from '../render-app';
import { createChromiumPdfPrinter } from '../services/chromium-pdf-printer';

async function exportCertificate() {
  const { services, addAnimal } = await createTestCollection({ isPremium: false });
  const grandsire = await addAnimal('Oakley', { sex: 'male' });
  const sire = await addAnimal('Barley', { sex: 'male', sireId: grandsire.id });
  const dam = await addAnimal('Hazel', { sex: 'female' });
  await addAnimal('Clover', { sireId: sire.id, damId: dam.id });
  const { user } = await renderApp({ ...services, pdfPrinter: createChromiumPdfPrinter(services.fileStore) });

  await user.press(await screen.findByRole('button', { name: /Clover/ }));
  await user.press(await screen.findByRole('button', { name: 'Export PDF' }));
  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  return services.shareSheet.sharedFiles[0];
}

describe('acceptance 10: PDF certificate', () => {
  test('opens in the share sheet under the name of the animal', async () => {
    expect(await exportCertificate()).toMatchObject({ fileName: 'Clover.pdf', fileType: 'pdf' });
  });

  test('contains the ancestor names', async () => {
    const { bytes } = await exportCertificate();

    expect(readPdf(bytes).text).toMatch(/SIRE Barley .*DAM Hazel GRANDSIRE Oakley/);
  });
});
