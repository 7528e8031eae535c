import { insertTag, selectAllTags, selectTagByName, updateTag } from '../../database/tag-queries';
import { ValidationError } from '../../domain/failures/failure';
import type { Tag } from '../../domain/tags/tag';
import { suggestTagColor } from '../../domain/tags/tag-colors';
import { parseTagFields, type TagFields } from '../../domain/tags/tag-input';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

/** Inserts a tag if `tagId` is null, and updates that tag otherwise. Names are unique ignoring case. */
export async function writeTag(
  services: Services,
  transaction: DatabaseSession,
  tagId: string | null,
  input: TagFields,
): Promise<Tag> {
  const tag = { ...parseTagFields(input), id: tagId ?? services.cryptography.generateUuid() };
  const sameNameTag = await selectTagByName(transaction, tag.name);
  if (sameNameTag && sameNameTag.id !== tagId) {
    throw new ValidationError({ field: 'name', failure: { code: 'duplicateTagName' } });
  }
  await (tagId === null ? insertTag(transaction, tag) : updateTag(transaction, tag));
  return tag;
}

/** Returns the tag that has `name`, ignoring case. If there is none, inserts it with the next unused colour. */
export async function findOrWriteTag(services: Services, transaction: DatabaseSession, name: string): Promise<Tag> {
  const storedTag = await selectTagByName(transaction, name);
  if (storedTag) return storedTag;
  return writeTag(services, transaction, null, { name, color: suggestTagColor(await selectAllTags(transaction)) });
}
