import type { StoragePath } from './file-store';

export type SharedFileType = 'pdf' | 'zip' | 'csv' | 'xlsx';

export interface ShareSheet {
  /**
   * Opens the system share sheet. Resolves when it closes, whether or not the file was sent.
   * On Android the receiving app may read the file later, so the caller must not delete it at that point.
   */
  readonly shareFile: (path: StoragePath, fileType: SharedFileType) => Promise<void>;
}
