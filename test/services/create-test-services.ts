import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakePurchaseService } from '../../dev/fake-purchase-service';
import { createDatabase } from '../../src/database/create-database';
import type { Services } from '../../src/services/services';
import { FakeAppEnvironment } from './fake-app-environment';
import { FakeClock } from './fake-clock';
import { FakeCloudBackup } from './fake-cloud-backup';
import { createFakeDatePicker, type DatePickerController } from './fake-date-picker';
import { FakeDialogs } from './fake-dialogs';
import { FakeDocumentPicker } from './fake-document-picker';
import { FakePhotoPicker } from './fake-photo-picker';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { createInMemoryDeviceStateStore } from './in-memory-device-state-store';
import { createNodeCryptography } from './node-cryptography';
import { NodeFileStore } from './node-file-store';
import { NodeSqliteDriver } from './node-sqlite-driver';
import { RecordingHaptics } from './recording-haptics';
import { RecordingPdfPrinter } from './recording-pdf-printer';
import { RecordingShareSheet } from './recording-share-sheet';
import { createSharpImageProcessor } from './sharp-image-processor';

/** `Services` with the members that tests use to control and inspect them. */
export interface TestServices extends Services {
  readonly appEnvironment: FakeAppEnvironment;
  readonly clock: FakeClock;
  readonly cloudBackup: FakeCloudBackup;
  readonly datePickerController: DatePickerController;
  readonly dialogs: FakeDialogs;
  readonly documentPicker: FakeDocumentPicker;
  readonly fileStore: NodeFileStore;
  readonly haptics: RecordingHaptics;
  readonly pdfPrinter: RecordingPdfPrinter;
  readonly photoPicker: FakePhotoPicker;
  readonly purchaseService: FakePurchaseService;
  readonly reminderScheduler: FakeReminderScheduler;
  readonly shareSheet: RecordingShareSheet;
  readonly sqliteDriver: NodeSqliteDriver;
}

const createdServices: TestServices[] = [];

/** Returns the services of a new installation, with its files in a temporary directory. The database is not yet open. */
export function createTestServices(): TestServices {
  const fileStore = new NodeFileStore(mkdtempSync(join(tmpdir(), 'pedigree-test-')));
  const clock = new FakeClock();
  const services: TestServices = {
    ...createFakeDatePicker(),
    appEnvironment: new FakeAppEnvironment(),
    clock,
    cloudBackup: new FakeCloudBackup(),
    cryptography: createNodeCryptography(),
    database: createDatabase(),
    deviceStateStore: createInMemoryDeviceStateStore(),
    dialogs: new FakeDialogs(),
    documentPicker: new FakeDocumentPicker(fileStore),
    fileStore,
    haptics: new RecordingHaptics(),
    imageProcessor: createSharpImageProcessor(fileStore),
    pdfPrinter: new RecordingPdfPrinter(fileStore),
    photoPicker: new FakePhotoPicker(fileStore),
    purchaseService: new FakePurchaseService(),
    reminderScheduler: new FakeReminderScheduler(clock),
    shareSheet: new RecordingShareSheet(fileStore),
    sqliteDriver: new NodeSqliteDriver(fileStore),
  };
  createdServices.push(services);
  return services;
}

/** Closes the connections and deletes the files of every `createTestServices` result so far. */
export function disposeTestServices(): void {
  for (const { sqliteDriver, fileStore } of createdServices.splice(0)) {
    sqliteDriver.closeAllConnections();
    rmSync(fileStore.rootDirectory, { recursive: true, force: true });
  }
}

// Under Jest, importing this module registers the clean-up, as Testing Library does. Scripts call it themselves.
declare const afterAll: ((hook: () => void) => void) | undefined;
if (typeof afterAll === 'function') afterAll(disposeTestServices);
