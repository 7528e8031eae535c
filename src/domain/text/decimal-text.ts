/** An exact decimal with a point and without grouping or redundant zeros, such as `-1234.5`. */
export type Decimal = string;

const MAX_TEXT_LENGTH = 32;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** `1,620` is 1620 in English and 1.62 in German. */
export function isAmbiguousDecimalText(text: string): boolean {
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text);
}

function joinDigits(integerDigits = '', fractionDigits = ''): Decimal {
  const integer = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction === '' ? integer : `${integer}.${fraction}`;
}

function parseUnsignedText(text: string, decimalSeparator: string): Decimal | null {
  if (isAmbiguousDecimalText(text) && !text.includes(decimalSeparator)) return null;
  const match = UNGROUPED_PATTERN.exec(text) ?? GROUPED_PATTERN.exec(text);
  return match && /\d/.test(text) ? joinDigits(match[1], match[3]) : null;
}

/**
 * Parses a typed number. `decimalSeparator` is the locale's; the other separator is accepted where it has only one
 * reading. Returns null if `text` is not a number or is ambiguous.
 */
export function parseDecimalText(text: string, decimalSeparator: string): Decimal | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const magnitude = parseUnsignedText(trimmedText.replace(/^[-−+]/, ''), decimalSeparator);
  return magnitude !== null && magnitude !== '0' && /^[-−]/.test(trimmedText) ? `-${magnitude}` : magnitude;
}

/** Returns text that `parseDecimalText` reads back as `decimal`. */
export function formatDecimalText(decimal: Decimal, decimalSeparator: string): string {
  return decimal.replace('.', decimalSeparator);
}
