import { selectPlans } from '../../database/plan-queries';
import type { PlanSummary } from '../../domain/breeding/plan';
import { FINISHED_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { PageRange } from '../../domain/page-range';
import type { Services } from '../../services/services';
import { attachPairs } from './read-pairs';

export function listFinishedPlans(services: Services, treeId: string, range: PageRange): Promise<PlanSummary[]> {
  return services.database.runQuery(async (session) =>
    attachPairs(session, await selectPlans(session, { treeId, statuses: FINISHED_PLAN_STATUSES, ...range })),
  );
}
