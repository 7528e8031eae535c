import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { addPedigree, addRabbitFields, LONGEST_NAMES } from '../../../test/certificate-builders';
import { renderApp } from '../../../test/render-app';
import { FailureError } from '../../domain/failures/failure';
import { getSettings } from '../../operations/settings/get-settings';

async function renderExport({ generationCount = '', deviceLocale, animalFields } = {}) {
  const { services, addAnimal } = await createTestCollection({ deviceLocale });
  const animal = await addPedigree(addAnimal, animalFields ? 5 : 1, animalFields);
  const app = await renderApp(services, `/export?animalId=${animal.id}&generationCount=${generationCount}`);
  await screen.findByRole('button', { name: 'Share PDF' });
  return { services, ...app };
}

test('starts at the default generation count', async () => {
  await renderExport();

  expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
});

test('starts at the generation count in the route', async () => {
  await renderExport({ generationCount: 5 });

  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('offers the collection report as the other document', async () => {
  const { user } = await renderExport();

  await user.press(screen.getByRole('button', { name: /^Collection report/ }));

  expect(await screen.findByRole('heading', { name: 'Collection report' })).toBeOnTheScreen();
});

test('counts the known ancestors of the chosen generations', async () => {
  const { user } = await renderExport();

  await user.press(screen.getByRole('radio', { name: '3' }));

  expect(await screen.findByText('2 of 14 ancestors known')).toBeOnTheScreen();
});

test('draws the names of ancestors in the preview', async () => {
  await renderExport();

  const preview = screen.getByRole('img', { name: 'Preview of the certificate for Animal 1' });
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 358 } } });

  expect(within(preview).getByText('Animal 2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('preselects Letter in the United States', async () => {
  await renderExport({ deviceLocale: US_LOCALE });

  expect(screen.getByRole('radio', { name: 'US Letter' })).toBeChecked();
});

test('saves the chosen paper size', async () => {
  const { services, user } = await renderExport();

  await user.press(screen.getByRole('radio', { name: 'US Letter' }));
  await screen.findByRole('radio', { name: 'US Letter', checked: true });

  expect(await getSettings(services)).toMatchObject({ paperSize: 'letter' });
});

test('prints on the chosen paper size', async () => {
  const { services, user } = await renderExport();
  await user.press(screen.getByRole('radio', { name: 'US Letter' }));
  await screen.findByRole('radio', { name: 'US Letter', checked: true });

  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(services.pdfPrinter.printedDocuments).toMatchObject([{ pageWidthPoints: 792, pageHeightPoints: 612 }]),
  );
});

test('is busy while the PDF is being created', async () => {
  const { services, user } = await renderExport();
  jest.spyOn(services.pdfPrinter, 'printToFile').mockReturnValue(new Promise(jest.fn()));

  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  expect(await screen.findByRole('button', { name: 'Creating PDF…' })).toBeBusy();
});

test('closing the screen while printing cancels the export', async () => {
  const { services, user } = await renderExport();
  let finishPrinting;
  jest.spyOn(services.pdfPrinter, 'printToFile').mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await act(async () => finishPrinting());

  expect(shareFile).not.toHaveBeenCalled();
});

describe('after printing times out', () => {
  async function failToShare() {
    const { services, user, pressDialogButton } = await renderExport();
    jest.spyOn(services.pdfPrinter, 'printToFile').mockRejectedValueOnce(new FailureError({ code: 'printTimeout' }));
    await user.press(screen.getByRole('button', { name: 'Share PDF' }));
    return { services, user, alert: await pressDialogButton('OK') };
  }

  test('an alert says what to do', async () => {
    const { alert } = await failToShare();

    expect(alert.message).toBe('Creating the PDF took too long. Close other apps and try again.');
  });

  test('a second attempt shares the PDF', async () => {
    const { services, user } = await failToShare();

    await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  });
});

describe('with more text than one page holds', () => {
  const text = LONGEST_NAMES.Japanese;
  const animalFields = { name: text, breed: text, color: text, registrationNo: '0'.repeat(40) };
  const options = { generationCount: 5, animalFields };

  test('a notice replaces the preview', async () => {
    await renderExport(options);

    expect(screen.getByText('Too much text for one page')).toBeOnTheScreen();
  });

  test('sharing is disabled', async () => {
    await renderExport(options);

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  test('fewer generations enable sharing', async () => {
    const { user } = await renderExport(options);

    await user.press(screen.getByRole('radio', { name: '4' }));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled());
  });
});

test('saves the choice to print the COI', async () => {
  const { services, user } = await renderExport();

  await user.press(screen.getByRole('switch', { name: 'Print inbreeding (COI)' }));
  await screen.findByRole('switch', { name: 'Print inbreeding (COI)', checked: true });

  expect(await getSettings(services)).toMatchObject({ showCoiOnCertificate: true });
});

test('stops listing a field that was filled in through its link', async () => {
  const { services, tree, addAnimal } = await createTestCollection();
  await addRabbitFields(services, tree.defaultSpeciesId);
  const { user } = await renderApp(services, `/export?animalId=${(await addPedigree(addAnimal, 1)).id}`);

  await user.press(await screen.findByRole('button', { name: 'Animal 2, Missing: Ear number, Weight' }));
  await user.paste(await screen.findByLabelText('Ear number'), 'WB02');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Animal 2, Missing: Weight' })).toBeOnTheScreen();
});

test('says so if the animal has been deleted', async () => {
  const { services } = await createTestCollection();

  await renderApp(services, '/export?animalId=deleted');

  expect(await screen.findByText('This record has been deleted.')).toBeOnTheScreen();
});
