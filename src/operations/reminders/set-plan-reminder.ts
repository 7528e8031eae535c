import { selectPlan, upsertPlan } from '../../database/plan-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';

/** The setting is stored also without the system's permission, and takes effect once that is granted. */
export function setPlanReminder(services: Services, planId: string, hasReminder: boolean): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const plan = requireRecord(await selectPlan(transaction, planId));
    await upsertPlan(transaction, { ...plan, hasReminder });
  });
}
