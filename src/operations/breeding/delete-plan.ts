import { deletePlanRow } from '../../database/plan-queries';
import type { Services } from '../../services/services';

/** Deletes the plan and its journal. Its litter stays. */
export function deletePlan(services: Services, planId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deletePlanRow(transaction, planId));
}
