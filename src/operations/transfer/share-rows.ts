import { toBaseFileName } from '../../domain/documents/file-name';
import { writeCsv, writeXlsx } from '../../formats/spreadsheet/write-spreadsheet';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { createExportPath } from '../export/export-path';

export const SPREADSHEET_FILE_TYPES = ['xlsx', 'csv'] as const;
export type SpreadsheetFileType = (typeof SPREADSHEET_FILE_TYPES)[number];

/** Writes `rows` to a file that is named after `title`, and opens the share sheet. */
export async function shareRows(
  services: Services,
  rows: string[][],
  title: string,
  fileType: SpreadsheetFileType,
): Promise<void> {
  const { decimalSeparator } = services.appEnvironment.getDeviceLocale();
  const path = createExportPath(services, `${toBaseFileName(title, getToday(services))}.${fileType}`);
  await services.fileStore.writeBytes(path, fileType === 'csv' ? writeCsv(rows, decimalSeparator) : writeXlsx(rows));
  await services.shareSheet.shareFile(path, fileType);
}
