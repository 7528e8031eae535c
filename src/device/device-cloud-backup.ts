import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { CloudBackup } from '../services/cloud-backup';

/** Implemented in `modules/cloud-backup`. */
interface CloudBackupModule {
  readonly setIncludedAsync: (isIncluded: boolean) => Promise<void>;
}

export function createDeviceCloudBackup(): CloudBackup {
  const nativeModule = requireOptionalNativeModule<CloudBackupModule>('CloudBackup');
  // Expo Go contains no local modules.
  if (!nativeModule) return { coverage: 'unavailable', setIncluded: () => Promise.resolve() };
  return {
    coverage: Platform.OS === 'android' ? 'databaseOnly' : 'allFiles',
    setIncluded: (isIncluded) => nativeModule.setIncludedAsync(isIncluded),
  };
}
