import type { Sex } from '../animals/animal';
import type { CustomField } from '../custom-fields/custom-field';
import type { IsoDate } from '../dates/iso-date';
import { isPlaceholder } from './cell-text';
import { type ColumnTarget, splitHeader } from './column-headers';
import { type ColumnMapping, findColumnIndexes } from './column-mapping';
import { type DateReadings, DAY_MONTH_ORDERS, type DayMonthOrder, getDateReadings, isAmbiguousDate } from './date-cell';
import { decodeCustomHeader } from './own-format';
import { findSexCodes } from './sex-codes';
import { listColumnValues, type Table } from './table';

export const IMPORT_WEIGHT_UNITS = ['g', 'kg', 'lb', 'oz'] as const;
type ImportWeightUnit = (typeof IMPORT_WEIGHT_UNITS)[number];

/** By question id. The values that depend on a missing answer stay unknown. */
export interface ImportAnswers {
  /** The species of the rows that state none. */
  speciesId?: string;
  dateOrder?: DayMonthOrder;
  decimalSeparator?: string;
  [id: `sexCode:${string}`]: Sex | undefined;
  [id: `weightUnit:${number}`]: ImportWeightUnit | undefined;
}

export type ImportQuestion =
  | { readonly kind: 'species'; readonly id: 'speciesId' }
  | { readonly kind: 'dateOrder'; readonly id: 'dateOrder'; readonly example: string; readonly readings: DateReadings }
  | { readonly kind: 'decimalSeparator'; readonly id: 'decimalSeparator'; readonly example: string }
  | { readonly kind: 'sexCode'; readonly id: `sexCode:${string}`; readonly code: string; readonly example: string }
  | {
      readonly kind: 'weightUnit';
      readonly id: `weightUnit:${number}`;
      readonly header: string;
      readonly example: string;
    };

export interface TableFindings {
  readonly questions: ImportQuestion[];
  /** The answers that the file gives itself. */
  readonly settledAnswers: ImportAnswers;
}

interface MappedTable {
  readonly table: Table;
  readonly mapping: ColumnMapping;
}

const EXAMPLE_COUNT = 3;
/** `1,620` is 1620 in English and 1.62 in German. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*([1-9]\d{0,2}[.,]\d{3})(?![\d.,])/;
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])\d{1,2}(?![\d.,])|^0([.,])\d/;

/** Returns the values of the columns that have one of `targets`, or whose own-format header states one of `fieldTypes`. */
function listValues(
  { table, mapping }: MappedTable,
  targets: readonly ColumnTarget[],
  fieldTypes: readonly CustomField['type'][],
): string[] {
  return mapping.flatMap((target, columnIndex) => {
    const field = target === 'custom' ? decodeCustomHeader(table.headers[columnIndex] ?? '') : null;
    const isListed = field ? fieldTypes.includes(field.type) : targets.includes(target);
    return isListed ? listColumnValues(table, columnIndex) : [];
  });
}

function inspectSpecies({ table, mapping }: MappedTable, { questions }: TableFindings): void {
  const columnIndex = mapping.indexOf('species');
  const isMissing = table.isOwnFormat ? (cell: string): boolean => cell === '' : isPlaceholder;
  if (table.rows.some(({ cells }) => isMissing(cells[columnIndex] ?? ''))) {
    questions.push({ kind: 'species', id: 'speciesId' });
  }
}

/** A date such as 14/03/2025 settles the order, unless another date contradicts it. */
function inspectDates(source: MappedTable, today: IsoDate, { questions, settledAnswers }: TableFindings): void {
  const dates = listValues(source, ['birthDate', 'deathDate', 'saleDate'], ['date']).map((example) => ({
    example,
    readings: getDateReadings(example, today),
  }));
  const provenOrders = DAY_MONTH_ORDERS.filter((order) =>
    dates.some(({ readings }) => readings[order] && !(readings.dayMonthYear && readings.monthDayYear)),
  );
  const ambiguousDate = dates.find(({ readings }) => isAmbiguousDate(readings));
  if (provenOrders.length === 1) settledAnswers.dateOrder = provenOrders[0];
  else if (ambiguousDate) questions.push({ kind: 'dateOrder', id: 'dateOrder', ...ambiguousDate });
}

function inspectSexCodes({ table, mapping }: MappedTable, { questions, settledAnswers }: TableFindings): void {
  const nameIndex = mapping.includes('name') ? mapping.indexOf('name') : mapping.indexOf('id');
  for (const { code, rows, sex } of findSexCodes(table, mapping)) {
    const names = rows.slice(0, EXAMPLE_COUNT).flatMap(({ cells }) => cells[nameIndex] ?? []);
    if (sex) settledAnswers[`sexCode:${code}`] = sex;
    else
      questions.push({ kind: 'sexCode', id: `sexCode:${code}`, code: code.toUpperCase(), example: names.join(', ') });
  }
}

export function getHeaderWeightUnit(header: string): ImportWeightUnit | undefined {
  const suffix = splitHeader(header)
    .suffix?.trim()
    .toLowerCase()
    .replace(/^in |s?\.?$/g, '');
  return IMPORT_WEIGHT_UNITS.find((unit) => unit === suffix);
}

function inspectWeights({ table, mapping }: MappedTable, { questions, settledAnswers }: TableFindings): void {
  for (const columnIndex of findColumnIndexes(mapping, ['weight'])) {
    const id = `weightUnit:${columnIndex}` as const;
    const header = table.headers[columnIndex] ?? '';
    const headerUnit = getHeaderWeightUnit(header);
    const example = listColumnValues(table, columnIndex).find((cell) => cell !== '0' && /^[\d.,\s]+$/.test(cell));
    if (headerUnit) settledAnswers[id] = headerUnit;
    else if (example) questions.push({ kind: 'weightUnit', id, header, example });
  }
}

function inspectDecimals(source: MappedTable, { questions, settledAnswers }: TableFindings): void {
  const values = listValues(source, ['weight', 'price'], ['weight', 'number']);
  const separators = new Set(values.flatMap((cell) => DECIMAL_SEPARATOR_PATTERN.exec(cell)?.slice(1).join('') ?? []));
  const [example] = values.flatMap((cell) => AMBIGUOUS_NUMBER_PATTERN.exec(cell)?.[1] ?? []);
  if (separators.size === 1) settledAnswers.decimalSeparator = [...separators][0];
  else if (example) questions.push({ kind: 'decimalSeparator', id: 'decimalSeparator', example });
}

/** Finds the conventions that `table` settles, and the questions that it leaves for the keeper. */
export function inspectTable(table: Table, mapping: ColumnMapping, today: IsoDate): TableFindings {
  const source = { table, mapping };
  const findings: TableFindings = { questions: [], settledAnswers: {} };
  inspectSpecies(source, findings);
  inspectDates(source, today, findings);
  inspectSexCodes(source, findings);
  inspectWeights(source, findings);
  inspectDecimals(source, findings);
  return findings;
}

/** Removes the separator from a number such as `1,620` unless it is `decimalSeparator`. */
export function removeGroupSeparator(cell: string, decimalSeparator: string): string {
  return cell.replace(AMBIGUOUS_NUMBER_PATTERN, (text) =>
    text.replace(/[.,](?=\d{3}$)/, (separator) => (separator === decimalSeparator ? separator : '')),
  );
}
