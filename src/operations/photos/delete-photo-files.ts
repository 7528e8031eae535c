import type { Services } from '../../services/services';
import { getPhotoPath, getThumbnailPath } from './photo-paths';

/** Call this only after the transaction that deletes the rows of `fileNames` has committed. */
export async function deletePhotoFiles({ database, fileStore }: Services, fileNames: readonly string[]): Promise<void> {
  const dataDirectory = database.getDataDirectory();
  for (const fileName of fileNames) {
    await fileStore.deleteEntry(getPhotoPath(dataDirectory, fileName));
    await fileStore.deleteEntry(getThumbnailPath(dataDirectory, fileName));
  }
}
