import type { CellObject, Range, WorkBook, WorkSheet } from '@e965/xlsx';

import { addCalendarDays } from '../../domain/dates/iso-date';
import { FailureError } from '../../domain/failures/failure';
import { SERIAL_EPOCH } from '../../domain/import/date-cell';
import { XLSX_LIMITS } from '../../domain/import/import-limits';
import { countDataRows, createSheetRow, type Sheet, type SheetRow } from '../../domain/import/table';
import { assertWorkbookLimits } from './assert-workbook-limits';
import { loadXlsx } from './spreadsheet-libraries';

/** The part of SheetJS's untyped number formatter that this module uses. */
interface NumberFormatter {
  readonly is_date: (format: string) => boolean;
}

/** The arrays of a dense worksheet have holes for empty rows and cells. */
type CellGrid = readonly (readonly (CellObject | undefined)[] | undefined)[];

const SERIAL_EPOCH_1904 = '1904-01-01';
const SPREADSHEET_DIGIT_COUNT = 15;

async function parseWorkbook(bytes: Uint8Array): Promise<WorkBook> {
  try {
    await assertWorkbookLimits(bytes);
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return loadXlsx().read(bytes, { type: 'array', ...options });
  } catch (cause) {
    throw cause instanceof FailureError ? cause : new FailureError({ code: 'importUnreadableWorkbook' }, { cause });
  }
}

/** Uses the stored value, because the displayed text rounds a chip number to `9.85112E+14`. */
function formatNumberCell(value: number, format: string, epoch: string): string {
  if (format !== 'General' && (loadXlsx().SSF as NumberFormatter).is_date(format)) {
    // A year that is typed into a date column is stored as that number, and so would be a day in 1905.
    if (value < 1 || (value >= 1900 && value <= 2100)) return String(value);
    const date = addCalendarDays(epoch, Math.floor(value));
    return /d/i.test(format) ? date : date.slice(0, 'YYYY-MM'.length);
  }
  if (/^0+$/.test(format) && Number.isInteger(value) && value >= 0) return String(value).padStart(format.length, '0');
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(SPREADSHEET_DIGIT_COUNT)));
}

function formatCell(cell: CellObject | undefined, epoch: string): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return loadXlsx().utils.format_cell(cell);
  return typeof cell.v === 'number' ? formatNumberCell(cell.v, String(cell.z ?? 'General'), epoch) : String(cell.v);
}

/** A cell that is merged across the rows of a litter has its value only in the first, so it is copied to the others. */
function fillMergedCells(textRows: ReadonlyMap<number, string[]>, mergedRanges: readonly Range[]): void {
  for (const { s: start, e: end } of mergedRanges) {
    const text = textRows.get(start.r)?.[start.c] ?? '';
    for (let rowIndex = start.r + 1; rowIndex <= end.r; rowIndex++) {
      const texts = textRows.get(rowIndex);
      if (!texts) break;
      texts[start.c] = text;
    }
  }
}

function readWorksheetRows(worksheet: WorkSheet, epoch: string): SheetRow[] {
  const textRows = new Map<number, string[]>();
  ((worksheet['!data'] ?? []) as CellGrid).forEach((cells = [], rowIndex) => {
    const texts = Array.from(cells, (cell) => formatCell(cell, epoch));
    if (texts.some(Boolean)) textRows.set(rowIndex, texts);
  });
  fillMergedCells(textRows, worksheet['!merges'] ?? []);
  return [...textRows].flatMap(([rowIndex, texts]) => createSheetRow(rowIndex + 1, texts) ?? []);
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const workbook = await parseWorkbook(bytes);
  const epoch = workbook.Workbook?.WBProps?.date1904 ? SERIAL_EPOCH_1904 : SERIAL_EPOCH;
  return workbook.SheetNames.map((name) => {
    const rows = readWorksheetRows(workbook.Sheets[name] ?? {}, epoch);
    if (countDataRows({ name, rows }) > XLSX_LIMITS.maxRowCount) {
      throw new FailureError({ code: 'importTooManyWorkbookRows', maxRowCount: XLSX_LIMITS.maxRowCount });
    }
    return { name, rows };
  });
}
