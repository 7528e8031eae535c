import type { DocumentPicker } from '../../../src/services/document-picker';
import type { FileStore } from '../../../src/services/file-store';
import { pickFiles } from './pick-files';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return { pickDocument: async () => (await pickFiles(fileStore))[0] ?? null };
}
