import { type DateOrder, parseNumericDate } from '../dates/date-text';
import type { IsoDate } from '../dates/iso-date';
import type { Failure } from '../failures/failure';
import type { WeightUnit } from '../settings/settings';
import { parseBooleanText } from '../text/boolean-text';
import { parseDecimalText } from '../text/decimal-text';
import { toNameKey } from '../text/name-key';
import type { CustomField } from './custom-field';
import { parseWeight } from './weight';

export const MAX_CUSTOM_TEXT_LENGTH = 500;

/** The conventions by which text is read. */
export interface ValueFormat {
  readonly decimalSeparator: string;
  /** The unit of a weight that states none. If null, such a weight is rejected. */
  readonly weightUnit: WeightUnit | null;
  readonly dateOrder: DateOrder;
  /** Decides the century of a two-digit year. */
  readonly today: IsoDate;
}

export type ValueDefinition = Pick<CustomField, 'type' | 'unit' | 'choices'>;

/** `value` is serialized as in `CustomFieldValue`, or null for blank text. */
export type CustomValueResult = { readonly value: string | null } | { readonly failure: Failure };

function toResult(value: string | number | boolean | null, failure: Failure): CustomValueResult {
  return value === null ? { failure } : { value: String(value) };
}

function removeUnit(text: string, unit: string | null): string {
  return unit && text.endsWith(unit) ? text.slice(0, -unit.length) : text;
}

/** Case distinguishes genotypes such as `Aa` and `aa`, so it is ignored only if that leaves one match. */
function findChoice(text: string, choices: readonly string[]): string | null {
  if (choices.includes(text)) return text;
  const [match = null, ...otherMatches] = choices.filter((choice) => toNameKey(choice) === toNameKey(text));
  return otherMatches.length === 0 ? match : null;
}

/** Validates typed or imported text against the type of `field`, and serializes it. */
export function parseCustomValue(field: ValueDefinition, inputText: string, format: ValueFormat): CustomValueResult {
  const text = inputText.trim();
  if (text === '') return { value: null };
  if (text.length > MAX_CUSTOM_TEXT_LENGTH) return { failure: { code: 'tooLong', maxLength: MAX_CUSTOM_TEXT_LENGTH } };

  switch (field.type) {
    case 'text':
      return { value: text };
    case 'number':
      return toResult(parseDecimalText(removeUnit(text, field.unit), format.decimalSeparator), {
        code: 'invalidNumber',
      });
    case 'weight':
      return toResult(parseWeight(text, format.weightUnit, format.decimalSeparator), { code: 'invalidWeight' });
    case 'date':
      return toResult(parseNumericDate(text, format.dateOrder, format.today), { code: 'invalidDate' });
    case 'choice':
      return toResult(findChoice(text, field.choices ?? []), { code: 'invalidChoice' });
    case 'bool':
      return toResult(parseBooleanText(text), { code: 'invalidYesNo' });
  }
}
