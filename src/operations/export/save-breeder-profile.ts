import { updateSettings } from '../../database/settings-queries';
import { type BreederProfileFields, parseBreederProfileFields } from '../../domain/settings/breeder-profile-input';
import type { Services } from '../../services/services';

export async function saveBreederProfile(services: Services, input: BreederProfileFields): Promise<void> {
  const fields = parseBreederProfileFields(input);
  await services.database.runTransaction((transaction) => updateSettings(transaction, fields));
}
