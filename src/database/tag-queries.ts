import { asc, count, eq, inArray } from 'drizzle-orm';

import type { Tag } from '../domain/tags/tag';
import { toNameKey } from '../domain/text/name-key';
import { sortByName } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { animalTags, tags } from './schema';
import { toIdSubquery } from './sql-fragments';

const tagColumns = { id: tags.id, name: tags.name, color: tags.color };

/** An animal without tags has no entry in the result. */
export async function selectTagsByAnimalId(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<Map<string, Tag[]>> {
  const rows = await session
    .select({ animalId: animalTags.animalId, ...tagColumns })
    .from(animalTags)
    .innerJoin(tags, eq(tags.id, animalTags.tagId))
    .where(inArray(animalTags.animalId, toIdSubquery(animalIds)))
    .orderBy(asc(tags.nameKey));
  const tagsByAnimalId = new Map<string, Tag[]>();
  for (const { animalId, ...tag } of rows) tagsByAnimalId.set(animalId, [...(tagsByAnimalId.get(animalId) ?? []), tag]);
  return tagsByAnimalId;
}

/** Returns the tags in the natural order of their names. */
export async function selectAllTags(session: DatabaseSession): Promise<Tag[]> {
  return sortByName(await session.select(tagColumns).from(tags), (tag) => tag.name);
}

/** Ignores case. */
export function selectTagByName(session: DatabaseSession, name: string): Promise<Tag | undefined> {
  return session
    .select(tagColumns)
    .from(tags)
    .where(eq(tags.nameKey, toNameKey(name)))
    .get();
}

/** An unused tag has no entry in the result. */
export async function countAnimalsByTagId(session: DatabaseSession): Promise<Map<string, number>> {
  const rows = await session
    .select({ tagId: animalTags.tagId, animalCount: count() })
    .from(animalTags)
    .groupBy(animalTags.tagId);
  return new Map(rows.map(({ tagId, animalCount }) => [tagId, animalCount]));
}

export async function insertTag(transaction: DatabaseSession, tag: Tag): Promise<void> {
  await transaction.insert(tags).values({ ...tag, nameKey: toNameKey(tag.name) });
}

export async function updateTag(transaction: DatabaseSession, { id, name, color }: Tag): Promise<void> {
  await transaction
    .update(tags)
    .set({ name, color, nameKey: toNameKey(name) })
    .where(eq(tags.id, id));
}

/** A foreign key removes the tag from its animals. */
export async function deleteTagRow(transaction: DatabaseSession, tagId: string): Promise<void> {
  await transaction.delete(tags).where(eq(tags.id, tagId));
}

export async function replaceAnimalTags(
  transaction: DatabaseSession,
  animalId: string,
  tagIds: readonly string[],
): Promise<void> {
  const rows = [...new Set(tagIds)].map((tagId) => ({ animalId, tagId }));
  await transaction.delete(animalTags).where(eq(animalTags.animalId, animalId));
  if (rows.length > 0) await transaction.insert(animalTags).values(rows);
}
