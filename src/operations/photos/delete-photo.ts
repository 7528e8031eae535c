import { deletePhotoRow, ensurePrimaryPhoto, selectPhoto } from '../../database/photo-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from './delete-photo-files';

/** If the photo was primary, the animal's first remaining photo becomes primary. */
export async function deletePhoto(services: Services, photoId: string): Promise<void> {
  const { fileName } = await services.database.runTransaction(async (transaction) => {
    const photo = requireRecord(await selectPhoto(transaction, photoId));
    await deletePhotoRow(transaction, photoId);
    await ensurePrimaryPhoto(transaction, photo.animalId);
    return photo;
  });
  await deletePhotoFiles(services, [fileName]);
}
