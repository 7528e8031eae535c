import { shareAsync } from 'expo-sharing';

import type { SharedFileType, ShareSheet } from '../services/share-sheet';
import { getStorageUri } from './storage-uri';

/** Android selects the receiving apps by MIME type, and iOS by the file's extension. */
const MIME_TYPES: Record<SharedFileType, string> = {
  pdf: 'application/pdf',
  zip: 'application/zip',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function createDeviceShareSheet(): ShareSheet {
  return {
    // On iPad, `anchor` is relative to the presented view and defaults to its bottom centre, which also suits modals.
    shareFile: (path, fileType) => shareAsync(getStorageUri(path), { mimeType: MIME_TYPES[fileType] }),
  };
}
