import { isInPedigree } from '../../database/ancestor-queries';
import { countOffspring } from '../../database/animal-summary-queries';
import { selectCustomFields } from '../../database/custom-field-queries';
import { areMates } from '../../database/merge-queries';
import { selectSale } from '../../database/sale-queries';
import type { MergeFailure } from '../../domain/merge/merge-failure';
import { compareRecords, type Comparison, type MergePair, type MergeRecord } from '../../domain/merge/merge-values';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { type AnimalDetail, readAnimalDetail } from '../animals/get-animal-detail';

export interface MergeCandidate extends AnimalDetail, MergeRecord {
  readonly offspringCount: number;
}

export interface AnimalComparison {
  readonly candidates: MergePair<MergeCandidate>;
  readonly comparisons: readonly Comparison[];
  /** Why the two cannot be one animal whatever the keeper chooses, or null. */
  readonly failure: MergeFailure | null;
}

async function readCandidate(session: DatabaseSession, animalId: string): Promise<MergeCandidate> {
  return {
    ...(await readAnimalDetail(session, animalId)),
    sale: (await selectSale(session, animalId)) ?? null,
    offspringCount: await countOffspring(session, animalId),
  };
}

async function findMergeFailure(
  session: DatabaseSession,
  { first, second }: MergePair<MergeRecord>,
): Promise<MergeFailure | null> {
  const names = { firstName: first.name, secondName: second.name };
  if (first.id === second.id || first.treeId !== second.treeId || first.speciesId !== second.speciesId)
    return { code: 'mergeIncompatible', ...names };
  if ((await isInPedigree(session, first.id, second.id)) || (await isInPedigree(session, second.id, first.id)))
    return { code: 'mergeAncestor', ...names };
  return (await areMates(session, [first.id, second.id])) ? { code: 'mergeMates', ...names } : null;
}

export async function readComparison(
  session: DatabaseSession,
  animalIds: MergePair<string>,
): Promise<AnimalComparison> {
  const candidates = {
    first: await readCandidate(session, animalIds.first),
    second: await readCandidate(session, animalIds.second),
  };
  return {
    candidates,
    comparisons: compareRecords(candidates, await selectCustomFields(session, candidates.first.speciesId)),
    failure: await findMergeFailure(session, candidates),
  };
}

export function compareAnimals(services: Services, animalIds: MergePair<string>): Promise<AnimalComparison> {
  return services.database.runQuery((session) => readComparison(session, animalIds));
}
