import type { CustomFieldType } from '../../domain/custom-fields/custom-field';
import { parseCustomValue, type ValueDefinition } from '../../domain/custom-fields/custom-value';
import { formatWeight, parseWeight } from '../../domain/custom-fields/weight';
import { formatNumericDate } from '../../domain/dates/date-text';
import type { IsoDate } from '../../domain/dates/iso-date';
import { WEIGHT_UNITS } from '../../domain/settings/settings';
import { formatDecimalText } from '../../domain/text/decimal-text';
import { formatCustomValue } from '../../i18n/custom-value-text';
import type { Localizer } from '../../i18n/localizer';

const TEXT_TYPES: readonly CustomFieldType[] = ['text', 'choice'];
const NUMERIC_TYPES: readonly CustomFieldType[] = ['number', 'weight'];
const LEADING_ZERO_PATTERN = /^0\d/;

/** Returns the texts that state `value` without rounding. The first is closest to the keeper's formats. */
export function listExactTexts(localizer: Localizer, field: ValueDefinition, value: string): string[] {
  if (field.type === 'date') return [formatNumericDate(value, localizer.datePattern)];
  if (field.type !== 'weight') return [formatCustomValue(localizer, field, value)];

  const { decimalSeparator } = localizer.deviceLocale;
  const exactTexts = [localizer.weightUnit, ...WEIGHT_UNITS]
    .map((unit) => formatWeight(Number(value), unit, decimalSeparator))
    .filter((text) => parseWeight(text, null, decimalSeparator) === Number(value));
  return [...exactTexts, `${formatDecimalText(value, decimalSeparator)} g`];
}

/** Other pairs would change the meaning: the date `11.2024` is not the number 11.2024. */
function canConvertBetween(types: readonly CustomFieldType[]): boolean {
  return types.some((type) => TEXT_TYPES.includes(type)) || types.every((type) => NUMERIC_TYPES.includes(type));
}

interface Conversion {
  readonly source: ValueDefinition;
  readonly target: ValueDefinition;
  readonly today: IsoDate;
}

/** Returns `value` of `source` serialized for `target`, or null if that would lose or guess anything. */
export function convertCustomValue(
  localizer: Localizer,
  { source, target, today }: Conversion,
  value: string,
): string | null {
  if (!canConvertBetween([source.type, target.type])) return null;
  if (target.type === 'number' && LEADING_ZERO_PATTERN.test(value)) return null;

  const { deviceLocale, datePattern } = localizer;
  const format = {
    decimalSeparator: deviceLocale.decimalSeparator,
    weightUnit: null,
    dateOrder: datePattern.order,
    today,
  };
  const results = listExactTexts(localizer, source, value).map((text) => parseCustomValue(target, text, format));
  return results.find((result) => 'value' in result)?.value ?? null;
}
