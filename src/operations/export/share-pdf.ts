import { toBaseFileName } from '../../domain/documents/file-name';
import type { ProgressMonitor } from '../../domain/progress';
import { buildPagedDocument, type PagedDocument } from '../../formats/html/paged-document';
import type { Localizer } from '../../i18n/localizer';
import type { PrintableDocument } from '../../services/pdf-printer';
import type { Services } from '../../services/services';
import { createExportPath } from './export-path';

/** Prints `document`, then opens the share sheet unless `signal` was aborted meanwhile. */
export async function sharePdf(
  services: Services,
  document: PrintableDocument,
  baseFileName: string,
  signal?: ProgressMonitor['signal'],
): Promise<void> {
  const outputPath = createExportPath(services, `${baseFileName}.pdf`);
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
