import { deleteLitterRow } from '../../database/litter-queries';
import type { Services } from '../../services/services';

/** The litter's animals stay, and its plan stays delivered. */
export function deleteLitter(services: Services, litterId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deleteLitterRow(transaction, litterId));
}
