import type { PrintableDocument } from '../../../src/services/pdf-printer';
import type { Reminder } from '../../../src/services/reminder-scheduler';
import type { SharedFileType } from '../../../src/services/share-sheet';

/** What the app last printed, shared and scheduled. Browser tests read it from `window.previewOutput`. */
export interface PreviewOutput {
  lastDocument: PrintableDocument | null;
  lastSharedFile: { readonly fileName: string; readonly fileType: SharedFileType; readonly bytes: Uint8Array } | null;
  scheduledReminders: readonly Reminder[];
}

declare global {
  interface Window {
    previewOutput: PreviewOutput;
  }
}
