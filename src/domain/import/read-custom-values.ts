import type { CustomField, CustomValues } from '../custom-fields/custom-field';
import {
  BLANK_CUSTOM_FIELD,
  type CustomFieldDefinition,
  MAX_CUSTOM_FIELD_TEXT_LENGTHS,
} from '../custom-fields/custom-field-input';
import { MAX_CUSTOM_TEXT_LENGTH, parseCustomValue } from '../custom-fields/custom-value';
import { toNameKey } from '../text/name-key';
import { isPlaceholder, isRoundedNumber, memoizeParser, toMatchKey, truncateText } from './cell-text';
import { splitHeader } from './column-headers';
import { findColumnIndexes } from './column-mapping';
import { parseDateCell } from './date-cell';
import type { ImportContext } from './import-context';
import type { ImportWarning } from './import-warning';
import { decodeCustomHeader } from './own-format';
import { getHeaderWeightUnit, removeGroupSeparator } from './questions';
import { rejectCell, type RowReader } from './row-reader';

interface FieldParser {
  readonly field: CustomField;
  readonly parseValue: (cell: string) => string | null;
}

interface CustomColumn {
  readonly columnIndex: number;
  readonly definition: CustomFieldDefinition;
  /** False if the file states no type, so that a stored field of any type can take the values. */
  readonly isTyped: boolean;
  readonly parsersBySpeciesId: Map<string, FieldParser>;
}

export interface CustomValueReader {
  /** Adds the fields that the row's species lacks to `newFields`. */
  readonly readCustomValues: (reader: RowReader) => CustomValues;
  readonly newFields: readonly CustomField[];
}

/** An id such as `WB14` or `4711` is the keeper's own record. One that counts the rows only links them. */
function hasMeaningfulIds({ table, mapping }: ImportContext): boolean {
  const columnIndex = mapping.indexOf('id');
  if (table.isOwnFormat || columnIndex === -1 || !mapping.includes('name')) return false;
  const rowCount = table.rows.length + table.skippedRows.length;
  const isSerialNumber = (text: string): boolean => /^(0|[1-9]\d*)?$/.test(text) && Number(text) <= rowCount;
  return table.rows.some(({ cells }) => {
    const cell = cells[columnIndex] ?? '';
    return !isSerialNumber(cell) && !isSerialNumber(toMatchKey(cell));
  });
}

function describeColumn({ table, mapping, fieldLabels }: ImportContext, columnIndex: number): CustomColumn {
  const header = table.headers[columnIndex] ?? '';
  const chosenLabel = fieldLabels[columnIndex];
  const ownDefinition = table.isOwnFormat && !chosenLabel ? decodeCustomHeader(header) : null;
  const isWeight = mapping[columnIndex] === 'weight';
  const label = chosenLabel ?? (isWeight && getHeaderWeightUnit(header) ? splitHeader(header).label : header);
  return {
    columnIndex,
    definition: ownDefinition ?? { ...BLANK_CUSTOM_FIELD, label, type: isWeight ? 'weight' : 'text' },
    isTyped: ownDefinition !== null || isWeight,
    parsersBySpeciesId: new Map(),
  };
}

function parseCell(
  { answers, table, today }: ImportContext,
  columnIndex: number,
  field: CustomField,
  cell: string,
): string | null {
  if (isRoundedNumber(cell)) return null;
  if (field.type === 'date') return parseDateCell(cell, answers.dateOrder, today);
  const decimalSeparator = answers.decimalSeparator ?? '.';
  const unit = answers[`weightUnit:${columnIndex}`] ?? (table.isOwnFormat ? 'g' : '');
  const isNumeric = field.type === 'weight' || field.type === 'number';
  const ungroupedText = isNumeric && answers.decimalSeparator ? removeGroupSeparator(cell, decimalSeparator) : cell;
  const text = field.type === 'weight' ? ungroupedText.replace(/^[^a-z#]+$/i, `$&${unit}`) : ungroupedText;
  const result = parseCustomValue(field, text, {
    decimalSeparator,
    weightUnit: null,
    dateOrder: 'yearMonthDay',
    today,
  });
  return 'value' in result ? result.value : null;
}

/** In a text field, `0`, `none` and genotypes such as `N/N` are values, so only these mean that one is missing. */
const MISSING_TEXT_PATTERN = /^(NA|N\/A|n\/a|#N\/A|NaN|NULL)?$/;

function isMissingValue({ table }: ImportContext, { definition }: CustomColumn, cell: string): boolean {
  if (table.isOwnFormat) return cell === '';
  return definition.type === 'text' ? MISSING_TEXT_PATTERN.test(cell) : isPlaceholder(cell);
}

function getWarningCode(rejectedCell: string): ImportWarning['code'] {
  if (isRoundedNumber(rejectedCell)) return 'roundedNumber';
  return rejectedCell.length > MAX_CUSTOM_TEXT_LENGTH ? 'valueTooLong' : 'unreadableValue';
}

export function createCustomValueReader(context: ImportContext): CustomValueReader {
  const targets = ['custom', 'weight', 'status', ...(hasMeaningfulIds(context) ? (['id'] as const) : [])] as const;
  const columns = findColumnIndexes(context.mapping, targets).map((columnIndex) =>
    describeColumn(context, columnIndex),
  );
  const newFields: CustomField[] = [];

  /** Numbers the label ("Weight 2") while it belongs to another column or to a field of another type. */
  function findOrAddField(column: CustomColumn, speciesId: string, labelNumber: number): CustomField {
    const suffix = labelNumber === 1 ? '' : ` ${labelNumber}`;
    const label = truncateText(column.definition.label, MAX_CUSTOM_FIELD_TEXT_LENGTHS.label - suffix.length) + suffix;
    const field = [...context.customFields, ...newFields].find(
      (candidate) => candidate.speciesId === speciesId && toNameKey(candidate.label) === toNameKey(label),
    );
    if (!field) {
      const newField = {
        ...column.definition,
        id: context.generateId(),
        speciesId,
        label,
        sortOrder: column.columnIndex,
      };
      newFields.push(newField);
      return newField;
    }
    const isTaken = columns.some(({ parsersBySpeciesId }) => parsersBySpeciesId.get(speciesId)?.field === field);
    const isUsable = !isTaken && (!column.isTyped || field.type === column.definition.type);
    return isUsable ? field : findOrAddField(column, speciesId, labelNumber + 1);
  }

  function addParser(column: CustomColumn, speciesId: string): FieldParser {
    const field = findOrAddField(column, speciesId, 1);
    const parser = { field, parseValue: memoizeParser((cell) => parseCell(context, column.columnIndex, field, cell)) };
    column.parsersBySpeciesId.set(speciesId, parser);
    return parser;
  }

  function readCustomValues(reader: RowReader): CustomValues {
    const { speciesId } = reader.draft;
    const values: Record<string, string> = {};
    for (const column of columns) {
      const text = reader.cells[column.columnIndex] ?? '';
      if (isMissingValue(context, column, text)) continue;
      const { field, parseValue } = column.parsersBySpeciesId.get(speciesId) ?? addParser(column, speciesId);
      const value = parseValue(text);
      if (value === null) rejectCell(reader, { target: 'custom', label: field.label, text }, getWarningCode(text));
      else values[field.id] = value;
    }
    return values;
  }

  return { readCustomValues, newFields };
}
