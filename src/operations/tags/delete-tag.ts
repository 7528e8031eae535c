import { deleteTagRow } from '../../database/tag-queries';
import type { Services } from '../../services/services';

export function deleteTag(services: Services, tagId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deleteTagRow(transaction, tagId));
}
