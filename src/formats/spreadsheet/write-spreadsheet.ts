import { loadPapaparse, loadXlsx } from './spreadsheet-libraries';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheet programs expect semicolons in locales whose `decimalSeparator` is a comma. */
export function writeCsv(rows: string[][], decimalSeparator: string): Uint8Array {
  const text = loadPapaparse().unparse(rows, { delimiter: decimalSeparator === ',' ? ';' : ',' });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** In xlsx, `_x0041_` is the escape for a character, and SheetJS writes such text without escaping its underscore. */
function toCellValue(text: string): string | null {
  return text === '' ? null : text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

/** Writes every cell as a string, so that a chip ID keeps its leading zeros. */
export function writeXlsx(rows: string[][]): Uint8Array {
  const { utils, write } = loadXlsx();
  const sheet = utils.aoa_to_sheet(
    rows.map((row) => row.map(toCellValue)),
    { dense: true },
  );
  return new Uint8Array(
    write(utils.book_new(sheet), { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer,
  );
}
