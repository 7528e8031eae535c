import { insertPhoto, selectNextPhotoSortOrder, updatePrimaryPhoto } from '../../database/photo-queries';
import type { Photo, StagedPhoto } from '../../domain/photos/photo';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from './delete-photo-files';
import { getPhotoPath, getThumbnailPath, PHOTO_STAGING_DIRECTORY } from './photo-paths';

async function assertNotStored({ database, fileStore }: Services, fileNames: readonly string[]): Promise<void> {
  for (const fileName of fileNames) {
    const path = getPhotoPath(database.getDataDirectory(), fileName);
    if (await fileStore.hasEntry(path)) throw new Error(`The staged photo is already stored at ${path}`);
  }
}

/**
 * Copies the files of `stagedPhotos` to the data directory, then runs `writeRows` as a transaction.
 * A failure deletes the copies and keeps the staged files, so that the save can be repeated.
 */
export async function runTransactionWithPhotos<Result>(
  services: Services,
  stagedPhotos: readonly StagedPhoto[],
  writeRows: (transaction: DatabaseSession) => Promise<Result>,
): Promise<Result> {
  const { database, fileStore } = services;
  const fileNames = stagedPhotos.map((photo) => photo.fileName);
  // Outside `try`, whose clean-up would delete the files of an earlier save.
  await assertNotStored(services, fileNames);
  try {
    for (const fileName of fileNames) {
      for (const getPath of [getPhotoPath, getThumbnailPath]) {
        await fileStore.copyFile(
          getPath(PHOTO_STAGING_DIRECTORY, fileName),
          getPath(database.getDataDirectory(), fileName),
        );
      }
    }
    return await database.runTransaction(writeRows);
  } catch (error) {
    await deletePhotoFiles(services, fileNames);
    throw error;
  }
}

/** Inserts the rows of `stagedPhotos` after the animal's other photos. */
export async function appendPhotos(
  services: Services,
  transaction: DatabaseSession,
  animalId: string,
  stagedPhotos: readonly StagedPhoto[],
): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const stagedPhoto of stagedPhotos) {
    const sortOrder = await selectNextPhotoSortOrder(transaction, animalId);
    const photo = { ...stagedPhoto, id: services.cryptography.generateUuid(), animalId, sortOrder };
    await insertPhoto(transaction, photo);
    photos.push(photo);
  }
  return photos;
}

/** Appends the photos from the animal's form, where the first one is shown as its new primary photo. */
export async function writeFormPhotos(
  services: Services,
  transaction: DatabaseSession,
  animalId: string,
  stagedPhotos: readonly StagedPhoto[],
): Promise<void> {
  const [firstPhoto] = await appendPhotos(services, transaction, animalId, stagedPhotos);
  if (firstPhoto) await updatePrimaryPhoto(transaction, firstPhoto);
}
