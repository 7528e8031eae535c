import { updateSettings } from '../../database/settings-queries';
import type { Services } from '../../services/services';

export function activateTree(services: Services, treeId: string): Promise<void> {
  return services.database.runTransaction((transaction) => updateSettings(transaction, { activeTreeId: treeId }));
}
