import { assertNoIssues, type FieldIssue } from '../failures/failure';
import { formatDecimalText } from '../text/decimal-text';
import type { CustomField, CustomValues } from './custom-field';
import { parseCustomValue, type ValueFormat } from './custom-value';
import { formatWeight } from './weight';

/** What a form holds for each custom field, by field id. An empty string stands for no value. */
export type CustomTexts = Readonly<Record<string, string>>;

type TextFormat = Pick<ValueFormat, 'decimalSeparator' | 'weightUnit'>;

function toCustomText(field: CustomField, value: string, { weightUnit, decimalSeparator }: TextFormat): string {
  if (field.type === 'weight') return formatWeight(Number(value), weightUnit ?? 'g', decimalSeparator);
  return field.type === 'number' ? formatDecimalText(value, decimalSeparator) : value;
}

export function toCustomTexts(fields: readonly CustomField[], values: CustomValues, format: TextFormat): CustomTexts {
  return Object.fromEntries(
    fields.map((field) => {
      const value = values[field.id];
      return [field.id, value === undefined ? '' : toCustomText(field, value, format)];
    }),
  );
}

/**
 * Returns the values of `fields` after applying `texts`, or throws a `ValidationError`. A field whose text is absent or
 * unedited keeps its stored value, because the text of a weight is rounded.
 */
export function applyCustomTexts(
  fields: readonly CustomField[],
  storedValues: CustomValues,
  texts: CustomTexts,
  format: ValueFormat,
): CustomValues {
  const storedTexts = toCustomTexts(fields, storedValues, format);
  const values: Record<string, string> = {};
  const issues: FieldIssue[] = [];
  for (const field of fields) {
    const text = texts[field.id];
    const isEdited = text !== undefined && text !== storedTexts[field.id];
    const result = isEdited ? parseCustomValue(field, text, format) : { value: storedValues[field.id] ?? null };
    if ('failure' in result) issues.push({ field: `customTexts.${field.id}`, failure: result.failure });
    else if (result.value !== null) values[field.id] = result.value;
  }
  assertNoIssues(issues);
  return values;
}

/** Returns the filled fields that saving an animal as `speciesId` discards, because they belong to another species. */
export function findDiscardedFields(
  allFields: readonly CustomField[],
  texts: CustomTexts,
  speciesId: string,
): CustomField[] {
  return allFields.filter((field) => field.speciesId !== speciesId && Boolean(texts[field.id]?.trim()));
}
