import { and, count, inArray } from 'drizzle-orm';

import type { DatabaseSession } from '../services/database';
import { animals, animalTags, tags } from './schema';
import { toIdSubquery } from './sql-fragments';

/** Returns how many of `animalIds` have each tag. A tag that none has is absent from the result. */
export async function countTaggedAnimals(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await session
    .select({ tagId: animalTags.tagId, animalCount: count() })
    .from(animalTags)
    .where(inArray(animalTags.animalId, toIdSubquery(animalIds)))
    .groupBy(animalTags.tagId);
  return new Map(rows.map(({ tagId, animalCount }) => [tagId, animalCount]));
}

export async function insertAnimalTags(
  transaction: DatabaseSession,
  animalIds: readonly string[],
  tagIds: readonly string[],
): Promise<void> {
  const links = transaction
    .select({ animalId: animals.id, tagId: tags.id })
    .from(tags)
    .crossJoin(animals)
    .where(and(inArray(tags.id, toIdSubquery(tagIds)), inArray(animals.id, toIdSubquery(animalIds))));
  await transaction.insert(animalTags).select(links).onConflictDoNothing();
}

export async function deleteAnimalTags(
  transaction: DatabaseSession,
  animalIds: readonly string[],
  tagIds: readonly string[],
): Promise<void> {
  await transaction
    .delete(animalTags)
    .where(and(inArray(animalTags.tagId, toIdSubquery(tagIds)), inArray(animalTags.animalId, toIdSubquery(animalIds))));
}
