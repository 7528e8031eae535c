import {
  type Frame,
  insetFrame,
  LANDSCAPE_PAGE_SIZES,
  type PageElement,
  type PageLayout,
} from '../../domain/documents/page-layout';
import type { GenerationCount, PaperSize } from '../../domain/settings/settings';
import type { Localizer } from '../../i18n/localizer';
import { layOutRow } from '../layout/lay-out-row';
import { createAncestorColumn } from './ancestor-column';
import { GENERATIONS, translateAncestorLabels } from './ancestor-text';
import type { Certificate } from './certificate';
import { PRINT_COLORS } from './certificate-colors';
import { layOutFooter } from './certificate-footer';
import { layOutHeader } from './certificate-header';
import { createSubjectCard } from './subject-card';

/** A quarter of an inch, which is outside the unprintable edge of common printers. */
const BORDER_INSET = 18;
const HEADER_HEIGHT = 44;

interface PageSpacing {
  readonly horizontalMargin: number;
  readonly verticalMargin: number;
  readonly headerGap: number;
  readonly footerHeight: number;
  readonly columnGap: number;
  readonly rowGap: number;
}

/**
 * At 5 generations, the spacing leaves each of the 32 last cells on A4 just tall enough for two lines of 6 pt text,
 * which a name of 80 full-width characters needs.
 */
const PAGE_SPACINGS: Record<GenerationCount, PageSpacing> = {
  3: { horizontalMargin: 40, verticalMargin: 35, headerGap: 8, footerHeight: 42, columnGap: 7, rowGap: 4.5 },
  4: { horizontalMargin: 36, verticalMargin: 32, headerGap: 6, footerHeight: 36, columnGap: 5, rowGap: 3 },
  5: { horizontalMargin: 30, verticalMargin: 29, headerGap: 3, footerHeight: 30, columnGap: 3, rowGap: 1.5 },
};

function layOutBorder(page: Frame): PageElement[] {
  const outerFrame = insetFrame(page, BORDER_INSET, BORDER_INSET);
  return [
    { kind: 'box', frame: outerFrame, border: { color: PRINT_COLORS.primary, width: 1.5 } },
    { kind: 'box', frame: insetFrame(outerFrame, 3.75, 3.75), border: { color: PRINT_COLORS.chartEdge, width: 0.75 } },
  ];
}

function layOutPedigree(certificate: Certificate, frame: Frame, localizer: Localizer): PageElement[] | null {
  const { columnGap, rowGap } = PAGE_SPACINGS[certificate.generationCount];
  const labels = translateAncestorLabels(localizer);
  const ancestorColumns = GENERATIONS.slice(0, certificate.generationCount).map((generation) =>
    createAncestorColumn(certificate, generation, rowGap, labels, localizer),
  );
  const columns = [createSubjectCard(certificate, localizer), ...ancestorColumns];
  const blocks = columns.map((layOutContent) => ({ widthWeight: 1, layOutContent }));
  return layOutRow(blocks, frame, columnGap);
}

/** Returns null if the text of `certificate` does not fit one page at the minimum font size. It never clips text. */
export function layOutCertificate(
  certificate: Certificate,
  paperSize: PaperSize,
  localizer: Localizer,
): PageLayout | null {
  const pageSize = LANDSCAPE_PAGE_SIZES[paperSize];
  const { horizontalMargin, verticalMargin, headerGap, footerHeight } = PAGE_SPACINGS[certificate.generationCount];
  const page = { left: 0, top: 0, ...pageSize };
  const content = insetFrame(page, horizontalMargin, verticalMargin);
  const pedigreeTop = content.top + HEADER_HEIGHT + headerGap;
  const footerTop = content.top + content.height - footerHeight;

  const header = layOutHeader(certificate, { ...content, height: HEADER_HEIGHT }, localizer);
  const pedigreeFrame = { ...content, top: pedigreeTop, height: footerTop - pedigreeTop };
  const pedigree = layOutPedigree(certificate, pedigreeFrame, localizer);
  const footer = layOutFooter(certificate, { ...content, top: footerTop, height: footerHeight }, localizer);
  if (!header || !pedigree || !footer) return null;
  return { ...pageSize, elements: [...layOutBorder(page), ...header, ...pedigree, ...footer] };
}
