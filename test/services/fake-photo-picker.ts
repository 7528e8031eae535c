import { randomUUID } from 'node:crypto';

import type { Timestamp } from '../../src/domain/dates/iso-date';
import type { FileStore, StoragePath } from '../../src/services/file-store';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../../src/services/photo-picker';

export interface PhotoFixture {
  readonly bytes: Uint8Array;
  readonly takenAt?: Timestamp;
}

/** The next call of any method receives the photos from `setNextPhotos`. With no photos, the picker is cancelled. */
export class FakePhotoPicker implements PhotoPicker {
  isPermissionDenied = false;
  private nextPhotos: PhotoFixture[] = [];
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  takePhoto = (): Promise<PhotoPickerResult> => this.pickPhotos();

  pickFromLibrary = (): Promise<PhotoPickerResult> => this.pickPhotos();

  recoverPendingPhotos = (): Promise<PickedPhoto[]> => this.consumeNextPhotos();

  setNextPhotos(photos: readonly PhotoFixture[]): void {
    this.nextPhotos = [...photos];
  }

  private async pickPhotos(): Promise<PhotoPickerResult> {
    if (this.isPermissionDenied) return { status: 'permissionDenied' };
    const photos = await this.consumeNextPhotos();
    return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
  }

  private consumeNextPhotos(): Promise<PickedPhoto[]> {
    return Promise.all(
      this.nextPhotos.splice(0).map(async ({ bytes, takenAt = null }) => {
        const path: StoragePath = `cache/picked/${randomUUID()}`;
        await this.fileStore.writeBytes(path, bytes);
        return { path, takenAt };
      }),
    );
  }
}
