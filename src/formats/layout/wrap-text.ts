import type { Typeface } from '../../domain/documents/page-layout';
import { hasFullWidthCharacter, measureText } from './measure-text';

const PHRASE_SEPARATOR = ' · ';
const CHARACTER_WITH_MARKS_PATTERN = /.\p{M}*/gu;

export interface MeasuredText {
  readonly text: string;
  /** In em. */
  readonly width: number;
}

/** A phrase, a word or a character. `separator` precedes it, except at the start of a line. */
export interface TextSegment extends MeasuredText {
  readonly separator: MeasuredText;
  /** True if a line may break inside the segment even though the segment would fit on the next line. */
  readonly isBreakable: boolean;
  /** Returns the words of a phrase or the characters of a word. A character has none. */
  readonly getParts?: () => readonly TextSegment[];
}

type SplitText = (text: string, separator: string, typeface: Typeface) => TextSegment[];

function createSegment(text: string, separator: string, typeface: Typeface, splitText?: SplitText): TextSegment {
  let parts: TextSegment[] | undefined;
  return {
    text,
    width: measureText(text, typeface),
    separator: { text: separator, width: measureText(separator, typeface) },
    isBreakable: hasFullWidthCharacter(text),
    getParts: splitText && ((): TextSegment[] => (parts ??= splitText(text, separator, typeface))),
  };
}

function splitWord(word: string, separator: string, typeface: Typeface): TextSegment[] {
  const characters = word.match(CHARACTER_WITH_MARKS_PATTERN) ?? [];
  return characters.map((character, index) => createSegment(character, index === 0 ? separator : '', typeface));
}

function splitPhrase(phrase: string, separator: string, typeface: Typeface): TextSegment[] {
  return phrase.split(' ').map((word, index) => createSegment(word, index === 0 ? separator : ' ', typeface, splitWord));
}

/** Measures `phrases` once, so that `wrapText` can try many widths. Phrases on one line are joined by a middle dot. */
export function segmentPhrases(phrases: readonly string[], typeface: Typeface): TextSegment[] {
  return phrases.map((phrase) => createSegment(phrase.replace(/\s+/g, ' '), PHRASE_SEPARATOR, typeface, splitPhrase));
}

/** Breaks `segments` into lines of at most `maximumWidth` em: between phrases, else between words, else in a word. */
export function wrapText(segments: readonly TextSegment[], maximumWidth: number): MeasuredText[] {
  const lines: { text: string; width: number }[] = [];

  function appendSegment({ text, width, separator, isBreakable, getParts }: TextSegment): void {
    const line = lines[lines.length - 1];
    if (line && line.width + separator.width + width <= maximumWidth) {
      line.text += separator.text + text;
      line.width += separator.width + width;
    } else if (getParts && (isBreakable || width > maximumWidth)) {
      getParts().forEach(appendSegment);
    } else {
      lines.push({ text, width });
    }
  }

  segments.forEach(appendSegment);
  return lines;
}
