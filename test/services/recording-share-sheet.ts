import { basename } from 'node:path';

import type { FileStore, StoragePath } from '../../src/services/file-store';
import type { SharedFileType, ShareSheet } from '../../src/services/share-sheet';

export interface SharedFile {
  readonly path: StoragePath;
  readonly fileName: string;
  readonly fileType: SharedFileType;
  /** The contents at the time of sharing. */
  readonly bytes: Uint8Array;
}

export class RecordingShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  shareFile = async (path: StoragePath, fileType: SharedFileType): Promise<void> => {
    this.sharedFiles.push({ path, fileName: basename(path), fileType, bytes: await this.fileStore.readBytes(path) });
  };
}
