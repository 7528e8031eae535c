import type { FileStore, StoragePath } from '../../src/services/file-store';
import type { DocumentFonts, PdfPrinter, PrintableDocument } from '../../src/services/pdf-printer';

/** Writes each document's HTML as the output file. `createChromiumPdfPrinter` writes a real PDF. */
export class RecordingPdfPrinter implements PdfPrinter {
  readonly printedDocuments: PrintableDocument[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  loadFonts = async (): Promise<DocumentFonts> => ({ serifSemiBold: '', sansRegular: '', sansSemiBold: '' });

  printToFile = async (document: PrintableDocument, outputPath: StoragePath): Promise<void> => {
    await this.fileStore.writeBytes(outputPath, Buffer.from(document.html));
    this.printedDocuments.push(document);
  };
}
