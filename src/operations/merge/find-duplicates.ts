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

function countKnownDetails({ sireId, damId, birthDate, registrationNo }: AnimalSummary): number {
  return [sireId, damId, birthDate, registrationNo].filter((value) => value !== null).length;
}

/** Puts the more complete record first, because a merge keeps the first animal's id and preselects its values. */
function orderPair(first: AnimalSummary, second: AnimalSummary): MergePair<AnimalSummary> {
  return countKnownDetails(second) > countKnownDetails(first) ? { first: second, second: first } : { first, second };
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
        if (!pairsById.has(id)) pairsById.set(id, { id, reason, ...orderPair(first, second) });
      }
    }
    return [...pairsById.values()];
  });
}
