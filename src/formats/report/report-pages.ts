import type { PageElement, PageLayout } from '../../domain/documents/page-layout';
import { layOutLetterhead } from '../certificate/letterhead';
import { createParagraph } from '../layout/paragraphs';
import type { ReportContext } from './report-context';
import { getContentWidth, MUTED_STYLE, PAGE_MARGIN, type ReportBlock, stackText } from './report-style';
import { measureSummary } from './report-summary';
import { measureColumnHeadings } from './report-table';

/** The first fits an ordinary breeder profile, and the last fits the longest. */
const LETTERHEAD_HEIGHTS = [46, 72, 110];
const FOOTER_HEIGHT = 14;
const PAGE_NUMBER_WIDTH = 90;

function measureLetterhead({ heading, treeName, breeder, pageSize }: ReportContext): ReportBlock {
  for (const height of LETTERHEAD_HEIGHTS) {
    const frame = { left: PAGE_MARGIN, top: PAGE_MARGIN, width: getContentWidth(pageSize), height };
    const elements = layOutLetterhead({ heading, title: treeName, breeder }, frame);
    if (elements) return { height, positionElements: () => elements };
  }
  throw new Error(`The letterhead of treeName "${treeName}" fits none of LETTERHEAD_HEIGHTS.`);
}

function sumHeights(blocks: readonly ReportBlock[]): number {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

/** Returns the blocks of each page. A row that does not fit starts the next page, below the column headings. */
export function paginateRows(
  rows: readonly ReportBlock[],
  context: ReportContext,
): [ReportBlock[], ...ReportBlock[][]] {
  const availableHeight = context.pageSize.height - 2 * PAGE_MARGIN - FOOTER_HEIGHT;
  const columnHeadings = measureColumnHeadings(context);
  let page = [measureLetterhead(context), measureSummary(context), columnHeadings];
  const pages: [ReportBlock[], ...ReportBlock[][]] = [page];
  for (const row of rows) {
    if (sumHeights(page) + row.height > availableHeight) {
      page = [columnHeadings];
      pages.push(page);
    }
    page.push(row);
  }
  return pages;
}

function layOutFooter({ treeName, heading, pageSize }: ReportContext, pageLabel: string | null): PageElement[] {
  const top = pageSize.height - PAGE_MARGIN - FOOTER_HEIGHT / 2;
  const titleWidth = getContentWidth(pageSize) - PAGE_NUMBER_WIDTH;
  const title = stackText([createParagraph([treeName, heading], MUTED_STYLE)], titleWidth);
  const label = stackText([createParagraph([pageLabel], { ...MUTED_STYLE, textAlign: 'right' })], PAGE_NUMBER_WIDTH);
  return [
    ...title.positionLines({ left: PAGE_MARGIN, top }),
    ...label.positionLines({ left: PAGE_MARGIN + titleWidth, top }),
  ];
}

/** `pageLabel` is the page number as text, or null in a preview. */
export function layOutPage(
  blocks: readonly ReportBlock[],
  context: ReportContext,
  pageLabel: string | null,
): PageLayout {
  const elements: PageElement[] = [];
  let top = PAGE_MARGIN;
  for (const block of blocks) {
    elements.push(...block.positionElements(top));
    top += block.height;
  }
  return { ...context.pageSize, elements: [...elements, ...layOutFooter(context, pageLabel)] };
}
