import { readPdf } from '../read-pdf';
import { createChromiumPdfPrinter } from './chromium-pdf-printer';
import { createTestServices } from './create-test-services';

test('writes a readable PDF under fake timers', async () => {
  jest.useFakeTimers();
  const { fileStore } = createTestServices();
  const html = '<!doctype html><meta charset="utf-8"><p>Häsin Hazel</p>';

  await createChromiumPdfPrinter(fileStore).printToFile(
    { html, pageWidthPoints: 792, pageHeightPoints: 612 },
    'cache/a.pdf',
  );

  expect(readPdf(await fileStore.readBytes('cache/a.pdf'))).toEqual({
    text: 'Häsin Hazel',
    pageCount: 1,
    pageWidthPoints: 792,
    pageHeightPoints: 612,
  });
});
