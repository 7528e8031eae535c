import { and, asc, eq, gte, inArray, isNull, lte, or, type SQL, sql } from 'drizzle-orm';

import type { MilestoneAnchor, MilestoneTask, ScheduledTask } from '../domain/breeding/milestone';
import { EXPECTING_PLAN_STATUSES } from '../domain/breeding/plan-status';
import type { IsoDate } from '../domain/dates/iso-date';
import type { DatabaseSession } from '../services/database';
import { animals, breedingPlans, litters, milestoneCompletions, milestones, trees } from './schema';

/** For each anchor: the table of the records that own its tasks, and the columns that differ between the two tables. */
const OWNER_BY_ANCHOR = {
  mating: {
    table: breedingPlans,
    anchorDate: breedingPlans.matingDate,
    planId: breedingPlans.id,
    completionOwnerId: milestoneCompletions.planId,
  },
  birth: {
    table: litters,
    anchorDate: litters.birthDate,
    planId: litters.planId,
    completionOwnerId: milestoneCompletions.litterId,
  },
} as const;

type TaskRow = Omit<ScheduledTask, 'date'> & MilestoneTask;

function toTaskDate(anchor: MilestoneAnchor): SQL<IsoDate | null> {
  return sql`date(${OWNER_BY_ANCHOR[anchor].anchorDate}, ${milestones.dayOffset} || ' days')`;
}

/** Applies the milestones of the dam's species to each plan or litter that meets `condition`. */
function selectTaskRows(
  session: DatabaseSession,
  anchor: MilestoneAnchor,
  condition: SQL | undefined,
): Promise<TaskRow[]> {
  const { table, planId, completionOwnerId } = OWNER_BY_ANCHOR[anchor];
  // CROSS JOIN fixes SQLite's join order, which could otherwise start with every animal of a species.
  return session
    .select({
      milestoneId: milestones.id,
      label: milestones.label,
      dayOffset: milestones.dayOffset,
      date: toTaskDate(anchor),
      completedDate: milestoneCompletions.completedDate,
      ownerId: table.id,
      damId: table.damId,
      sireId: table.sireId,
      planId,
    })
    .from(table)
    .crossJoin(animals)
    .crossJoin(milestones)
    .leftJoin(
      milestoneCompletions,
      and(eq(completionOwnerId, table.id), eq(milestoneCompletions.milestoneId, milestones.id)),
    )
    .where(
      and(
        eq(animals.id, table.damId),
        eq(milestones.speciesId, animals.speciesId),
        eq(milestones.anchor, anchor),
        condition,
      ),
    )
    .orderBy(asc(milestones.dayOffset), asc(milestones.label))
    .all();
}

/** Returns the `mating` tasks of the plan `ownerId`, or the `birth` tasks of the litter `ownerId`, earliest first. */
export function selectTasks(
  session: DatabaseSession,
  anchor: MilestoneAnchor,
  ownerId: string,
): Promise<MilestoneTask[]> {
  return selectTaskRows(session, anchor, eq(OWNER_BY_ANCHOR[anchor].table.id, ownerId));
}

interface ScheduledTaskQuery {
  readonly startDate: IsoDate;
  readonly endDate?: IsoDate;
  readonly treeId?: string;
  readonly hasReminder?: true;
  /** Also selects the tasks that were completed on this date. */
  readonly completedDate?: IsoDate;
}

/** Returns the pending `mating` tasks of mated and pregnant plans, or the pending `birth` tasks of litters. */
export async function selectScheduledTasks(
  session: DatabaseSession,
  anchor: MilestoneAnchor,
  { startDate, endDate, treeId, hasReminder, completedDate }: ScheduledTaskQuery,
): Promise<ScheduledTask[]> {
  const { table, anchorDate, planId } = OWNER_BY_ANCHOR[anchor];
  const maxDayOffset = sql`(SELECT max(day_offset) FROM ${milestones})`;
  const condition = and(
    // The first two terms select a range of the index on the tree and the birth date.
    inArray(table.treeId, treeId === undefined ? sql`(SELECT id FROM ${trees})` : [treeId]),
    gte(anchorDate, sql`date(${startDate}, -${maxDayOffset} || ' days')`),
    gte(toTaskDate(anchor), startDate),
    or(
      isNull(milestoneCompletions.completedDate),
      completedDate === undefined ? undefined : eq(milestoneCompletions.completedDate, completedDate),
    ),
    anchor === 'mating' ? inArray(breedingPlans.status, EXPECTING_PLAN_STATUSES) : undefined,
    endDate === undefined ? undefined : lte(toTaskDate(anchor), endDate),

    hasReminder && sql`(SELECT has_reminder FROM ${breedingPlans} AS owner_plan WHERE owner_plan.id = ${planId})`,
  );
  const rows = await selectTaskRows(session, anchor, condition);
  return rows.filter((row): row is ScheduledTask => row.date !== null);
}
