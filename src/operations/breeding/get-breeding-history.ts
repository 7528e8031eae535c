import { selectAnimal } from '../../database/animal-queries';
import { selectLitterTotals, selectParentLitters } from '../../database/litter-queries';
import { selectPlans } from '../../database/plan-queries';
import type { LitterSummary, LitterTotals } from '../../domain/breeding/litter';
import type { PlanSummary } from '../../domain/breeding/plan';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { attachPairs, readLitterWithPair } from './read-pairs';

export interface BreedingHistory {
  readonly birthLitter: LitterSummary | null;
  readonly litters: readonly LitterSummary[];
  readonly plans: readonly PlanSummary[];
  readonly totals: LitterTotals;
  /** True if `limit` excluded a litter or a plan. */
  readonly isTruncated: boolean;
}

/** Returns the birth litter of `animalId`, and its latest `limit` litters and plans as a parent. */
export function getBreedingHistory(services: Services, animalId: string, limit: number): Promise<BreedingHistory> {
  return services.database.runQuery(async (session) => {
    const { litterId } = requireRecord(await selectAnimal(session, animalId));
    const plans = await selectPlans(session, { parentId: animalId, limit: limit + 1 });
    const totals = await selectLitterTotals(session, animalId);
    return {
      birthLitter: litterId === null ? null : await readLitterWithPair(session, litterId),
      litters: await attachPairs(session, await selectParentLitters(session, animalId, limit)),
      plans: await attachPairs(session, plans.slice(0, limit)),
      totals,
      isTruncated: Math.max(totals.litterCount, plans.length) > limit,
    };
  });
}
