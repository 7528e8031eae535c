import { selectAllCustomFields } from '../../database/custom-field-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { Services } from '../../services/services';

export function listCustomFields(services: Services): Promise<CustomField[]> {
  return services.database.runQuery(selectAllCustomFields);
}
