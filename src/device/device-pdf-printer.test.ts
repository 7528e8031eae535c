import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from './device-pdf-printer';
import { createEmptyFile, getFile } from './storage-files';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4_LANDSCAPE = { html: '<p>Hazel</p>', pageWidthPoints: 841.89, pageHeightPoints: 595.28 };
const printer = createDevicePdfPrinter();

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockResolvedValue({ uri: 'file:///mock/cache/Print/uuid.pdf', base64: btoa('%PDF-1.7') });
});

afterEach(() => jest.useRealTimers());

test('writes the PDF at outputPath', async () => {
  await printer.printToFile(A4_LANDSCAPE, 'cache/exports/Hazel #1.pdf');

  expect(await getFile('cache/exports/Hazel #1.pdf').text()).toBe('%PDF-1.7');
});

test('rounds the page size to whole points', async () => {
  await printer.printToFile(A4_LANDSCAPE, 'cache/a.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 842, height: 595 }));
});

test('ignores the system font size', async () => {
  await printer.printToFile(A4_LANDSCAPE, 'cache/a.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('rejects with the printTimeout failure after 60 seconds without a result', async () => {
  printToFileAsync.mockReturnValue(new Promise(jest.fn()));

  const printing = printer.printToFile(A4_LANDSCAPE, 'cache/a.pdf');
  jest.advanceTimersByTime(60_000);

  await expect(printing).rejects.toMatchObject({ failure: { code: 'printTimeout' } });
});

test('extends the timeout for a document of 2 MB', () => {
  printToFileAsync.mockReturnValue(new Promise(jest.fn()));
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValueOnce(0);

  void printer.printToFile({ ...A4_LANDSCAPE, html: ' '.repeat(2_000_000) }, 'cache/a.pdf');

  expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 90_000);
  setTimeoutSpy.mockRestore();
});

test("reads each font from its asset's local file", async () => {
  const fontFile = createEmptyFile('cache/font.ttf');
  fontFile.write(Uint8Array.of(1, 2, 3));
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) });

  expect(await printer.loadFonts()).toEqual({ serifSemiBold: 'AQID', sansRegular: 'AQID', sansSemiBold: 'AQID' });
});
