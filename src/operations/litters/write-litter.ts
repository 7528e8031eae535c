import { upsertLitter } from '../../database/litter-queries';
import type { Litter } from '../../domain/breeding/litter';
import { assertBornAfterMating } from '../../domain/breeding/litter-input';
import { findPairIssues, type Pair } from '../../domain/breeding/pair';
import type { Plan } from '../../domain/breeding/plan';
import { assertNoIssues } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { readPair } from '../breeding/read-pairs';
import { writePlan } from '../breeding/write-plan';

/** Stores `litter` after checking it against its parents and its `plan`, which takes the litter's parents. */
export async function writeLitter(
  services: Services,
  transaction: DatabaseSession,
  litter: Litter,
  plan: Plan | null,
): Promise<Litter & Pair> {
  if (plan) assertBornAfterMating(litter, plan);
  const pair = await readPair(transaction, litter);
  assertNoIssues(findPairIssues(pair, litter.treeId, litter.birthDate));

  if (plan) await writePlan(services, transaction, { ...plan, damId: litter.damId, sireId: litter.sireId });
  await upsertLitter(transaction, litter);
  return { ...litter, ...pair };
}
