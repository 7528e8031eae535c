import { countOffspring, selectOffspring } from '../../database/animal-summary-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { Services } from '../../services/services';

export interface OffspringList {
  readonly animals: readonly AnimalSummary[];
  readonly totalCount: number;
}

/** Returns the youngest `limit` offspring of `parentId`. */
export function listOffspring(services: Services, parentId: string, limit: number): Promise<OffspringList> {
  return services.database.runQuery(async (session) => ({
    animals: await selectOffspring(session, parentId, limit),
    totalCount: await countOffspring(session, parentId),
  }));
}
