import { loadPapaparse, loadXlsx } from './spreadsheet-libraries';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheet programs expect semicolons in locales whose `decimalSeparator` is a comma. */
export function writeCsv(rows: string[][], decimalSeparator: string): Uint8Array {
  const text = loadPapaparse().unparse(rows, { delimiter: decimalSeparator === ',' ? ';' : ',' });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** Writes every cell as a string, so that a chip ID keeps its leading zeros. */
export function writeXlsx(rows: string[][]): Uint8Array {
  const { utils, write } = loadXlsx();
  const sheet = utils.aoa_to_sheet(
    rows.map((row) => row.map((text) => (text === '' ? null : text))),
    { dense: true },
  );
  return new Uint8Array(
    write(utils.book_new(sheet), { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer,
  );
}
