import type { Parser, ParseResult } from 'papaparse';

import { FailureError } from '../../domain/failures/failure';
import { countKnownHeaders } from '../../domain/import/column-headers';
import { CSV_LIMITS, HEADER_SEARCH_ROW_COUNT } from '../../domain/import/import-limits';
import { countDataRows, createSheetRow, type Sheet, type SheetRow } from '../../domain/import/table';
import { type ProgressMonitor, reportProgress } from '../../domain/progress';
import { loadPapaparse } from './spreadsheet-libraries';

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_PREFIX_LENGTH = 16_384;
const CHUNK_LENGTH = 262_144;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FailureError({ code: 'importNotUtf8' }, { cause });
  }
}

/**
 * Returns the delimiter that reveals the most known headers. papaparse's own detection is only the second choice,
 * because title rows and decimal commas mislead it.
 */
function detectDelimiter(text: string): string {
  const { parse } = loadPapaparse();
  const prefix = text.slice(0, DETECTION_PREFIX_LENGTH);
  const options = { newline: '\n', preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true } as const;
  const headerCounts = DELIMITERS.map((delimiter) =>
    Math.max(...parse<string[]>(prefix, { ...options, delimiter }).data.map(countKnownHeaders)),
  );
  const bestCount = Math.max(1, ...headerCounts);
  return DELIMITERS[headerCounts.indexOf(bestCount)] ?? parse(prefix, options).meta.delimiter;
}

/** Parses `text` in chunks, and waits for `handleChunk` after each. */
function parseChunks(text: string, handleChunk: (chunk: ParseResult<string[]>) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = {
      delimiter: detectDelimiter(text),
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: ParseResult<string[]>, parser: Parser): void => {
        parser.pause();
        handleChunk(chunk).then(() => parser.resume(), reject);
      },
      complete: (): void => resolve(),
    };
    loadPapaparse().parse(text, options);
  });
}

export async function readCsv(bytes: Uint8Array, monitor: ProgressMonitor): Promise<Sheet> {
  // One file can mix line endings, and fixed-width exports pad their cells with NUL.
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const { maxRowCount } = CSV_LIMITS;
  const rows: SheetRow[] = [];
  const sheet = { name: '', rows };
  let parsedRowCount = 0;

  await parseChunks(text, async ({ data, errors, meta }) => {
    // An error beyond `data` belongs to a row that the chunk cuts off, which the next chunk parses again.
    const errorRowIndex = errors[0]?.row ?? Infinity;
    if (errorRowIndex < data.length) {
      throw new FailureError({ code: 'importUnclosedQuote', rowNumber: parsedRowCount + errorRowIndex + 1 });
    }
    for (const cells of data) {
      parsedRowCount += 1;
      const row = createSheetRow(parsedRowCount, cells);
      if (row) rows.push(row);
    }
    if (rows.length > maxRowCount && countDataRows(sheet) > maxRowCount) {
      throw new FailureError({ code: 'importTooManyRows', maxRowCount });
    }
    await reportProgress(monitor, meta.cursor / Math.max(text.length, 1));
  });
  return sheet;
}
