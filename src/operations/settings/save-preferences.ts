import { updateSettings } from '../../database/settings-queries';
import type { Preferences } from '../../domain/settings/settings';
import type { Services } from '../../services/services';

export function savePreferences(services: Services, changes: Partial<Preferences>): Promise<void> {
  return services.database.runTransaction((transaction) => updateSettings(transaction, changes));
}
