import { selectPlans } from '../../database/plan-queries';
import type { LitterFields } from '../../domain/breeding/litter';
import { parseLitterFields } from '../../domain/breeding/litter-input';
import type { Plan, PlanSummary } from '../../domain/breeding/plan';
import { EXPECTING_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { readPair } from './read-pairs';

/** Returns the mated and pregnant plans of `damId`, latest mating first. */
export async function readExpectingPlans(session: DatabaseSession, damId: string): Promise<Plan[]> {
  const plans = await selectPlans(session, { parentId: damId, statuses: EXPECTING_PLAN_STATUSES });
  return plans.filter((plan) => plan.damId === damId);
}

/** Validates a litter, and returns the plan with the latest mating that can have produced it. */
export async function findPlanOfLitter(services: Services, input: LitterFields): Promise<PlanSummary | null> {
  const { damId, sireId, birthDate } = parseLitterFields(input, getToday(services));
  if (damId === null) return null;

  return services.database.runQuery(async (session) => {
    const plan = (await readExpectingPlans(session, damId))
      .filter((candidate) => sireId === null || candidate.sireId === null || candidate.sireId === sireId)
      .find(({ matingDate }) => matingDate !== null && matingDate < birthDate);
    return plan ? { ...plan, ...(await readPair(session, plan)) } : null;
  });
}
