import type { StoragePath } from './file-store';

export interface PickedDocument {
  readonly fileName: string;
  /** A copy in the cache, which the caller deletes. */
  readonly path: StoragePath;
}

export interface DocumentPicker {
  /** Opens the system file picker. Resolves with null if it is cancelled. */
  readonly pickDocument: () => Promise<PickedDocument | null>;
}
