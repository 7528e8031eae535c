import { toSearchKey } from './search-key';

// The search keys of the words that keepers type, and that spreadsheet programs write, in the app's seven languages.
const TRUE_WORDS = new Set('true yes y x 1 ✓ wahr ja j vrai oui verdadero si vero verdadeiro sim waar'.split(' '));
const FALSE_WORDS = new Set('false no n 0 falsch nein faux non falso nao onwaar nee'.split(' '));

/** Returns null if `text` is not a word for yes or no. */
export function parseBooleanText(text: string): boolean | null {
  const word = toSearchKey(text);
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}
