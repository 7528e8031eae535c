import type { CustomField } from '../domain/custom-fields/custom-field';
import { formatWeight } from '../domain/custom-fields/weight';
import { formatDecimalText } from '../domain/text/decimal-text';
import type { Localizer } from './localizer';

/** Formats the serialized `value` of `field` for display, with its unit. */
export function formatCustomValue(
  { t, formatDate, weightUnit, deviceLocale: { decimalSeparator } }: Localizer,
  field: Pick<CustomField, 'type' | 'unit'>,
  value: string,
): string {
  switch (field.type) {
    case 'text':
    case 'choice':
      return value;
    case 'number':
      return [formatDecimalText(value, decimalSeparator), field.unit].filter(Boolean).join(' ');
    case 'weight':
      return formatWeight(Number(value), weightUnit, decimalSeparator);
    case 'date':
      return formatDate(value);
    case 'bool':
      return t(value === 'true' ? 'customFields.yes' : 'customFields.no');
  }
}
