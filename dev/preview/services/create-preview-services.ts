import type { PlatformServices } from '../../../src/services/services';
import { createBrowserAppEnvironment } from './browser-app-environment';
import { createBrowserCryptography } from './browser-cryptography';
import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserDialogs } from './browser-dialogs';
import { createBrowserDocumentPicker } from './browser-document-picker';
import { createBrowserImageProcessor } from './browser-image-processor';
import { createBrowserPdfPrinter } from './browser-pdf-printer';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { createBrowserReminderScheduler } from './browser-reminder-scheduler';
import { createBrowserShareSheet } from './browser-share-sheet';
import { createIndexedDbFileStore } from './indexed-db-file-store';
import { createLocalStorageStateStore } from './local-storage-state-store';
import type { PreviewOutput } from './preview-output';
import { createSqlJsDriver } from './sql-js-driver';

export async function createPreviewServices(): Promise<PlatformServices> {
  const output: PreviewOutput = { lastDocument: null, lastSharedFile: null, scheduledReminders: [] };
  window.previewOutput = output;
  const dialogs = createBrowserDialogs();
  const fileStore = await createIndexedDbFileStore();
  return {
    appEnvironment: createBrowserAppEnvironment(dialogs),
    clock: { getCurrentTime: () => new Date() },
    cloudBackup: { coverage: 'allFiles', setIncluded: () => Promise.resolve() },
    cryptography: createBrowserCryptography(),
    DatePicker: BrowserDatePicker,
    deviceStateStore: createLocalStorageStateStore(),
    dialogs,
    documentPicker: createBrowserDocumentPicker(fileStore),
    fileStore,
    haptics: { playFeedback: () => undefined },
    imageProcessor: createBrowserImageProcessor(fileStore),
    pdfPrinter: await createBrowserPdfPrinter(fileStore, output),
    photoPicker: createBrowserPhotoPicker(fileStore),
    reminderScheduler: createBrowserReminderScheduler(output),
    shareSheet: createBrowserShareSheet(fileStore, output),
    sqliteDriver: await createSqlJsDriver(fileStore),
  };
}
