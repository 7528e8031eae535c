import type { PickedDocument } from '../../../src/services/document-picker';
import type { FileStore, StoragePath } from '../../../src/services/file-store';
import { createElement } from './modal-dialog';

export type FileInputAttributes = Readonly<Record<string, string>>;

function openFileChooser(attributes: FileInputAttributes): Promise<File[]> {
  const input = createElement('input', { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Opens the browser's file chooser and copies the chosen files to the cache. Cancelling chooses no files. */
export async function pickFiles(fileStore: FileStore, attributes: FileInputAttributes = {}): Promise<PickedDocument[]> {
  const files = await openFileChooser(attributes);
  return Promise.all(
    files.map(async (file) => {
      const path: StoragePath = `cache/picked/${crypto.randomUUID()}`;
      await fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { fileName: file.name, path };
    }),
  );
}
