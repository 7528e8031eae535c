import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Services } from '../../services/services';

/** Returns null if `animalId` is null or the animal has been deleted. */
export async function getAnimalSummary(services: Services, animalId: string | null): Promise<AnimalSummary | null> {
  const summariesById = await services.database.runQuery((session) => selectAnimalSummariesById(session, [animalId]));
  return summariesById.get(animalId) ?? null;
}
