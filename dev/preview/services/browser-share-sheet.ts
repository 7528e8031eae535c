import type { FileStore } from '../../../src/services/file-store';
import type { PrintableDocument } from '../../../src/services/pdf-printer';
import type { ShareSheet } from '../../../src/services/share-sheet';
import { createElement, showModalDialog } from './modal-dialog';
import type { PreviewOutput } from './preview-output';

const PIXELS_PER_POINT = 96 / 72;
const SHEET_PADDING_PIXELS = 16;

function createPrintControls(html: string, { pageWidthPoints, pageHeightPoints }: PrintableDocument): HTMLElement[] {
  const scale = Math.min(1, (window.innerWidth - 2 * SHEET_PADDING_PIXELS) / (pageWidthPoints * PIXELS_PER_POINT));
  const frame = createElement('iframe', {
    title: 'Document',
    sandbox: 'allow-same-origin allow-modals',
    srcdoc: html,
    style: `width: ${pageWidthPoints}pt; height: ${pageHeightPoints}pt; scale: ${scale}`,
  });
  const pageStyle = `width: ${pageWidthPoints * scale}pt; height: ${pageHeightPoints * scale}pt`;
  const printButton = createElement('button', { class: 'action' }, 'Print or save as PDF');
  printButton.addEventListener('click', () => frame.contentWindow?.print());
  return [createElement('div', { class: 'page', style: pageStyle }, frame), printButton];
}

export function createBrowserShareSheet(fileStore: FileStore, output: PreviewOutput): ShareSheet {
  return {
    shareFile: async (path, fileType) => {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const bytes = await fileStore.readBytes(path);
      output.lastSharedFile = { fileName, fileType, bytes };
      const controls =
        fileType === 'pdf' && output.lastDocument
          ? createPrintControls(new TextDecoder().decode(bytes), output.lastDocument)
          : [createElement('a', { class: 'action', href: fileStore.getUri(path), download: fileName }, 'Download')];
      const titleBar = createElement(
        'form',
        { method: 'dialog' },
        createElement('h2', {}, fileName),
        createElement('button', {}, 'Done'),
      );
      await showModalDialog(
        createElement('dialog', { class: 'system-dialog share-sheet', 'aria-label': 'Share' }, titleBar, ...controls),
      );
    },
  };
}
