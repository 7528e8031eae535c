import { type } from 'arktype';

import type { IsoDate } from '../dates/iso-date';
import { isCertainlyAfter } from '../dates/partial-date';
import type { Failure, FieldIssue } from '../failures/failure';
import { MAX_GESTATION_DAYS } from '../species/species-input';
import { createIntegerSchema, optionalIsoDateSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import type { Litter } from './litter';
import { findPairIssues, hasSameParents, type Pair, pairFieldsDefinition } from './pair';
import type { Plan, PlanFields } from './plan';
import { MATED_PLAN_STATUSES } from './plan-status';

const planFieldsDefinition = {
  ...pairFieldsDefinition,
  matingDate: optionalIsoDateSchema,
  hasReminder: 'boolean',
} as const;
const defaultGestationSchema = type({ ...planFieldsDefinition, gestationDays: 'null' });
const ownGestationSchema = type({ ...planFieldsDefinition, gestationDays: createIntegerSchema(1, MAX_GESTATION_DAYS) });

export function parsePlanFields(input: PlanFields): PlanFields {
  return input.gestationDays === null
    ? parseInput(defaultGestationSchema, input)
    : parseInput(ownGestationSchema, input);
}

function findMatingDateFailure({ status, matingDate }: Plan, dam: Pair['dam'], today: IsoDate): Failure | null {
  const hasMated = MATED_PLAN_STATUSES.includes(status);
  if (matingDate === null) return hasMated ? { code: 'required' } : null;
  if (hasMated && matingDate > today) return { code: 'dateInFuture' };

  // The sire's death date is not checked, because semen can be frozen.
  if (dam?.deathDate && isCertainlyAfter(matingDate, dam.deathDate)) {
    return { code: 'damDiedBeforeMating', parentName: dam.name, deathDate: dam.deathDate };
  }
  return null;
}

/** Checks the mating date against the status and the parents, and the parents against each other. */
export function findPlanIssues(plan: Plan, pair: Pair, today: IsoDate): FieldIssue[] {
  const failure = findMatingDateFailure(plan, pair.dam, today);
  return failure ? [{ field: 'matingDate', failure }] : findPairIssues(pair, plan.treeId, plan.matingDate);
}

/** Checks an edited `plan` against the litter that it delivered. */
export function findDeliveredPlanIssues(plan: Plan, litter: Litter): FieldIssue[] {
  if (!hasSameParents(plan, litter)) {
    return [{ field: plan.damId === litter.damId ? 'sireId' : 'damId', failure: { code: 'parentsFollowLitter' } }];
  }
  if (plan.matingDate && plan.matingDate > litter.birthDate) {
    return [{ field: 'matingDate', failure: { code: 'matingAfterBirth', birthDate: litter.birthDate } }];
  }
  return [];
}
