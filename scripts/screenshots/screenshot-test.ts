import { mkdir, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import type { Page, TestInfo } from '@playwright/test';

import type { PrintableDocument } from '../../src/services/pdf-printer';
import { test as previewTest } from '../../test/browser/preview-test';
import { REPOSITORY_ROOT } from '../expo-cli';

const POINTS_PER_INCH = 72;
const FRAME_INTERVAL_MS = 200;
const MAX_FRAME_COUNT = 10;

interface ScreenshotFixtures {
  /** Writes `screenshots/VARIANT/SUBJECT-name.png`. */
  readonly captureScreen: (name: string) => Promise<void>;
  /** Writes the document that `startExport` makes the app print to `screenshots/VARIANT/SUBJECT-name.pdf`. */
  readonly capturePdf: (name: string, startExport: () => Promise<void>) => Promise<void>;
}

async function writeOutputFile({ file, project }: TestInfo, fileName: string, content: Buffer): Promise<void> {
  const subject = basename(file, '.screenshots.ts');
  const outputPath = join(REPOSITORY_ROOT, 'screenshots', project.name, `${subject}-${fileName}`);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}

/** Returns the first screenshot that equals the one before it, or the last if the screen keeps changing. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function recordPrintedDocument(page: Page, startExport: () => Promise<void>): Promise<PrintableDocument> {
  await page.evaluate(() => (window.previewOutput.lastDocument = null));
  await startExport();
  const documentHandle = await page.waitForFunction(() => window.previewOutput.lastDocument);
  return (await documentHandle.jsonValue()) as PrintableDocument;
}

async function renderPdf(page: Page, { html, pageWidthPoints, pageHeightPoints }: PrintableDocument): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({
    width: `${pageWidthPoints / POINTS_PER_INCH}in`,
    height: `${pageHeightPoints / POINTS_PER_INCH}in`,
  });
}

export const test = previewTest.extend<ScreenshotFixtures>({
  captureScreen: ({ page }, provideFixture, testInfo) =>
    provideFixture(async (name) => writeOutputFile(testInfo, `${name}.png`, await takeStableScreenshot(page))),

  capturePdf: ({ page, context }, provideFixture, testInfo) =>
    provideFixture(async (name, startExport) => {
      const printedDocument = await recordPrintedDocument(page, startExport);
      const printPage = await context.newPage();
      await writeOutputFile(testInfo, `${name}.pdf`, await renderPdf(printPage, printedDocument));
      await printPage.close();
    }),
});
