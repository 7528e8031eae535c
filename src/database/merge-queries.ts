import { and, eq, inArray, sql } from 'drizzle-orm';

import type { DatabaseSession } from '../services/database';
import { selectNextPhotoSortOrder } from './photo-queries';
import { animals, breedingPlans, litters, photos } from './schema';

const TABLES_WITH_PARENTS = [animals, breedingPlans, litters];

/** Returns whether an animal, plan or litter has both of `animalIds` as its parents. */
export async function areMates(session: DatabaseSession, animalIds: [string, string]): Promise<boolean> {
  for (const table of TABLES_WITH_PARENTS) {
    if ((await session.$count(table, and(inArray(table.sireId, animalIds), inArray(table.damId, animalIds)))) > 0)
      return true;
  }
  return false;
}

/** Gives the offspring, plans, litters and photos of `sourceId` to `targetId`. Moved photos follow the target's own. */
export async function moveAnimalReferences(
  transaction: DatabaseSession,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const table of TABLES_WITH_PARENTS) {
    await transaction.update(table).set({ sireId: targetId }).where(eq(table.sireId, sourceId));
    await transaction.update(table).set({ damId: targetId }).where(eq(table.damId, sourceId));
  }
  const sortOrderOffset = await selectNextPhotoSortOrder(transaction, targetId);
  await transaction
    .update(photos)
    .set({ animalId: targetId, sortOrder: sql`${photos.sortOrder} + ${sortOrderOffset}` })
    .where(eq(photos.animalId, sourceId));
}
