import { and, eq, inArray, or, type SQL } from 'drizzle-orm';

import type { DatedPairing } from '../domain/animals/parentage';
import { ACTIVE_PLAN_STATUSES } from '../domain/breeding/plan-status';
import type { DatabaseSession } from '../services/database';
import { breedingPlans, litters } from './schema';

export function hasParent(table: typeof breedingPlans | typeof litters, animalId: string): SQL | undefined {
  return or(eq(table.sireId, animalId), eq(table.damId, animalId));
}

/** Returns the plans and litters that have `animalId` as a parent. */
export async function selectPairings(
  session: DatabaseSession,
  animalId: string,
): Promise<{ plans: DatedPairing[]; litters: DatedPairing[] }> {
  return {
    plans: await session
      .select({ sireId: breedingPlans.sireId, damId: breedingPlans.damId, date: breedingPlans.matingDate })
      .from(breedingPlans)
      .where(hasParent(breedingPlans, animalId)),
    litters: await session
      .select({ sireId: litters.sireId, damId: litters.damId, date: litters.birthDate })
      .from(litters)
      .where(hasParent(litters, animalId)),
  };
}

export async function cancelActivePlansOfDam(transaction: DatabaseSession, damId: string): Promise<void> {
  await transaction
    .update(breedingPlans)
    .set({ status: 'cancelled' })
    .where(and(eq(breedingPlans.damId, damId), inArray(breedingPlans.status, ACTIVE_PLAN_STATUSES)));
}
