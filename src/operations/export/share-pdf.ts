import { toBaseFileName } from '../../domain/documents/file-name';
import type { ProgressMonitor } from '../../domain/progress';
import { buildPagedDocument, type PagedDocument } from '../../formats/html/paged-document';
import type { Localizer } from '../../i18n/localizer';
import type { StoragePath } from '../../services/file-store';
import type { PrintableDocument } from '../../services/pdf-printer';
import type { Services } from '../../services/services';

/** Prints `document`, then opens the share sheet unless `signal` was aborted meanwhile. */
export async function sharePdf(
  services: Services,
  document: PrintableDocument,
  baseFileName: string,
  signal?: ProgressMonitor['signal'],
): Promise<void> {
  // Each export has its own directory, because a receiving app may read an earlier file after the share sheet closes.
  const outputPath: StoragePath = `cache/exports/${services.cryptography.generateUuid()}/${baseFileName}.pdf`;
  await services.pdfPrinter.printToFile(document, outputPath);
  if (!signal?.aborted) await services.shareSheet.shareFile(outputPath, 'pdf');
}

/** Opens the share sheet with `pages` as one PDF that is named after `title`. */
export async function sharePages(
  services: Services,
  { language, t }: Localizer,
  { title, pages }: Omit<PagedDocument, 'language'>,
  signal?: ProgressMonitor['signal'],
): Promise<void> {
  const document = buildPagedDocument({ title, language, pages }, await services.pdfPrinter.loadFonts());
  await sharePdf(services, document, toBaseFileName(title, t('certificate.export.fallbackFileName')), signal);
}
