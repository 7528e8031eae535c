import type { StoragePath } from './file-store';

export type SharedFileType = 'pdf' | 'zip' | 'csv' | 'xlsx';

export interface ShareSheet {
  /** Opens the system share sheet. Resolves when it closes, whether or not the file was sent. */
  readonly shareFile: (path: StoragePath, fileType: SharedFileType) => Promise<void>;
}
