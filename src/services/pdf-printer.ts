import type { StoragePath } from './file-store';

/** Base64 TrueType data of the typefaces that documents embed. */
export interface DocumentFonts {
  readonly serifSemiBold: string;
  readonly sansRegular: string;
  readonly sansSemiBold: string;
}

export interface PrintableDocument {
  /** A complete HTML document whose images and fonts are data URIs. */
  readonly html: string;
  readonly pageWidthPoints: number;
  readonly pageHeightPoints: number;
}

export interface PdfPrinter {
  readonly loadFonts: () => Promise<DocumentFonts>;
  /** Renders `document` to a new file at `outputPath`. Rejects with the `printTimeout` failure if rendering stalls. */
  readonly printToFile: (document: PrintableDocument, outputPath: StoragePath) => Promise<void>;
}
