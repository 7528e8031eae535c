export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const CSV_LIMITS = { maxRowCount: 100_000, maxMegabytes: 50 } as const;
/** A workbook is parsed in one call that blocks the JavaScript thread, so its limits are lower. */
export const XLSX_LIMITS = { maxRowCount: 20_000, maxMegabytes: 10, maxUnpackedMegabytes: 40 } as const;
export const MAX_COLUMN_COUNT = 500;
/** More different species or tags than this mean that the wrong column is mapped to them. */
export const MAX_DISTINCT_NAME_COUNT = 500;
/** The header row is among this many leading rows, empty rows not counted. */
export const HEADER_SEARCH_ROW_COUNT = 30;
