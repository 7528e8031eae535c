import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FileStore } from '../../src/services/file-store';
import type { PdfPrinter, PrintableDocument } from '../../src/services/pdf-printer';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from '../chromium';

const PRINT_TIMEOUT_MS = 60_000;

function readFontBase64(fontPath: string): string {
  return readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
}

/** Synchronous, so that it also completes under fake timers. */
function renderPdf({ html, pageWidthPoints, pageHeightPoints }: PrintableDocument): Uint8Array {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'pedigree-print-'));
  const htmlPath = join(workingDirectory, 'document.html');
  const pdfPath = join(workingDirectory, 'document.pdf');
  try {
    // Chromium has no command-line option for the page size.
    writeFileSync(htmlPath, `${html}<style>@page { size: ${pageWidthPoints}pt ${pageHeightPoints}pt }</style>`);
    execFileSync(
      findChromiumPath(),
      [
        ...CHROMIUM_ARGUMENTS,
        '--headless',
        '--host-resolver-rules=MAP * ~NOTFOUND',
        '--no-pdf-header-footer',
        `--user-data-dir=${join(workingDirectory, 'profile')}`,
        `--print-to-pdf=${pdfPath}`,
        htmlPath,
      ],
      { stdio: 'pipe', timeout: PRINT_TIMEOUT_MS },
    );
    return readFileSync(pdfPath);
  } finally {
    rmSync(workingDirectory, { recursive: true, force: true, maxRetries: 5 });
  }
}

/** Returns a PdfPrinter that writes real PDFs, with the app's fonts, through the system's Chromium. */
export function createChromiumPdfPrinter(fileStore: FileStore): PdfPrinter {
  return {
    loadFonts: async () => ({
      serifSemiBold: readFontBase64('fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
      sansRegular: readFontBase64('inter/400Regular/Inter_400Regular.ttf'),
      sansSemiBold: readFontBase64('inter/600SemiBold/Inter_600SemiBold.ttf'),
    }),
    printToFile: async (document, outputPath) => fileStore.writeBytes(outputPath, renderPdf(document)),
  };
}
