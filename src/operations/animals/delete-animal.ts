import { deleteAnimalRow } from '../../database/animal-queries';
import { countOffspring } from '../../database/animal-summary-queries';
import { cancelActivePlansOfDam, selectPairings } from '../../database/pairing-queries';
import { selectAnimalPhotoFileNames } from '../../database/photo-queries';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from '../photos/delete-photo-files';

export interface DeletionImpact {
  readonly photoCount: number;
  readonly offspringCount: number;
  readonly planCount: number;
  readonly litterCount: number;
}

/** Counts the records that deleting `animalId` removes or unlinks. */
export function getDeletionImpact(services: Services, animalId: string): Promise<DeletionImpact> {
  return services.database.runQuery(async (session) => {
    const { plans, litters } = await selectPairings(session, animalId);
    return {
      photoCount: (await selectAnimalPhotoFileNames(session, animalId)).length,
      offspringCount: await countOffspring(session, animalId),
      planCount: plans.length,
      litterCount: litters.length,
    };
  });
}

export async function deleteAnimal(services: Services, animalId: string): Promise<void> {
  const photoFileNames = await services.database.runTransaction(async (transaction) => {
    const fileNames = await selectAnimalPhotoFileNames(transaction, animalId);
    await cancelActivePlansOfDam(transaction, animalId);
    await deleteAnimalRow(transaction, animalId);
    return fileNames;
  });
  await deletePhotoFiles(services, photoFileNames);
}
