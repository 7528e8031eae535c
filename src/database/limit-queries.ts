import { inArray } from 'drizzle-orm';

import { ACTIVE_PLAN_STATUSES } from '../domain/breeding/plan-status';
import type { LimitKind } from '../domain/premium/limits';
import type { DatabaseSession } from '../services/database';
import { animals, breedingPlans, journalNotes, trees } from './schema';

/** Counts the records of `limitKind` across all trees. */
export async function countLimitedRecords(session: DatabaseSession, limitKind: LimitKind): Promise<number> {
  switch (limitKind) {
    case 'animals':
      return session.$count(animals);
    case 'trees':
      return session.$count(trees);
    case 'activePlans':
      return session.$count(breedingPlans, inArray(breedingPlans.status, ACTIVE_PLAN_STATUSES));
    case 'journalNotes':
      return session.$count(journalNotes);
  }
}
