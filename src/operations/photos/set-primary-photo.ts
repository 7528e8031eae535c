import { selectPhoto, updatePrimaryPhoto } from '../../database/photo-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';

export function setPrimaryPhoto(services: Services, photoId: string): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    await updatePrimaryPhoto(transaction, requireRecord(await selectPhoto(transaction, photoId)));
  });
}
