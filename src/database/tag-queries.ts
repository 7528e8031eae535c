import { asc, eq, inArray } from 'drizzle-orm';

import type { Tag } from '../domain/tags/tag';
import type { DatabaseSession } from '../services/database';
import { animalTags, tags } from './schema';
import { toIdSubquery } from './sql-fragments';

/** An animal without tags has no entry in the result. */
export async function selectTagsByAnimalId(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, Tag[]>> {
  const rows = await session
    .select({ animalId: animalTags.animalId, id: tags.id, name: tags.name, color: tags.color })
    .from(animalTags)
    .innerJoin(tags, eq(tags.id, animalTags.tagId))
    .where(inArray(animalTags.animalId, toIdSubquery(animalIds)))
    .orderBy(asc(tags.nameKey));
  const tagsByAnimalId = new Map<string, Tag[]>();
  for (const { animalId, ...tag } of rows) tagsByAnimalId.set(animalId, [...(tagsByAnimalId.get(animalId) ?? []), tag]);
  return tagsByAnimalId;
}
