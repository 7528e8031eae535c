import type { BoxElement, PageElement, Size, TextStyle } from '../../domain/documents/page-layout';
import { PRINT_COLORS } from '../certificate/certificate-colors';
import type { Density } from '../layout/density';
import { type Paragraph, stackParagraphs, type TextStack } from '../layout/paragraphs';

export const PAGE_MARGIN = 36;

export const BODY_STYLE: TextStyle = { typeface: 'sansRegular', fontSize: 8, color: PRINT_COLORS.text };
export const MUTED_STYLE: TextStyle = { ...BODY_STYLE, color: PRINT_COLORS.textMuted };
export const STRONG_STYLE: TextStyle = { ...BODY_STYLE, typeface: 'sansSemiBold' };
export const NAME_STYLE: TextStyle = { typeface: 'serifSemiBold', fontSize: 9.5, color: PRINT_COLORS.text };

const DENSITY: Density = { fontScale: 1, lineHeight: 1.35, spacingScale: 1, minimumWidthRatio: 1 };
const WORD_BREAKING_DENSITY: Density = { ...DENSITY, isTightest: true };

/** Content that spans the page's width. It is measured but not yet positioned. */
export interface ReportBlock {
  readonly height: number;
  readonly positionElements: (top: number) => PageElement[];
}

export function getContentWidth(pageSize: Size): number {
  return pageSize.width - 2 * PAGE_MARGIN;
}

/** Wraps `paragraphs` at full size. Lines break inside words only if a word is wider than `width`. */
export function stackText(paragraphs: readonly Paragraph[], width: number): TextStack {
  const stack = stackParagraphs(paragraphs, width, DENSITY);
  return stack.height === Infinity ? stackParagraphs(paragraphs, width, WORD_BREAKING_DENSITY) : stack;
}

export function createRule(pageSize: Size, top: number, height = 0.75, fillColor = PRINT_COLORS.border): BoxElement {
  return { kind: 'box', frame: { left: PAGE_MARGIN, top, width: getContentWidth(pageSize), height }, fillColor };
}
