import { Platform } from 'react-native';

import type { Clock } from '../services/clock';
import type { PlatformServices } from '../services/services';
import { createDeviceAppEnvironment } from './device-app-environment';
import { createDeviceCloudBackup } from './device-cloud-backup';
import { createDeviceCryptography } from './device-cryptography';
import { DialogDatePicker, InlineDatePicker } from './device-date-picker';
import { createDeviceDialogs } from './device-dialogs';
import { createDeviceDocumentPicker } from './device-document-picker';
import { createDeviceFileStore } from './device-file-store';
import { createDeviceHaptics } from './device-haptics';
import { createDeviceImageProcessor } from './device-image-processor';
import { createDevicePdfPrinter } from './device-pdf-printer';
import { createDevicePhotoPicker } from './device-photo-picker';
import { createDeviceReminderScheduler } from './device-reminder-scheduler';
import { createDeviceShareSheet } from './device-share-sheet';
import { createDeviceSqliteDriver } from './device-sqlite-driver';
import { createSecureStateStore } from './secure-state-store';

export function createDeviceServices(): PlatformServices {
  const clock: Clock = { getCurrentTime: () => new Date() };
  return {
    appEnvironment: createDeviceAppEnvironment(),
    clock,
    cloudBackup: createDeviceCloudBackup(),
    cryptography: createDeviceCryptography(),
    DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
    deviceStateStore: createSecureStateStore(),
    dialogs: createDeviceDialogs(),
    documentPicker: createDeviceDocumentPicker(),
    fileStore: createDeviceFileStore(),
    haptics: createDeviceHaptics(),
    imageProcessor: createDeviceImageProcessor(),
    pdfPrinter: createDevicePdfPrinter(),
    photoPicker: createDevicePhotoPicker(),
    reminderScheduler: createDeviceReminderScheduler(clock),
    shareSheet: createDeviceShareSheet(),
    sqliteDriver: createDeviceSqliteDriver(),
  };
}
