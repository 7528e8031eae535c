import type { Frame, SexSymbol, TextElement, TextStyle } from '../../domain/documents/page-layout';
import { scaleFontSize, type Density } from './density';
import { segmentPhrases, wrapText, type TextSegment } from './wrap-text';

/** The width of a sex symbol, including the space before it. */
export const SEX_SYMBOL_WIDTH_EM = 1.15;

export interface Paragraph {
  readonly segments: readonly TextSegment[];
  /** Its `fontSize` is the preferred size, which the density scales. */
  readonly style: TextStyle;
  /** Follows the last line. */
  readonly sexSymbol?: SexSymbol;
}

/** Paragraphs that are wrapped to one width but not yet positioned. */
export interface TextStack {
  readonly height: number;
  readonly lineCount: number;
  readonly positionLines: (origin: Pick<Frame, 'left' | 'top'>) => TextElement[];
}

/** Skips null phrases. A paragraph without phrases has no lines. */
export function createParagraph(phrases: readonly (string | null)[], style: TextStyle): Paragraph {
  const presentPhrases = phrases.filter((phrase) => phrase !== null);
  return { segments: segmentPhrases(presentPhrases, style.typeface), style };
}

export function stackParagraphs(paragraphs: readonly Paragraph[], width: number, density: Density): TextStack {
  const lines: TextElement[] = [];
  let stackHeight = 0;

  for (const { segments, style: preferredStyle, sexSymbol } of paragraphs) {
    const fontSize = scaleFontSize(preferredStyle.fontSize, density);
    const style = { ...preferredStyle, fontSize };
    const height = fontSize * density.lineHeight;
    const wrappedLines = wrapText(segments, width / fontSize - (sexSymbol ? SEX_SYMBOL_WIDTH_EM : 0));
    for (const line of wrappedLines) {
      lines.push({
        kind: 'text',
        frame: { left: 0, top: stackHeight, width, height },
        text: line.text,
        textWidth: line.width * fontSize,
        style,
        sexSymbol: line === wrappedLines[wrappedLines.length - 1] ? sexSymbol : undefined,
      });
      stackHeight += height;
    }
  }

  return {
    height: stackHeight,
    lineCount: lines.length,
    positionLines: ({ left, top }) =>
      lines.map((line) => ({ ...line, frame: { left, top: top + line.frame.top, width, height: line.frame.height } })),
  };
}

/** Centres `paragraphs` vertically in `frame`. Returns null if they are taller than `frame`. */
export function layOutParagraphs(paragraphs: readonly Paragraph[], frame: Frame, density: Density): TextElement[] | null {
  const stack = stackParagraphs(paragraphs, frame.width, density);
  if (stack.height > frame.height) return null;
  return stack.positionLines({ left: frame.left, top: frame.top + (frame.height - stack.height) / 2 });
}
