import { selectJournalNotes } from '../../database/journal-queries';
import { selectTasks } from '../../database/milestone-task-queries';
import { selectPlan } from '../../database/plan-queries';
import type { JournalNote } from '../../domain/breeding/journal-note';
import type { LitterSummary } from '../../domain/breeding/litter';
import type { MilestoneTask } from '../../domain/breeding/milestone';
import type { Pair } from '../../domain/breeding/pair';
import type { Plan } from '../../domain/breeding/plan';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { readLitterWithPair, readPair } from './read-pairs';

export interface PlanDetail extends Plan, Pair {
  readonly litter: LitterSummary | null;
  readonly matingTasks: readonly MilestoneTask[];
  /** Empty until the litter is recorded. */
  readonly birthTasks: readonly MilestoneTask[];
  readonly notes: readonly JournalNote[];
}

export function getPlanDetail(services: Services, planId: string): Promise<PlanDetail> {
  return services.database.runQuery(async (session) => {
    const plan = requireRecord(await selectPlan(session, planId));
    return {
      ...plan,
      ...(await readPair(session, plan)),
      litter: plan.litterId === null ? null : await readLitterWithPair(session, plan.litterId),
      matingTasks: await selectTasks(session, 'mating', planId),
      birthTasks: plan.litterId === null ? [] : await selectTasks(session, 'birth', plan.litterId),
      notes: await selectJournalNotes(session, planId),
    };
  });
}
