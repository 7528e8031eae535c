import {
  deleteMilestoneRow,
  selectMilestone,
  selectMilestones,
  upsertMilestone,
} from '../../database/milestone-queries';
import { selectSpecies } from '../../database/species-queries';
import type { Milestone, MilestoneFields } from '../../domain/breeding/milestone';
import { parseMilestoneFields } from '../../domain/breeding/milestone-input';
import { requireRecord } from '../../domain/failures/failure';
import type { Species } from '../../domain/species/species';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

export interface SpeciesMilestones {
  readonly species: Species;
  /** In the order of their day offsets. */
  readonly milestones: readonly Milestone[];
}

export function getSpeciesMilestones(services: Services, speciesId: string): Promise<SpeciesMilestones> {
  return services.database.runQuery(async (session) => ({
    species: requireRecord(await selectSpecies(session, speciesId)),
    milestones: await selectMilestones(session, speciesId),
  }));
}

export async function getMilestone(services: Services, milestoneId: string): Promise<Milestone> {
  return requireRecord(await services.database.runQuery((session) => selectMilestone(session, milestoneId)));
}

async function writeMilestone(transaction: DatabaseSession, id: string, input: MilestoneFields): Promise<Milestone> {
  const milestone = { ...parseMilestoneFields(input), id };
  requireRecord(await selectSpecies(transaction, milestone.speciesId));
  await upsertMilestone(transaction, milestone);
  return milestone;
}

/** Creates a milestone if `milestoneId` is null, and updates that milestone otherwise. */
export function saveMilestone(
  services: Services,
  milestoneId: string | null,
  input: MilestoneFields,
): Promise<Milestone> {
  const id = milestoneId ?? services.cryptography.generateUuid();
  return services.database.runTransaction((transaction) => writeMilestone(transaction, id, input));
}

export function addMilestones(services: Services, inputs: readonly MilestoneFields[]): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    for (const input of inputs) await writeMilestone(transaction, services.cryptography.generateUuid(), input);
  });
}

export function deleteMilestone(services: Services, milestoneId: string): Promise<void> {
  return services.database.runTransaction((transaction) => deleteMilestoneRow(transaction, milestoneId));
}
