import { and, eq, isNull } from 'drizzle-orm';

import {
  animals,
  breedingPlans,
  journalNotes,
  litters,
  milestoneCompletions,
  milestones,
  species,
} from '../../src/database/schema';
import type { MilestoneAnchor } from '../../src/domain/breeding/milestone';
import { addCalendarDays, type IsoDate } from '../../src/domain/dates/iso-date';
import { shiftDate, shiftToTimestamp } from './sample-dates';
import { type SampleLitter, type SamplePlan, toSampleId, type TreeInsertion } from './sample-tree';

/** The creation date of a plan that has no mating date. */
const PLANNING_DATE: IsoDate = '2026-11-22';

/** The gestation days and milestones belong to the species, so stored ones are kept. */
async function insertSpeciesDefaults({ transaction, tree, speciesId }: TreeInsertion): Promise<void> {
  await transaction
    .update(species)
    .set({ gestationDays: tree.breeding.gestationDays })
    .where(and(eq(species.id, speciesId), isNull(species.gestationDays)));
  for (const [key, label, anchor, dayOffset] of tree.breeding.milestones) {
    await transaction
      .insert(milestones)
      .values({ id: toSampleId(key), speciesId, label, anchor, dayOffset })
      .onConflictDoNothing();
  }
}

/** Completes each past milestone that is counted from `anchor`, on its due date. */
async function completePastMilestones(
  { transaction, tree, today }: TreeInsertion,
  anchor: MilestoneAnchor,
  anchorDate: IsoDate,
  owner: { planId: string } | { litterId: string },
): Promise<void> {
  for (const [key, , milestoneAnchor, dayOffset] of tree.breeding.milestones) {
    const completedDate = addCalendarDays(anchorDate, dayOffset);
    if (milestoneAnchor === anchor && completedDate < today) {
      await transaction.insert(milestoneCompletions).values({ ...owner, milestoneId: toSampleId(key), completedDate });
    }
  }
}

async function insertPlan(insertion: TreeInsertion, plan: SamplePlan): Promise<void> {
  const { transaction, tree, today } = insertion;
  const [key, sireKey, damKey, status, sampleMatingDate] = plan;
  const planId = toSampleId(key);
  const matingDate = sampleMatingDate ? shiftDate(sampleMatingDate, today) : null;
  await transaction.insert(breedingPlans).values({
    id: planId,
    treeId: toSampleId(tree.key),
    sireId: toSampleId(sireKey),
    damId: toSampleId(damKey),
    status,
    matingDate,
    gestationDays: tree.breeding.gestationDays,
    hasReminder: status === 'pregnant',
    createdAt: shiftToTimestamp(sampleMatingDate ?? PLANNING_DATE, today),
  });
  if (matingDate && status !== 'failed') await completePastMilestones(insertion, 'mating', matingDate, { planId });
}

async function insertLitter(insertion: TreeInsertion, litter: SampleLitter): Promise<void> {
  const { transaction, tree, today } = insertion;
  const litterId = toSampleId(litter.key);
  const damId = toSampleId(litter.damKey);
  const birthDate = shiftDate(litter.birthDate, today);
  await transaction.insert(litters).values({
    id: litterId,
    treeId: toSampleId(tree.key),
    planId: litter.planKey ? toSampleId(litter.planKey) : null,
    sireId: toSampleId(litter.sireKey),
    damId,
    birthDate,
    bornCount: litter.bornCount,
    aliveCount: litter.aliveCount,
    notes: litter.notes,
  });
  await transaction
    .update(animals)
    .set({ litterId })
    .where(and(eq(animals.damId, damId), eq(animals.birthDate, birthDate)));
  await completePastMilestones(insertion, 'birth', birthDate, { litterId });
}

async function insertJournalNotes({ transaction, tree, today }: TreeInsertion): Promise<void> {
  await transaction.insert(journalNotes).values(
    tree.breeding.journalNotes.map(([planKey, noteDate, text], index) => ({
      id: toSampleId(`${tree.key}-note-${index}`),
      planId: toSampleId(planKey),
      noteDate: shiftDate(noteDate, today),
      text,
      createdAt: shiftToTimestamp(noteDate, today),
    })),
  );
}

export async function insertSampleBreeding(insertion: TreeInsertion): Promise<void> {
  await insertSpeciesDefaults(insertion);
  for (const plan of insertion.tree.breeding.plans) await insertPlan(insertion, plan);
  for (const litter of insertion.tree.breeding.litters) await insertLitter(insertion, litter);
  await insertJournalNotes(insertion);
}
