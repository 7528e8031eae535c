import { deleteAnimalRow } from '../../database/animal-queries';
import { countOffspring } from '../../database/animal-summary-queries';
import { cancelActivePlansOfDam, selectPairings } from '../../database/pairing-queries';
import { selectAnimalPhotoFileNames } from '../../database/photo-queries';
import { selectPlans } from '../../database/plan-queries';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from '../photos/delete-photo-files';

export interface DeletionImpact {
  readonly photoCount: number;
  readonly offspringCount: number;
  /** The active plans in which the animal is the dam. */
  readonly cancelledPlanCount: number;
  /** Its other plans, which keep their status. */
  readonly planCount: number;
  readonly litterCount: number;
}

/** Counts the records that deleting `animalId` removes or unlinks. */
export function getDeletionImpact(services: Services, animalId: string): Promise<DeletionImpact> {
  return services.database.runQuery(async (session) => {
    const { plans, litters } = await selectPairings(session, animalId);
    const activePlans = await selectPlans(session, { parentId: animalId, statuses: ACTIVE_PLAN_STATUSES });
    const cancelledPlanCount = activePlans.filter(({ damId }) => damId === animalId).length;
    return {
      photoCount: (await selectAnimalPhotoFileNames(session, animalId)).length,
      offspringCount: await countOffspring(session, animalId),
      cancelledPlanCount,
      planCount: plans.length - cancelledPlanCount,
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
