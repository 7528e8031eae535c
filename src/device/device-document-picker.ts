import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker, PickedDocument } from '../services/document-picker';
import { importPickedFile } from './storage-files';

/** Accepts every file type, because providers disagree about the MIME types of CSV and zip files. */
async function pickDocument(): Promise<PickedDocument | null> {
  // The picker's own copy runs on the main thread, where a large backup would freeze the app.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { fileName: asset.name, path: await importPickedFile(asset.uri) } : null;
}

export function createDeviceDocumentPicker(): DocumentPicker {
  return { pickDocument };
}
