/** Letters and punctuation that Unicode decomposition does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(NON_ASCII_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Returns `text` without case, accents or repeated whitespace. */
export function toSearchKey(text: string): string {
  const lowercaseText = text.toLowerCase();
  // On Hermes `normalize` calls into the platform, so ASCII text skips it.
  const foldedText = lowercaseText.search(NON_ASCII_PATTERN) === -1 ? lowercaseText : removeAccents(lowercaseText);
  return foldedText.replace(/\s+/g, ' ').trim();
}

/** Returns the words of `searchText`, each of which a matching search key contains. */
export function toSearchTerms(searchText: string): string[] {
  return toSearchKey(searchText)
    .split(' ')
    .filter((term) => term !== '');
}

/** Returns a key whose binary order is natural order: each number is prefixed with its digit count. */
export function toSortKey(text: string): string {
  return toSearchKey(text).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Returns a copy of `items` in the natural order of their names. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: toSortKey(getName(item)) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ item }) => item);
}
