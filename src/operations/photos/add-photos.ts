import { selectAnimal } from '../../database/animal-queries';
import { ensurePrimaryPhoto } from '../../database/photo-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { ProgressMonitor } from '../../domain/progress';
import type { PickedPhoto } from '../../services/photo-picker';
import type { Services } from '../../services/services';
import { deleteStagedFiles } from './delete-photo-files';
import { stagePhotos, type StagingResult } from './stage-photos';
import { appendPhotos, runTransactionWithPhotos } from './write-photos';

/** Adds every readable photo, or none: a failure or a cancellation leaves neither a row nor a file. */
export async function addPhotos(
  services: Services,
  monitor: ProgressMonitor,
  animalId: string,
  pickedPhotos: readonly PickedPhoto[],
): Promise<Pick<StagingResult, 'unreadableCount'>> {
  const { stagedPhotos, unreadableCount } = await stagePhotos(services, monitor, pickedPhotos);
  try {
    await runTransactionWithPhotos(services, stagedPhotos, async (transaction) => {
      requireRecord(await selectAnimal(transaction, animalId));
      await appendPhotos(services, transaction, animalId, stagedPhotos);
      await ensurePrimaryPhoto(transaction, animalId);
    });
  } finally {
    await deleteStagedFiles(services, stagedPhotos);
  }
  return { unreadableCount };
}
