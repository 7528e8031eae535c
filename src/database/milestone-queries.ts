import { and, asc, eq } from 'drizzle-orm';

import type { Milestone } from '../domain/breeding/milestone';
import type { IsoDate } from '../domain/dates/iso-date';
import type { DatabaseSession } from '../services/database';
import { milestoneCompletions, milestones } from './schema';

export function selectMilestones(session: DatabaseSession, speciesId: string): Promise<Milestone[]> {
  return session
    .select()
    .from(milestones)
    .where(eq(milestones.speciesId, speciesId))
    .orderBy(asc(milestones.dayOffset), asc(milestones.label))
    .all();
}

export function selectMilestone(session: DatabaseSession, milestoneId: string): Promise<Milestone | undefined> {
  return session.select().from(milestones).where(eq(milestones.id, milestoneId)).get();
}

export async function upsertMilestone(transaction: DatabaseSession, { id, ...columns }: Milestone): Promise<void> {
  await transaction
    .insert(milestones)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: milestones.id, set: columns });
}

/** A foreign key deletes the milestone's completions. */
export async function deleteMilestoneRow(transaction: DatabaseSession, milestoneId: string): Promise<void> {
  await transaction.delete(milestones).where(eq(milestones.id, milestoneId));
}

const OWNER_FIELD_BY_ANCHOR = { mating: 'planId', birth: 'litterId' } as const;

export async function insertCompletion(
  transaction: DatabaseSession,
  { id, anchor }: Milestone,
  ownerId: string,
  completedDate: IsoDate,
): Promise<void> {
  await transaction
    .insert(milestoneCompletions)
    .values({ milestoneId: id, [OWNER_FIELD_BY_ANCHOR[anchor]]: ownerId, completedDate })
    .onConflictDoNothing();
}

export async function deleteCompletion(
  transaction: DatabaseSession,
  { id, anchor }: Milestone,
  ownerId: string,
): Promise<void> {
  const ownerColumn = milestoneCompletions[OWNER_FIELD_BY_ANCHOR[anchor]];
  await transaction
    .delete(milestoneCompletions)
    .where(and(eq(milestoneCompletions.milestoneId, id), eq(ownerColumn, ownerId)));
}
