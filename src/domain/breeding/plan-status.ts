export const PLAN_STATUSES = ['planned', 'mated', 'pregnant', 'delivered', 'failed', 'cancelled'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const ACTIVE_PLAN_STATUSES: readonly PlanStatus[] = ['planned', 'mated', 'pregnant'];
