import escapeHtml from 'escape-html';

/** Markup that `buildHtml` inserts without escaping. */
export interface SafeHtml {
  readonly markup: string;
}

export type HtmlValue = string | number | null | SafeHtml | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/**
 * A template tag that escapes every interpolated string, for element content and quoted attribute values.
 * It concatenates arrays and omits null.
 */
export function buildHtml(literals: TemplateStringsArray, ...values: readonly HtmlValue[]): SafeHtml {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? null)).join('') };
}
