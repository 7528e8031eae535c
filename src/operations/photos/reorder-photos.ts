import { updatePhotoSortOrder } from '../../database/photo-queries';
import type { Services } from '../../services/services';

/** `photoIds` are all the photos of one animal, in their new order. */
export function reorderPhotos(services: Services, photoIds: readonly string[]): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    for (const [sortOrder, photoId] of photoIds.entries()) await updatePhotoSortOrder(transaction, photoId, sortOrder);
  });
}
