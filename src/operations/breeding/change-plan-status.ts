import { selectPlan, upsertPlan } from '../../database/plan-queries';
import type { Plan } from '../../domain/breeding/plan';
import { parsePlanFields } from '../../domain/breeding/plan-input';
import { transitionPlan } from '../../domain/breeding/plan-transitions';
import type { IsoDate } from '../../domain/dates/iso-date';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { writePlan } from './write-plan';

/** Moves a planned plan to `mated`, with `matingDate` as the actual date. */
export function recordMating(services: Services, planId: string, matingDate: IsoDate): Promise<Plan> {
  return services.database.runTransaction(async (transaction) => {
    const plan = transitionPlan(requireRecord(await selectPlan(transaction, planId)), 'mated');
    const fields = parsePlanFields({ ...plan, matingDate });
    return writePlan(services, transaction, { ...plan, matingDate: fields.matingDate });
  });
}

/** The other statuses need more input: see `recordMating` and `recordLitter`. */
export function changePlanStatus(
  services: Services,
  planId: string,
  status: 'pregnant' | 'failed' | 'cancelled',
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const plan = requireRecord(await selectPlan(transaction, planId));
    await upsertPlan(transaction, transitionPlan(plan, status));
  });
}
