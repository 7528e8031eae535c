import { createElement } from './modal-dialog';

/** Opens the browser's file chooser with the input `attributes`. Resolves with no files if it is cancelled. */
export function pickFiles(attributes: Readonly<Record<string, string>>): Promise<File[]> {
  const input = createElement('input', { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
