import { randomUUID } from 'node:crypto';

import type { DocumentPicker, PickedDocument } from '../../src/services/document-picker';
import type { FileStore, StoragePath } from '../../src/services/file-store';

/** Picks the file from `setNextDocument` once. With no such file, the picker is cancelled. */
export class FakeDocumentPicker implements DocumentPicker {
  private nextDocument: { fileName: string; bytes: Uint8Array } | null = null;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  pickDocument = async (): Promise<PickedDocument | null> => {
    if (!this.nextDocument) return null;
    const { fileName, bytes } = this.nextDocument;
    this.nextDocument = null;
    const path: StoragePath = `cache/picked/${randomUUID()}`;
    await this.fileStore.writeBytes(path, bytes);
    return { fileName, path };
  };

  setNextDocument(fileName: string, contents: Uint8Array | string): void {
    this.nextDocument = { fileName, bytes: Buffer.from(contents) };
  }
}
