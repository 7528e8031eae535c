import { updateCustomField } from '../../database/custom-field-queries';
import type { Services } from '../../services/services';

/** `orderedIds` holds every field of one species. */
export function reorderCustomFields(services: Services, orderedIds: readonly string[]): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    for (const [sortOrder, fieldId] of orderedIds.entries())
      await updateCustomField(transaction, fieldId, { sortOrder });
  });
}
