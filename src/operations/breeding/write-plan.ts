import { upsertPlan } from '../../database/plan-queries';
import type { Plan } from '../../domain/breeding/plan';
import { findPlanIssues } from '../../domain/breeding/plan-input';
import { assertNoIssues } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { readPair } from './read-pairs';

/** Stores `plan` after checking its mating date and its parents. */
export async function writePlan(services: Services, transaction: DatabaseSession, plan: Plan): Promise<Plan> {
  assertNoIssues(findPlanIssues(plan, await readPair(transaction, plan), getToday(services)));
  await upsertPlan(transaction, plan);
  return plan;
}
