import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Timestamp } from '../domain/dates/iso-date';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../services/photo-picker';
import { importPickedFile } from './storage-files';
import { runFileWrite } from './storage-full';

/** At quality 1 the picker copies the original, so `ImageProcessor` does the only lossy encoding. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
  shouldDownloadFromNetwork: true,
};

/** EXIF writes local time as `YYYY:MM:DD HH:MM:SS`, and zeros or spaces if the camera's clock was not set. */
function parseExifTime(exifTime: unknown): Timestamp | null {
  if (typeof exifTime !== 'string') return null;
  const time = parseISO(exifTime.replace(/^(\d{4}):(\d{2}):/, '$1-$2-'));
  return isValid(time) ? time.toISOString() : null;
}

async function importAsset({ uri, exif }: ImagePickerAsset): Promise<PickedPhoto> {
  return { path: await importPickedFile(uri), takenAt: parseExifTime(exif?.DateTimeOriginal) };
}

async function runPicker(launchPicker: () => Promise<ImagePickerResult>): Promise<PhotoPickerResult> {
  const { canceled, assets } = await runFileWrite(launchPicker);
  return canceled ? { status: 'cancelled' } : { status: 'picked', photos: await Promise.all(assets.map(importAsset)) };
}

async function takePhoto(): Promise<PhotoPickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'permissionDenied' };
  try {
    return await runPicker(() => launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10, `launchCameraAsync` also requests the storage permission.
    const isDenied = error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    if (isDenied) return { status: 'permissionDenied' };
    throw error;
  }
}

/** The system's photo picker runs outside the app and needs no permission. */
function pickFromLibrary(selection: 'single' | 'multiple'): Promise<PhotoPickerResult> {
  const isMultiple = selection === 'multiple';
  return runPicker(() =>
    launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: isMultiple, orderedSelection: isMultiple }),
  );
}

async function recoverPendingPhotos(): Promise<PickedPhoto[]> {
  const result = await runFileWrite(getPendingResultAsync);
  if (result && 'code' in result) throw new Error(`The pending picker failed with ${result.code}: ${result.message}`);
  return Promise.all((result?.assets ?? []).map(importAsset));
}

export function createDevicePhotoPicker(): PhotoPicker {
  return { takePhoto, pickFromLibrary, recoverPendingPhotos };
}
