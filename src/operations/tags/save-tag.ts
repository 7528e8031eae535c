import type { Tag } from '../../domain/tags/tag';
import type { TagFields } from '../../domain/tags/tag-input';
import type { Services } from '../../services/services';
import { writeTag } from './write-tag';

/** Creates a tag if `tagId` is null, and updates that tag otherwise. */
export function saveTag(services: Services, tagId: string | null, input: TagFields): Promise<Tag> {
  return services.database.runTransaction((transaction) => writeTag(services, transaction, tagId, input));
}
