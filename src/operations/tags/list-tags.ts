import { countAnimalsByTagId, selectAllTags } from '../../database/tag-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { Tag } from '../../domain/tags/tag';
import type { Services } from '../../services/services';

export interface TagUsage extends Tag {
  /** Across all trees. */
  readonly animalCount: number;
}

export function listTags(services: Services): Promise<Tag[]> {
  return services.database.runQuery(selectAllTags);
}

export async function listTagUsage(services: Services): Promise<TagUsage[]> {
  const animalCounts = await services.database.runQuery(countAnimalsByTagId);
  return (await listTags(services)).map((tag) => ({ ...tag, animalCount: animalCounts.get(tag.id) ?? 0 }));
}

export async function getTagUsage(services: Services, tagId: string): Promise<TagUsage> {
  return requireRecord((await listTagUsage(services)).find(({ id }) => id === tagId));
}
