import type { StagedPhoto } from '../../domain/photos/photo';
import type { FileStore, StoragePath } from '../../services/file-store';
import type { Services } from '../../services/services';
import { getPhotoPath, getThumbnailPath, PHOTO_STAGING_DIRECTORY } from './photo-paths';

async function deleteImageFiles(fileStore: FileStore, directory: StoragePath, fileName: string): Promise<void> {
  await fileStore.deleteEntry(getPhotoPath(directory, fileName));
  await fileStore.deleteEntry(getThumbnailPath(directory, fileName));
}

/** Call this only after the transaction that deletes the rows of `fileNames` has committed. */
export async function deletePhotoFiles({ database, fileStore }: Services, fileNames: readonly string[]): Promise<void> {
  for (const fileName of fileNames) await deleteImageFiles(fileStore, database.getDataDirectory(), fileName);
}

export async function deleteStagedFiles(
  { fileStore }: Services,
  stagedImages: readonly Pick<StagedPhoto, 'fileName'>[],
): Promise<void> {
  for (const { fileName } of stagedImages) await deleteImageFiles(fileStore, PHOTO_STAGING_DIRECTORY, fileName);
}
