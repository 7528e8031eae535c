import { countTaggedAnimals, deleteAnimalTags, insertAnimalTags } from '../../database/bulk-tag-queries';
import { selectAllTags } from '../../database/tag-queries';
import type { Tag } from '../../domain/tags/tag';
import type { Services } from '../../services/services';

export interface SelectionTag extends Tag {
  /** The number of selected animals that have the tag. */
  readonly taggedCount: number;
}

/** By tag id: true adds the tag, and false removes it. Other tags stay as they are. */
export type TagChanges = Readonly<Record<string, boolean | undefined>>;

export function listSelectionTags(services: Services, animalIds: readonly string[]): Promise<SelectionTag[]> {
  return services.database.runQuery(async (session) => {
    const taggedCounts = await countTaggedAnimals(session, animalIds);
    return (await selectAllTags(session)).map((tag) => ({ ...tag, taggedCount: taggedCounts.get(tag.id) ?? 0 }));
  });
}

/** Ids of deleted animals and tags are ignored. */
export function tagAnimals(services: Services, animalIds: readonly string[], changes: TagChanges): Promise<void> {
  const addedIds = Object.keys(changes).filter((tagId) => changes[tagId] === true);
  const removedIds = Object.keys(changes).filter((tagId) => changes[tagId] === false);
  return services.database.runTransaction(async (transaction) => {
    await insertAnimalTags(transaction, animalIds, addedIds);
    await deleteAnimalTags(transaction, animalIds, removedIds);
  });
}
