import type { FileStore } from '../../../src/services/file-store';
import type { PhotoPicker, PhotoPickerResult } from '../../../src/services/photo-picker';
import { type FileInputAttributes, pickFiles } from './pick-files';

/** Browsers do not expose EXIF data, so `takenAt` is always null. */
export function createBrowserPhotoPicker(fileStore: FileStore): PhotoPicker {
  async function pickImages(attributes: FileInputAttributes): Promise<PhotoPickerResult> {
    const files = await pickFiles(fileStore, { accept: 'image/*', ...attributes });
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', photos: files.map(({ path }) => ({ path, takenAt: null })) };
  }

  return {
    takePhoto: () => pickImages({ capture: 'environment' }),
    pickFromLibrary: (selection) => pickImages(selection === 'multiple' ? { multiple: '' } : {}),
    recoverPendingPhotos: async () => [],
  };
}
