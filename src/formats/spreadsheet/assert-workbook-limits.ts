import type { FileEntry } from '@zip.js/zip.js/index-native.js';

import { FailureError } from '../../domain/failures/failure';
import { BYTES_PER_MEGABYTE, HEADER_SEARCH_ROW_COUNT, XLSX_LIMITS } from '../../domain/import/import-limits';
import { loadZipLibrary, ZIP_RUNTIME_OPTIONS } from '../zip-library';

/** The limit does not count the header and the titles above it. */
const MAX_WORKSHEET_ROW_COUNT = XLSX_LIMITS.maxRowCount + HEADER_SEARCH_ROW_COUNT;
const WORKSHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/;
/** The range that a worksheet declares is only an upper bound, because it includes formatted empty rows. */
const DECLARED_ROW_COUNT_PATTERN = /<dimension ref="\w+:[A-Z]+(\d+)"/;
const CELL_VALUE_PATTERN = /[^>]<\/[vt]>/;

/** Unpacks `worksheet` only until the result is certain. A row that spans two chunks can be missed. */
async function hasTooManyRows(worksheet: FileEntry): Promise<boolean> {
  let rowCount = 0;
  const stopError = new Error('The row count of the worksheet is settled.');

  function countRows(chunk: Uint8Array): void {
    const xml = new TextDecoder().decode(chunk);
    const rows = xml.split('</row>').slice(0, -1);
    rowCount += rows.filter((row) => CELL_VALUE_PATTERN.test(row)).length;
    const declaredRowCount = Number(DECLARED_ROW_COUNT_PATTERN.exec(xml)?.[1] ?? Infinity);
    if (declaredRowCount <= MAX_WORKSHEET_ROW_COUNT || rowCount > MAX_WORKSHEET_ROW_COUNT) throw stopError;
  }

  await worksheet.getData(new WritableStream({ write: countRows })).catch((error: unknown) => {
    if (error !== stopError) throw error;
  });
  return rowCount > MAX_WORKSHEET_ROW_COUNT;
}

/** Refuses a workbook that is certainly past `XLSX_LIMITS`, without parsing it. */
export async function assertWorkbookLimits(bytes: Uint8Array): Promise<void> {
  const { Uint8ArrayReader, ZipReader } = await loadZipLibrary();
  const entries = await new ZipReader(new Uint8ArrayReader(bytes), ZIP_RUNTIME_OPTIONS).getEntries();
  const byteCount = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (byteCount > XLSX_LIMITS.maxUnpackedMegabytes * BYTES_PER_MEGABYTE) {
    throw new FailureError({ code: 'importWorkbookTooLarge', maxMegabytes: XLSX_LIMITS.maxUnpackedMegabytes });
  }
  for (const entry of entries) {
    if (!entry.directory && WORKSHEET_PATH_PATTERN.test(entry.filename) && (await hasTooManyRows(entry))) {
      throw new FailureError({ code: 'importTooManyWorkbookRows', maxRowCount: XLSX_LIMITS.maxRowCount });
    }
  }
}
