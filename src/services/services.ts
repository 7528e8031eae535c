import type { AppEnvironment } from './app-environment';
import type { Clock } from './clock';
import type { CloudBackup } from './cloud-backup';
import type { Cryptography } from './cryptography';
import type { Database } from './database';
import type { DatePickerComponent } from './date-picker';
import type { DeviceStateStore } from './device-state-store';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { ImageProcessor } from './image-processor';
import type { PdfPrinter } from './pdf-printer';
import type { PhotoPicker } from './photo-picker';
import type { PurchaseService } from './purchase-service';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ShareSheet } from './share-sheet';
import type { SqliteDriver } from './sqlite-driver';

/** The services that a platform implements: the phone, the browser preview or the tests. */
export interface PlatformServices {
  readonly appEnvironment: AppEnvironment;
  readonly clock: Clock;
  readonly cloudBackup: CloudBackup;
  readonly cryptography: Cryptography;
  readonly DatePicker: DatePickerComponent;
  readonly deviceStateStore: DeviceStateStore;
  readonly dialogs: Dialogs;
  readonly documentPicker: DocumentPicker;
  readonly fileStore: FileStore;
  readonly haptics: Haptics;
  readonly imageProcessor: ImageProcessor;
  readonly pdfPrinter: PdfPrinter;
  readonly photoPicker: PhotoPicker;
  readonly reminderScheduler: ReminderScheduler;
  readonly shareSheet: ShareSheet;
  readonly sqliteDriver: SqliteDriver;
}

/** Everything that an entry point passes to `registerApp`. */
export interface Services extends PlatformServices {
  readonly database: Database;
  readonly purchaseService: PurchaseService;
}
