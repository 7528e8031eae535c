import type { Frame, SexSymbol, TextElement, TextStyle } from '../../domain/documents/page-layout';
import { type Density, scaleFontSize } from './density';
import type { CreateElements } from './lay-out-row';
import { createPhrase, type MeasuredText, type Phrase, wrapPhrases } from './wrap-text';

/** The width of a sex symbol, including the space before it. */
export const SEX_SYMBOL_WIDTH_EM = 1.15;

export interface Paragraph {
  readonly phrases: readonly Phrase[];
  /** Its `fontSize` is the preferred size, which the density scales. */
  readonly style: TextStyle;
  /** Follows the last line, except at the tightest density. */
  readonly sexSymbol?: SexSymbol;
}

interface WrappedParagraph extends Omit<Paragraph, 'phrases'> {
  readonly lines: readonly MeasuredText[];
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly topOffset: number;
}

/** Paragraphs that are wrapped to one width but not yet positioned. */
export interface TextStack {
  /** Infinity if a word is wider than the stack. */
  readonly height: number;
  readonly positionLines: (origin: Pick<Frame, 'left' | 'top'>) => TextElement[];
}

/** Skips null texts. A paragraph without text has no lines. */
export function createParagraph(texts: readonly (string | null)[], style: TextStyle): Paragraph {
  return { phrases: texts.filter((text) => text !== null).map((text) => createPhrase(text, style)), style };
}

function positionParagraph(paragraph: WrappedParagraph, { left, top, width }: Omit<Frame, 'height'>): TextElement[] {
  const { lines, fontSize, lineHeight, topOffset, sexSymbol } = paragraph;
  const style = { ...paragraph.style, fontSize };
  return lines.map((line, index) => ({
    kind: 'text',
    frame: { left, top: top + topOffset + index * lineHeight, width, height: lineHeight },
    text: line.text,
    textWidth: line.width * fontSize,
    style,
    sexSymbol: index === lines.length - 1 ? sexSymbol : undefined,
  }));
}

export function stackParagraphs(paragraphs: readonly Paragraph[], width: number, density: Density): TextStack {
  const wrappedParagraphs: WrappedParagraph[] = [];
  let height = 0;
  for (const { phrases, style, sexSymbol: preferredSymbol } of paragraphs) {
    if (phrases.length === 0) continue;
    const sexSymbol = density.isTightest ? undefined : preferredSymbol;
    const fontSize = scaleFontSize(style.fontSize, density);
    const lineHeight = fontSize * density.lineHeight;
    const maximumWidth = width / fontSize - (sexSymbol ? SEX_SYMBOL_WIDTH_EM : 0);
    const lines = wrapPhrases(phrases, maximumWidth, density);
    wrappedParagraphs.push({ lines, style, fontSize, lineHeight, topOffset: height, sexSymbol });
    height += lines.some((line) => line.width > maximumWidth) ? Infinity : lines.length * lineHeight;
  }
  return {
    height,
    positionLines: ({ left, top }) =>
      wrappedParagraphs.flatMap((paragraph) => positionParagraph(paragraph, { left, top, width })),
  };
}

/** Centres `paragraphs` vertically in `frame`. Returns null if they do not fit. */
export function layOutParagraphs(
  paragraphs: readonly Paragraph[],
  frame: Frame,
  density: Density,
): CreateElements | null {
  const stack = stackParagraphs(paragraphs, frame.width, density);
  if (stack.height > frame.height) return null;
  return () => stack.positionLines({ left: frame.left, top: frame.top + (frame.height - stack.height) / 2 });
}
