import { toSearchKey } from '../text/search-key';

/** An integer that a program wrote as a float: `4.0` or `4.00E+00`. */
const FLOAT_INTEGER_PATTERN = /^\d+([.,]0+|[.,]\d+e\+\d+|e\+\d+)$/;

/** Returns `cell` without case, accents and whitespace. */
export function toMatchKey(cell: string): string {
  const key = toSearchKey(cell).replaceAll(' ', '');
  return FLOAT_INTEGER_PATTERN.test(key) ? String(Number(key.replace(',', '.'))) : key;
}

/** Returns only the letters and digits of `text`, for comparing headers and keywords. */
export function toWordKey(text: string): string {
  return toMatchKey(text).replace(/[!-/:-@[-`{-~°]/g, '');
}

/** Returns a lookup from the word key of each space-separated word to the name of its list. */
export function indexWords<Meaning extends string>(wordLists: Record<Meaning, string>): Map<string, Meaning> {
  const entries = Object.entries(wordLists) as [Meaning, string][];
  return new Map(entries.flatMap(([meaning, words]) => words.split(/\s+/).map((word) => [toWordKey(word), meaning])));
}

/** Returns a regular expression group that matches any of the space-separated `patterns`. */
function toAlternatives(patterns: string): string {
  return `(${patterns.trim().replace(/\s+/g, '|')})`;
}

const PLACEHOLDER_WORD = toAlternatives(`
  n[./]?a #n/a #nv null nil none wild unk unkn unknown not.(known|recorded|listed|available) unnamed no.name tb[ad] xxx+
  unbekannt unbek nicht.bekannt keine? keine.angaben? k\\.\\s?a n\\.\\s?n wildfang inconnu(e|\\(e)? n\\.?c aucune? sauvage
  desconocid[oa] ningun[oa] salvaje sconosciut[oa] ignot[oa] nessun[oa] n[./]d desconhecid[oa] nenhuma?
  onbekend niet.bekend geen n\\.?v\\.?t`);
const PARENT_WORD = toAlternatives('sire dam father mother vater mutter père mère padre madre pai mãe vader moeder');
const PLACEHOLDER_PHRASE = `[(<[]?(${PARENT_WORD} )?${PLACEHOLDER_WORD}( ${PARENT_WORD})?[.)>\\]]?`;
const PUNCTUATION_OR_ZERO = '[-–—?.,*_/:0\\s]*|0[.,]?0*e\\+0+';
const PLACEHOLDER_PATTERN = new RegExp(`^(${PUNCTUATION_OR_ZERO}|${PLACEHOLDER_PHRASE})$`, 'i');
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/;

/** Returns whether `cell` stands for no value: blank, `0`, `NA`, `?`, `0000-00-00`, "unknown" and the like. */
export function isPlaceholder(cell: string): boolean {
  // `NaN` is compared with its case, because Nan is a name.
  if (cell === '' || cell === 'NaN') return true;
  return PLACEHOLDER_PATTERN.test(FULL_WIDTH_PATTERN.test(cell) ? cell.normalize('NFKC') : cell);
}

/** Returns whether `cell` is the result of a failed formula, such as `#REF!`. */
export function isFormulaError(cell: string): boolean {
  return /^#[A-Z/0]+[!?]$/.test(cell);
}

/** Returns whether `cell` is a number of 12 or more digits that Excel rounded in a CSV file, such as `9.85112E+14`. */
export function isRoundedNumber(cell: string): boolean {
  return /^\d([.,]\d{1,6})?E\+(1[1-9]|[2-9]\d)$/.test(cell);
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Returns `parseCell` with a cache, because a column repeats few distinct dates, sexes or weights. */
export function memoizeParser<Value>(parseCell: (cell: string) => Value): (cell: string) => Value {
  const results = new Map<string, { value: Value }>();
  return (cell) => {
    const result = results.get(cell) ?? { value: parseCell(cell) };
    results.set(cell, result);
    return result.value;
  };
}

/** Returns null for text without a digit, such as "pending", which is no registration number. */
export function toRegistrationKey(text: string | null): string | null {
  return text !== null && /\d/.test(text) ? toMatchKey(text) : null;
}
