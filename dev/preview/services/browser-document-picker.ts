import type { DocumentPicker } from '../../../src/services/document-picker';
import type { FileStore, StoragePath } from '../../../src/services/file-store';
import { pickFiles } from './pick-files';

export function createBrowserDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    pickDocument: async () => {
      const [file] = await pickFiles({});
      if (!file) return null;
      const path: StoragePath = `cache/picked/${crypto.randomUUID()}`;
      await fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { fileName: file.name, path };
    },
  };
}
