import type { Timestamp } from '../domain/dates/iso-date';
import type { StoragePath } from './file-store';

export interface PickedPhoto {
  /** A copy in the cache, in its original format and with its metadata, which the caller deletes. */
  readonly path: StoragePath;
  /** The EXIF capture time, if the image has one. */
  readonly takenAt: Timestamp | null;
}

export type PhotoPickerResult =
  | { readonly status: 'picked'; readonly photos: readonly PickedPhoto[] }
  | { readonly status: 'cancelled' | 'permissionDenied' };

export interface PhotoPicker {
  /** Requests the camera permission, then opens the camera. */
  readonly takePhoto: () => Promise<PhotoPickerResult>;
  readonly pickFromLibrary: (selection: 'single' | 'multiple') => Promise<PhotoPickerResult>;
  /** Returns, once, the photos of a picker that was open when Android destroyed the app's activity. */
  readonly recoverPendingPhotos: () => Promise<readonly PickedPhoto[]>;
}
