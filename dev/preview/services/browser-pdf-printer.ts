import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

import type { FileStore } from '../../../src/services/file-store';
import type { PdfPrinter } from '../../../src/services/pdf-printer';
import { encodeBase64 } from './encode-base64';
import type { PreviewOutput } from './preview-output';

async function fetchFont(fontModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(fontModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** A page cannot create a PDF, so the output file is the HTML, which the share sheet passes to the print dialog. */
export async function createBrowserPdfPrinter(fileStore: FileStore, output: PreviewOutput): Promise<PdfPrinter> {
  // Fetched at start-up, so that printing works offline as it does on a phone.
  const [serifSemiBold, sansRegular, sansSemiBold] = await Promise.all([
    fetchFont(Fraunces_600SemiBold),
    fetchFont(Inter_400Regular),
    fetchFont(Inter_600SemiBold),
  ]);
  return {
    loadFonts: async () => ({
      serifSemiBold: encodeBase64(serifSemiBold),
      sansRegular: encodeBase64(sansRegular),
      sansSemiBold: encodeBase64(sansSemiBold),
    }),
    printToFile: async (document, outputPath) => {
      const pageStyle = `<style>@page { size: ${document.pageWidthPoints}pt ${document.pageHeightPoints}pt }</style>`;
      await fileStore.writeBytes(outputPath, new TextEncoder().encode(document.html + pageStyle));
      output.lastDocument = document;
    },
  };
}
