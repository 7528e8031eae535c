import { FailureError } from '../../domain/failures/failure';
import { BYTES_PER_MEGABYTE, CSV_LIMITS, XLSX_LIMITS } from '../../domain/import/import-limits';
import { countDataRows, type Sheet } from '../../domain/import/table';
import { createStepMonitor, type ProgressMonitor, reportProgress } from '../../domain/progress';
import { readCsv } from '../../formats/spreadsheet/read-csv';
import { readXlsx } from '../../formats/spreadsheet/read-xlsx';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';

export interface ImportFile {
  readonly fileName: string;
  /** The sheets that have a row below their header. A CSV file is one sheet. */
  readonly sheets: readonly Sheet[];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Decides by content, because a file from a messenger or a cloud drive can have lost its extension. */
async function isWorkbook(fileStore: FileStore, path: StoragePath): Promise<boolean> {
  const reader = await fileStore.openReader(path);
  const leadingBytes = await reader.readBytes(0, ZIP_SIGNATURE.length).finally(reader.close);
  return ZIP_SIGNATURE.every((byte, index) => leadingBytes[index] === byte);
}

async function readSheets(fileStore: FileStore, path: StoragePath, monitor: ProgressMonitor): Promise<Sheet[]> {
  const isXlsx = await isWorkbook(fileStore, path);
  const { maxMegabytes } = isXlsx ? XLSX_LIMITS : CSV_LIMITS;
  if ((await fileStore.getFileSize(path)) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FailureError({ code: 'importFileTooLarge', maxMegabytes });
  }
  const bytes = await fileStore.readBytes(path);
  await reportProgress(monitor, 0.1);
  return isXlsx ? readXlsx(bytes) : [await readCsv(bytes, createStepMonitor(monitor, 0.1, 1))];
}

/** Opens the file picker and reads the chosen file. Resolves with null if the picker is cancelled. */
export async function pickImportFile(
  { documentPicker, fileStore }: Services,
  monitor: ProgressMonitor,
): Promise<ImportFile | null> {
  const pickedDocument = await documentPicker.pickDocument();
  if (!pickedDocument) return null;
  const { fileName, path } = pickedDocument;
  const allSheets = await readSheets(fileStore, path, monitor).finally(() => fileStore.deleteEntry(path));
  await reportProgress(monitor, 1);
  const sheets = allSheets.filter((sheet) => countDataRows(sheet) > 0);
  if (sheets.length === 0) throw new FailureError({ code: 'importNoRows' });
  return { fileName, sheets };
}
