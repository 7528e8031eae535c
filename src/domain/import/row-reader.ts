import type { Sex } from '../animals/animal';
import type { PartialDate } from '../dates/partial-date';
import { isFormulaError, isPlaceholder, isRoundedNumber } from './cell-text';
import type { ColumnTarget } from './column-headers';
import type { DraftAnimal } from './draft-animal';
import type { ImportContext } from './import-context';
import type { ImportWarning, RejectedValue } from './import-warning';

/** One row while its cells are read into `draft`. */
export interface RowReader {
  readonly context: ImportContext;
  readonly columnIndexes: Partial<Record<ColumnTarget, number>>;
  readonly cells: readonly string[];
  readonly draft: DraftAnimal;
  readonly warnings: ImportWarning[];
  readonly parseDate: (cell: string) => PartialDate | null;
  readonly parseSex: (cell: string) => Sex | null;
}

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

export function rejectCell(
  { draft, warnings }: RowReader,
  rejected: RejectedValue,
  code: ImportWarning['code'] = 'unreadableValue',
): null {
  warnings.push({ code, animal: draft, rejected });
  return null;
}

/** Returns an empty string if the file has no column for `target`. */
export function getCell({ context, cells, columnIndexes }: RowReader, target: ColumnTarget): string {
  const columnIndex = columnIndexes[target];
  if (columnIndex === undefined) return '';
  const cell = cells[columnIndex] ?? '';
  if (context.table.isOwnFormat || PRINTABLE_ASCII_PATTERN.test(cell)) return cell;
  // macOS can store an accent as a character of its own.
  const text = cell.normalize('NFC');
  return target === 'notes' || target === 'buyerNote' ? text : text.replace(/\s+/g, ' ');
}

/** Returns null for a rounded number and, except in the app's own format, for a placeholder or a formula error. */
export function readText(reader: RowReader, target: ColumnTarget): string | null {
  const text = getCell(reader, target);
  if (text === '') return null;
  if (isRoundedNumber(text)) return rejectCell(reader, { target, text }, 'roundedNumber');
  if (reader.context.table.isOwnFormat) return text;
  if (isFormulaError(text)) return rejectCell(reader, { target, text });
  return isPlaceholder(text) ? null : text;
}

/** Warns if the cell has text and `parseText` returns null for it. */
export function readValue<Value>(
  reader: RowReader,
  target: ColumnTarget,
  parseText: (text: string) => Value | null,
): Value | null {
  const text = readText(reader, target);
  return text === null ? null : (parseText(text) ?? rejectCell(reader, { target, text }));
}
