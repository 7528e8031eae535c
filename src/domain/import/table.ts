import { FailureError } from '../failures/failure';
import { isPlaceholder } from './cell-text';
import { countKnownHeaders } from './column-headers';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from './import-limits';
import { OWN_HEADERS, unescapeFormula } from './own-format';

export interface SheetRow {
  /** The number that a spreadsheet program shows beside the row. */
  readonly rowNumber: number;
  /** Trimmed text. Trailing empty cells are absent. */
  readonly cells: readonly string[];
}

/** The rows of a file or worksheet that are not empty. */
export interface Sheet {
  readonly name: string;
  readonly rows: readonly SheetRow[];
}

export interface Table {
  /** One unique header for each column. A column without a header has its letter. */
  readonly headers: readonly string[];
  readonly rows: readonly SheetRow[];
  /** Rows that are not imported: units, rules, totals, and any row above the header that is not a title. */
  readonly skippedRows: readonly SheetRow[];
  readonly isOwnFormat: boolean;
}

const MAX_TITLE_CELL_COUNT = 2;
const TOTAL_PATTERN = /^(grand )?(totals?|sum|summe|gesamt|totale|totaal)\b[\s:\d]*$/i;
const DECORATION_PATTERN = /^([-=_*`~]*|[([].*[)\]]|k?g|lbs?|oz)$/;

/** Returns null for an empty row. `rawCells` can be sparse. */
export function createSheetRow(rowNumber: number, rawCells: readonly (string | undefined)[]): SheetRow | null {
  const cells = Array.from(rawCells, (cell = '') => cell.trim());
  while (cells.at(-1) === '') cells.pop();
  if (cells.length > MAX_COLUMN_COUNT) {
    throw new FailureError({ code: 'importTooManyColumns', maxColumnCount: MAX_COLUMN_COUNT });
  }
  return cells.length === 0 ? null : { rowNumber, cells };
}

/** One known word among other cells, such as "No" or "Dam", can as well be a value. */
function scoreHeaderRow({ cells }: SheetRow): number {
  const knownHeaderCount = countKnownHeaders(cells);
  return knownHeaderCount === 1 && cells.length > 1 ? 0 : knownHeaderCount;
}

/** Returns the leading row with the most known headers or, without such a row, the first that is not a title. */
export function findHeaderRow({ rows }: Sheet): { index: number; knownHeaderCount: number } {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = leadingRows.map(scoreHeaderRow);
  const knownHeaderCount = Math.max(0, ...scores);
  if (knownHeaderCount > 0) return { index: scores.indexOf(knownHeaderCount), knownHeaderCount };
  const firstWideIndex = leadingRows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  return { index: Math.max(firstWideIndex, 0), knownHeaderCount };
}

export function countDataRows(sheet: Sheet): number {
  return sheet.rows.length - findHeaderRow(sheet).index - 1;
}

function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

function createUniqueHeaders(headerCells: readonly string[], rows: readonly SheetRow[]): string[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), headerCells.length);
  return Array.from({ length: columnCount }, (_value, columnIndex) => {
    const header = headerCells[columnIndex];
    if (!header) return getColumnLetters(columnIndex);
    const repeatCount = headerCells.slice(0, columnIndex).filter((cell) => cell === header).length;
    return repeatCount === 0 ? header : `${header} ${repeatCount + 1}`;
  });
}

function isDecorationRow({ cells }: SheetRow, isLastRow: boolean): boolean {
  if (isLastRow && TOTAL_PATTERN.test(cells.find((cell) => /[a-z]/i.test(cell)) ?? '')) return true;
  return cells.every((cell) => DECORATION_PATTERN.test(cell));
}

function repeatsHeader({ cells }: SheetRow, headerCells: readonly string[]): boolean {
  const isHeaderCell = (cell: string, index: number): boolean =>
    cell.toLowerCase() === headerCells[index]?.toLowerCase();
  return cells.length === headerCells.length && cells.every(isHeaderCell);
}

/** A row above the header that fills most of its columns can be an animal, so it is reported as skipped. */
function isTitleRow({ cells }: SheetRow, headerCells: readonly string[]): boolean {
  return cells.filter(Boolean).length <= Math.max(MAX_TITLE_CELL_COUNT, headerCells.length / 2);
}

/** Separates the header from the animals, and drops title rows and repeats of the header. */
export function findTable(sheet: Sheet, hasHeaderRow: boolean = true): Table {
  const headerIndex = hasHeaderRow ? findHeaderRow(sheet).index : -1;
  const headerCells = sheet.rows[headerIndex]?.cells ?? [];
  const bodyRows = sheet.rows.slice(headerIndex + 1).filter((row) => !repeatsHeader(row, headerCells));

  if (headerCells.includes(OWN_HEADERS.id)) {
    const rows = bodyRows.map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(unescapeFormula) }));
    const headers = createUniqueHeaders(headerCells.map(unescapeFormula), rows);
    return { headers, rows, skippedRows: [], isOwnFormat: true };
  }
  const decorationRows = new Set(bodyRows.filter((row, index) => isDecorationRow(row, index === bodyRows.length - 1)));
  const rows = bodyRows.filter((row) => !decorationRows.has(row));
  const leadingRows = hasHeaderRow ? sheet.rows.slice(0, headerIndex) : [];
  const skippedRows = [...leadingRows.filter((row) => !isTitleRow(row, headerCells)), ...decorationRows];
  return { headers: createUniqueHeaders(headerCells, rows), rows, skippedRows, isOwnFormat: false };
}

/** Returns the first `maxCount` distinct values of a column, without placeholders. */
export function listColumnValues({ rows }: Table, columnIndex: number, maxCount: number = Infinity): string[] {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (!values.has(cell) && (cell === '0' || !isPlaceholder(cell))) values.add(cell);
    if (values.size >= maxCount) break;
  }
  return [...values];
}

/** Returns the only sheet that looks like a list of animals, or null if the keeper must choose. */
export function proposeSheet(sheets: readonly Sheet[]): Sheet | null {
  const candidates = sheets.length === 1 ? sheets : sheets.filter((sheet) => findHeaderRow(sheet).knownHeaderCount > 1);
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
