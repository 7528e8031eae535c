import { toBaseFileName } from '../../domain/documents/file-name';
import { findReportFailure, type ReportRequest } from '../../domain/documents/report';
import { FailureError } from '../../domain/failures/failure';
import { createStepMonitor, type ProgressMonitor, reportProgress } from '../../domain/progress';
import { buildPageHtml, joinPages } from '../../formats/html/paged-document';
import type { SafeHtml } from '../../formats/html/safe-html';
import type { ReportContext } from '../../formats/report/report-context';
import { layOutPage, paginateRows } from '../../formats/report/report-pages';
import type { ReportBlock } from '../../formats/report/report-style';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import { countFilteredAnimals } from '../animals/list-animals';
import { sharePdf } from '../export/share-pdf';
import { loadReportContext, loadReportRows } from './load-report';

const BATCH_SIZE = 100;
/** The progress at the end of each step. Printing, which reports none, takes the rest. */
const MEASURED_FRACTION = 0.45;
const SERIALIZED_FRACTION = 0.85;

async function buildPages(
  monitor: ProgressMonitor,
  context: ReportContext,
  rows: readonly ReportBlock[],
): Promise<SafeHtml[]> {
  const pages = paginateRows(rows, context);
  const body: SafeHtml[] = [];
  for (const blocks of pages) {
    const pageLabel = context.localizer.t('report.pageNumber', {
      pageNumber: body.length + 1,
      pageCount: pages.length,
    });
    body.push(buildPageHtml(layOutPage(blocks, context, pageLabel)));
    await reportProgress(monitor, body.length / pages.length);
  }
  return body;
}

/** Opens the share sheet with the collection report of `request.filter`. */
export async function shareReport(
  services: Services,
  monitor: ProgressMonitor,
  localizer: Localizer,
  request: ReportRequest,
): Promise<void> {
  const animalCount = await countFilteredAnimals(services, request.filter);
  const failure = findReportFailure(animalCount);
  if (failure) throw new FailureError(failure);

  const context = await loadReportContext(services, localizer, request);
  const rows: ReportBlock[] = [];
  for (let offset = 0; offset < animalCount; offset += BATCH_SIZE) {
    await reportProgress(monitor, (MEASURED_FRACTION * offset) / animalCount);
    rows.push(...(await loadReportRows(services, context, request.filter, { offset, limit: BATCH_SIZE })));
  }

  const title = `${context.treeName} - ${context.heading}`;
  const document = joinPages({
    title,
    language: localizer.language,
    pageSize: context.pageSize,
    fonts: await services.pdfPrinter.loadFonts(),
    body: await buildPages(createStepMonitor(monitor, MEASURED_FRACTION, SERIALIZED_FRACTION), context, rows),
  });
  await sharePdf(services, document, toBaseFileName(title, context.heading), monitor.signal);
}
