import { countFieldValues, deleteCustomFieldRow } from '../../database/custom-field-queries';
import type { Services } from '../../services/services';

/** Counts the values that `deleteCustomField` would delete. */
export function countCustomValues(services: Services, fieldId: string): Promise<number> {
  return services.database.runQuery((session) => countFieldValues(session, fieldId));
}

export function deleteCustomField(services: Services, fieldId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deleteCustomFieldRow(transaction, fieldId));
}
