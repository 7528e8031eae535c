import type { PageElement, TextStyle } from '../../domain/documents/page-layout';
import { MAX_THUMBNAIL_COUNT } from '../../domain/documents/report';
import { PRINT_COLORS } from '../certificate/certificate-colors';
import { createParagraph } from '../layout/paragraphs';
import type { ReportContext } from './report-context';
import { getContentWidth, MUTED_STYLE, NAME_STYLE, PAGE_MARGIN, type ReportBlock, stackText } from './report-style';

const PANEL_HEIGHT = 50;
const GAP = 8;
const COUNT_STYLE: TextStyle = { ...NAME_STYLE, fontSize: 17, color: PRINT_COLORS.primary, textAlign: 'center' };
const LABEL_STYLE: TextStyle = { ...MUTED_STYLE, textAlign: 'center' };

const COUNT_LABELS = [
  ['total', 'report.scope.title'],
  ['male', 'list.sexes.male'],
  ['female', 'list.sexes.female'],
  ['living', 'list.living'],
  ['available', 'sales.status.available'],
  ['reserved', 'sales.status.reserved'],
  ['sold', 'sales.status.sold'],
] as const;

function layOutCounts({ counts, localizer, pageSize }: ReportContext, top: number): PageElement[] {
  const frame = { left: PAGE_MARGIN, top, width: getContentWidth(pageSize), height: PANEL_HEIGHT };
  const nonZeroLabels = COUNT_LABELS.filter(([name]) => counts[name] > 0);
  const cellWidth = frame.width / nonZeroLabels.length;
  const texts = nonZeroLabels.flatMap(([name, labelKey], index) => {
    const count = createParagraph([localizer.formatNumber(counts[name])], COUNT_STYLE);
    const stack = stackText([count, createParagraph([localizer.t(labelKey)], LABEL_STYLE)], cellWidth);
    return stack.positionLines({ left: frame.left + index * cellWidth, top: top + (PANEL_HEIGHT - stack.height) / 2 });
  });
  return [{ kind: 'box', frame, fillColor: PRINT_COLORS.background, cornerRadius: 10 }, ...texts];
}

/** The filter and the date, above a panel with the counts. */
export function measureSummary(context: ReportContext): ReportBlock {
  const { subtitle, hasThumbnails, localizer, pageSize } = context;
  const photoNote = hasThumbnails ? null : localizer.t('report.photosOmitted', { limit: MAX_THUMBNAIL_COUNT });
  const caption = stackText([createParagraph([subtitle, photoNote], MUTED_STYLE)], getContentWidth(pageSize));
  return {
    height: caption.height + PANEL_HEIGHT + 3 * GAP,
    positionElements: (top) => [
      ...caption.positionLines({ left: PAGE_MARGIN, top }),
      ...layOutCounts(context, top + caption.height + GAP),
    ],
  };
}
