import { selectLitter } from '../../database/litter-queries';
import { selectPlan } from '../../database/plan-queries';
import { selectSpecies, updateSpecies } from '../../database/species-queries';
import type { Plan, PlanFields } from '../../domain/breeding/plan';
import { findDeliveredPlanIssues, parsePlanFields } from '../../domain/breeding/plan-input';
import type { PlanStatus } from '../../domain/breeding/plan-status';
import type { IsoDate } from '../../domain/dates/iso-date';
import { assertNoIssues, requireRecord, ValidationError } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getTimestamp, getToday } from '../current-time';
import { assertAllowance } from '../premium/allowance';
import { readPair } from './read-pairs';
import { writePlan } from './write-plan';

/** Returns the plan's own gestation days, or else the species default. A species without one takes the plan's. */
async function resolveGestationDays(transaction: DatabaseSession, fields: PlanFields): Promise<number> {
  const { dam } = await readPair(transaction, fields);
  const species = requireRecord(await selectSpecies(transaction, requireRecord(dam).speciesId));
  const gestationDays = fields.gestationDays ?? species.gestationDays;
  if (gestationDays === null) throw new ValidationError({ field: 'gestationDays', failure: { code: 'required' } });

  if (species.gestationDays === null) await updateSpecies(transaction, { ...species, gestationDays });
  return gestationDays;
}

function getInitialStatus(matingDate: IsoDate | null, today: IsoDate): PlanStatus {
  return matingDate !== null && matingDate <= today ? 'mated' : 'planned';
}

async function writeNewPlan(services: Services, transaction: DatabaseSession, input: PlanFields): Promise<Plan> {
  await assertAllowance(services, transaction, 'activePlans');
  const fields = parsePlanFields(input);
  return writePlan(services, transaction, {
    ...fields,
    id: services.cryptography.generateUuid(),
    status: getInitialStatus(fields.matingDate, getToday(services)),
    gestationDays: await resolveGestationDays(transaction, fields),
    litterId: null,
    createdAt: getTimestamp(services),
  });
}

async function writePlanChanges(
  services: Services,
  transaction: DatabaseSession,
  planId: string,
  input: PlanFields,
): Promise<Plan> {
  const storedPlan = requireRecord(await selectPlan(transaction, planId));
  const fields = parsePlanFields({ ...input, treeId: storedPlan.treeId });
  // An intended mating date that has merely passed does not mean that the mating took place.
  const isRescheduled = storedPlan.status === 'planned' && fields.matingDate !== storedPlan.matingDate;
  const plan: Plan = {
    ...storedPlan,
    ...fields,
    status: isRescheduled ? getInitialStatus(fields.matingDate, getToday(services)) : storedPlan.status,
    gestationDays: await resolveGestationDays(transaction, fields),
  };

  if (plan.litterId !== null) {
    assertNoIssues(findDeliveredPlanIssues(plan, requireRecord(await selectLitter(transaction, plan.litterId))));
  }
  return writePlan(services, transaction, plan);
}

/** Creates a plan if `planId` is null, and updates that plan otherwise. */
export function savePlan(services: Services, planId: string | null, input: PlanFields): Promise<Plan> {
  return services.database.runTransaction((transaction) =>
    planId === null
      ? writeNewPlan(services, transaction, input)
      : writePlanChanges(services, transaction, planId, input),
  );
}

/** Creates a plan with the pair, the gestation days and the reminder setting of `planId`, and no mating date. */
export function repeatPlan(services: Services, planId: string): Promise<Plan> {
  return services.database.runTransaction(async (transaction) => {
    const previousPlan = requireRecord(await selectPlan(transaction, planId));
    return writeNewPlan(services, transaction, { ...previousPlan, matingDate: null });
  });
}
