import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type FilePrintResult, printToFileAsync } from 'expo-print';

import { FailureError } from '../domain/failures/failure';
import type { PdfPrinter, PrintableDocument } from '../services/pdf-printer';
import { saveGeneratedFile } from './storage-files';
import { runFileWrite } from './storage-full';

const BASE_TIMEOUT_MS = 60_000;
/** A report of 5,000 animals is about 11 MB of HTML. */
const TIMEOUT_MS_PER_MEGABYTE = 15_000;

async function loadFontBase64(fontModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(fontModule).downloadAsync();
  if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
  return new File(localUri).base64();
}

/** Needs a timeout because expo-print never settles if the system terminates its web view. */
function renderPdf({ html, pageWidthPoints, pageHeightPoints }: PrintableDocument): Promise<FilePrintResult> {
  const options = {
    html,
    // Android takes integers.
    width: Math.round(pageWidthPoints),
    height: Math.round(pageHeightPoints),
    // Android otherwise scales the text by the system font size.
    textZoom: 100,
    base64: true,
  };
  const timeoutMs = BASE_TIMEOUT_MS + Math.floor(html.length / 1_000_000) * TIMEOUT_MS_PER_MEGABYTE;
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new FailureError({ code: 'printTimeout' })), timeoutMs);
    runFileWrite(() => printToFileAsync(options))
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    loadFonts: async () => ({
      serifSemiBold: await loadFontBase64(Fraunces_600SemiBold),
      sansRegular: await loadFontBase64(Inter_400Regular),
      sansSemiBold: await loadFontBase64(Inter_600SemiBold),
    }),
    printToFile: async (document, outputPath) => saveGeneratedFile(await renderPdf(document), outputPath),
  };
}
