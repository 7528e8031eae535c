import { FailureError } from '../failures/failure';
import type { Plan } from './plan';
import type { PlanStatus } from './plan-status';

const NEXT_STATUSES: Readonly<Record<PlanStatus, readonly PlanStatus[]>> = {
  planned: ['mated', 'failed', 'cancelled'],
  mated: ['pregnant', 'failed', 'cancelled'],
  pregnant: ['delivered', 'failed', 'cancelled'],
  delivered: [],
  failed: [],
  cancelled: [],
};

function applyTransition(plan: Plan, status: PlanStatus): Plan {
  if (!NEXT_STATUSES[plan.status].includes(status)) throw new FailureError({ code: 'invalidPlanTransition' });
  return { ...plan, status };
}

/** Returns `plan` with the `status` that the keeper chose. Only `deliverPlan` reaches `delivered`. */
export function transitionPlan(plan: Plan, status: PlanStatus): Plan {
  if (status === 'delivered') throw new FailureError({ code: 'invalidPlanTransition' });
  return applyTransition(plan, status);
}

/** Returns `plan` as it is after a litter is recorded. A delivered plan can take a replacement for a deleted litter. */
export function deliverPlan(plan: Plan): Plan {
  if (plan.litterId !== null) throw new FailureError({ code: 'planHasLitter' });
  if (plan.status === 'delivered') return plan;

  const pregnantPlan = plan.status === 'mated' ? applyTransition(plan, 'pregnant') : plan;
  return applyTransition(pregnantPlan, 'delivered');
}
