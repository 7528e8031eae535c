export const PLAN_STATUSES = ['planned', 'mated', 'pregnant', 'delivered', 'failed', 'cancelled'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const ACTIVE_PLAN_STATUSES: readonly PlanStatus[] = ['planned', 'mated', 'pregnant'];
export const FINISHED_PLAN_STATUSES: readonly PlanStatus[] = ['delivered', 'failed', 'cancelled'];

/** The statuses in which the gestation countdown runs. */
export const EXPECTING_PLAN_STATUSES: readonly PlanStatus[] = ['mated', 'pregnant'];

/** The statuses that imply that the mating took place. */
export const MATED_PLAN_STATUSES: readonly PlanStatus[] = [...EXPECTING_PLAN_STATUSES, 'delivered'];
