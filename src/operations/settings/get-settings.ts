import { selectSettings } from '../../database/settings-queries';
import type { Settings } from '../../domain/settings/settings';
import type { Services } from '../../services/services';

export function getSettings(services: Services): Promise<Settings> {
  return services.database.runQuery(selectSettings);
}
