import { and, asc, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Plan } from '../domain/breeding/plan';
import type { PlanStatus } from '../domain/breeding/plan-status';
import type { DatabaseSession } from '../services/database';
import { hasParent } from './pairing-queries';
import { breedingPlans, litters } from './schema';
import { NO_LIMIT } from './sql-fragments';

interface PlanQuery {
  readonly statuses?: readonly PlanStatus[];
  readonly planId?: string;
  readonly treeId?: string;
  readonly parentId?: string;
  readonly hasReminder?: true;
  readonly limit?: number;
  readonly offset?: number;
}

/** Returns the matching plans, most recent first. An absent property does not restrict the result. */
export function selectPlans(
  session: DatabaseSession,
  { statuses, planId, treeId, parentId, hasReminder, limit = NO_LIMIT, offset = 0 }: PlanQuery,
): Promise<Plan[]> {
  const litterId = session.select({ id: litters.id }).from(litters).where(eq(litters.planId, breedingPlans.id));
  return session
    .select({ ...getTableColumns(breedingPlans), litterId: sql<string | null>`${litterId}` })
    .from(breedingPlans)
    .where(
      and(
        statuses && inArray(breedingPlans.status, statuses),
        planId === undefined ? undefined : eq(breedingPlans.id, planId),
        treeId === undefined ? undefined : eq(breedingPlans.treeId, treeId),
        parentId === undefined ? undefined : hasParent(breedingPlans, parentId),
        hasReminder && eq(breedingPlans.hasReminder, true),
      ),
    )
    .orderBy(desc(sql`coalesce(${breedingPlans.matingDate}, ${breedingPlans.createdAt})`), asc(breedingPlans.id))
    .limit(limit)
    .offset(offset)
    .all();
}

export async function selectPlan(session: DatabaseSession, planId: string): Promise<Plan | undefined> {
  const [plan] = await selectPlans(session, { planId });
  return plan;
}

export async function upsertPlan(transaction: DatabaseSession, { id, litterId, ...columns }: Plan): Promise<void> {
  await transaction
    .insert(breedingPlans)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: breedingPlans.id, set: columns });
}

/** Foreign keys delete the plan's notes and completions, and clear the `planId` of its litter. */
export async function deletePlanRow(transaction: DatabaseSession, planId: string): Promise<void> {
  await transaction.delete(breedingPlans).where(eq(breedingPlans.id, planId));
}
