import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import { DUPLICATE_REASONS, type DuplicateReason, selectDuplicateIds } from '../../database/duplicate-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import { requireRecord } from '../../domain/failures/failure';
import type { MergePair } from '../../domain/merge/merge-values';
import type { Services } from '../../services/services';

/** Further pairs appear as these are merged. */
const MAX_PAIRS_PER_REASON = 100;

export interface DuplicatePair extends MergePair<AnimalSummary> {
  readonly id: string;
  readonly reason: DuplicateReason;
}

/** Returns the pairs of `treeId` that are probably one animal, the most certain first. */
export function findDuplicates(services: Services, treeId: string): Promise<DuplicatePair[]> {
  return services.database.runQuery(async (session) => {
    const pairsById = new Map<string, DuplicatePair>();
    for (const reason of DUPLICATE_REASONS) {
      const idPairs = await selectDuplicateIds(session, treeId, reason, MAX_PAIRS_PER_REASON);
      const animalsById = await selectAnimalSummariesById(session, idPairs.flat());
      for (const [firstId, secondId] of idPairs) {
        const id = [firstId, secondId].sort().join(' ');
        const first = requireRecord(animalsById.get(firstId));
        const second = requireRecord(animalsById.get(secondId));
        if (!pairsById.has(id)) pairsById.set(id, { id, reason, first, second });
      }
    }
    return [...pairsById.values()];
  });
}
