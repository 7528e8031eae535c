import type { Font } from '../../domain/documents/page-layout';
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

/** Text that stays on one line: a word, or one character of text that can break anywhere. */
export interface TextSegment extends MeasuredText {
  /** Precedes the segment, except at the start of a line. */
  readonly separator: MeasuredText;
}

/** Text that stays on one line unless it is wider than a line. */
export interface Phrase extends TextSegment {
  readonly segments: readonly TextSegment[];
}

function createMeasuredText(text: string, font: Font): MeasuredText {
  return { text, width: measureText(text, font) };
}

function splitWord(word: string): string[] {
  const canBreakAnywhere = word.length > MAX_WORD_LENGTH || hasFullWidthCharacter(word);
  return canBreakAnywhere ? (word.match(CHARACTER_WITH_MARKS_PATTERN) ?? []) : [word];
}

/** Measures `text` once, so that `wrapPhrases` can try many widths. */
export function createPhrase(text: string, font: Font): Phrase {
  const separator = createMeasuredText(PHRASE_SEPARATOR, font);
  const space = createMeasuredText(' ', font);
  const words = text.split(/\s+/);
  const segments: TextSegment[] = [];
  let width = -separator.width;
  for (const word of words) {
    let nextSeparator = segments.length === 0 ? separator : space;
    for (const part of splitWord(word)) {
      const segment = { text: part, width: measureText(part, font), separator: nextSeparator };
      segments.push(segment);
      width += nextSeparator.width + segment.width;
      nextSeparator = { text: '', width: 0 };
    }
  }
  return { text: words.join(' '), width, separator, segments };
}

/**
 * Fills lines of `maximumWidth` em, joining the phrases on a line with a middle dot.
 * A word that is wider than `maximumWidth` makes its line wider too.
 */
export function wrapPhrases(phrases: readonly Phrase[], maximumWidth: number): MeasuredText[] {
  const lines: MeasuredText[] = [];
  let line: { text: string; width: number } | undefined;
  for (const phrase of phrases) {
    for (const { text, width, separator } of phrase.width > maximumWidth ? phrase.segments : [phrase]) {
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
