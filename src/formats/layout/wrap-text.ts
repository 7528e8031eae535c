import type { Font } from '../../domain/documents/page-layout';
import type { Density } from './density';
import { hasFullWidthCharacter, measureText } from './measure-text';

const PHRASE_SEPARATOR = ' · ';
const CHARACTER_WITH_MARKS_PATTERN = /.\p{M}*/gu;

/** A longer run of characters is a code or an address rather than a word, and a line may break anywhere in it. */
const MAX_WORD_LENGTH = 20;

export interface MeasuredText {
  readonly text: string;
  /** In em. */
  readonly width: number;
}

interface TextSegment extends MeasuredText {
  /** Precedes the segment, except at the start of a line. */
  readonly separator: MeasuredText;
}

export interface Phrase extends TextSegment {
  readonly font: Font;
  /** The words, or the characters of a word that can break anywhere. */
  readonly segments: readonly TextSegment[];
}

const NO_SEPARATOR: MeasuredText = { text: '', width: 0 };

function createSegment(text: string, separator: MeasuredText, font: Font): TextSegment {
  return { text, width: measureText(text, font), separator };
}

function splitIntoCharacters({ text, separator }: TextSegment, font: Font): TextSegment[] {
  const characters = text.match(CHARACTER_WITH_MARKS_PATTERN) ?? [];
  return characters.map((character, index) => createSegment(character, index === 0 ? separator : NO_SEPARATOR, font));
}

/** Measures `text` once, so that `wrapPhrases` can try many widths. */
export function createPhrase(text: string, font: Font): Phrase {
  const separator = createSegment(PHRASE_SEPARATOR, NO_SEPARATOR, font);
  const space = createSegment(' ', NO_SEPARATOR, font);
  const words = text.split(/\s+/);
  const segments = words.flatMap((word, index) => {
    const segment = createSegment(word, index === 0 ? separator : space, font);
    return word.length > MAX_WORD_LENGTH || hasFullWidthCharacter(word) ? splitIntoCharacters(segment, font) : segment;
  });
  const width = segments.reduce((sum, segment) => sum + segment.separator.width + segment.width, -separator.width);
  return { text: words.join(' '), width, separator, font, segments };
}

/** A phrase stays whole if it fits a line. Only the tightest density breaks a word that is wider than a line. */
function listUnbrokenSegments(phrase: Phrase, maximumWidth: number, density: Density): readonly TextSegment[] {
  const { width, segments, font } = phrase;
  if (!density.isTightest) return width > maximumWidth ? segments : [phrase];
  return segments.flatMap((segment) => (segment.width > maximumWidth ? splitIntoCharacters(segment, font) : segment));
}

/**
 * Fills lines of `maximumWidth` em, joining the phrases on a line with a middle dot.
 * An unbroken word that is wider than `maximumWidth` makes its line wider too.
 */
export function wrapPhrases(phrases: readonly Phrase[], maximumWidth: number, density: Density): MeasuredText[] {
  const lines: MeasuredText[] = [];
  let line: { text: string; width: number } | undefined;
  for (const phrase of phrases) {
    for (const { text, width, separator } of listUnbrokenSegments(phrase, maximumWidth, density)) {
      if (line && line.width + separator.width + width <= maximumWidth) {
        line.text += separator.text + text;
        line.width += separator.width + width;
      } else {
        line = { text, width };
        lines.push(line);
      }
    }
  }
  return lines;
}
