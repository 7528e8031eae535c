import { eq, or } from 'drizzle-orm';

import { animalTags, tags } from '../../src/database/schema';
import type { DatabaseSession } from '../../src/services/database';
import { SAMPLE_TAGS } from './data/tags';
import { toSampleId } from './sample-tree';

/** Tags belong to no tree, so a stored tag with the same id or name is reused. */
export async function insertSampleTags(transaction: DatabaseSession): Promise<void> {
  for (const { key, name, color, animalKeys } of SAMPLE_TAGS) {
    const tag = { id: toSampleId(key), name, nameKey: name.toLowerCase(), color };
    const isSameTag = or(eq(tags.id, tag.id), eq(tags.nameKey, tag.nameKey));
    const storedTag = await transaction.select().from(tags).where(isSameTag).get();
    if (!storedTag) await transaction.insert(tags).values(tag);

    const tagId = (storedTag ?? tag).id;
    await transaction
      .insert(animalTags)
      .values(animalKeys.map((animalKey) => ({ animalId: toSampleId(animalKey), tagId })));
  }
}
