/** The most records of each kind that the free tier can hold, across all trees. */
export const FREE_TIER_LIMITS = { animals: 6, trees: 1, activePlans: 1, journalNotes: 0 } as const;

export type LimitKind = keyof typeof FREE_TIER_LIMITS;

export interface LimitFailure {
  readonly code: 'limitReached';
  readonly limitKind: LimitKind;
}

/** Returns how many more records of `limitKind` the free tier can create. */
export function getFreeAllowance(limitKind: LimitKind, existingCount: number): number {
  return Math.max(FREE_TIER_LIMITS[limitKind] - existingCount, 0);
}
