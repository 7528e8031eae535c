import type { PageLayout } from '../../domain/documents/page-layout';
import { findReportFailure, type ReportFailure, type ReportRequest } from '../../domain/documents/report';
import { layOutPage, paginateRows } from '../../formats/report/report-pages';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import { countFilteredAnimals } from '../animals/list-animals';
import { loadReportContext, loadReportRows } from './load-report';

/** Enough rows of two lines to fill the first page. */
const PREVIEW_ROW_COUNT = 20;

export type ReportPreview =
  | { readonly failure: ReportFailure }
  | { readonly failure: null; readonly firstPage: PageLayout; readonly hasThumbnails: boolean };

export async function previewReport(
  services: Services,
  localizer: Localizer,
  request: ReportRequest,
): Promise<ReportPreview> {
  const failure = findReportFailure(await countFilteredAnimals(services, request.filter));
  if (failure) return { failure };
  const context = await loadReportContext(services, localizer, request);
  const rows = await loadReportRows(services, context, request.filter, { offset: 0, limit: PREVIEW_ROW_COUNT });
  const [blocks] = paginateRows(rows, context);
  return { failure, firstPage: layOutPage(blocks, context, null), hasThumbnails: context.hasThumbnails };
}
