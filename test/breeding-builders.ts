import type { Animal } from '../src/domain/animals/animal';
import type { Litter } from '../src/domain/breeding/litter';
import type { Milestone, MilestoneAnchor } from '../src/domain/breeding/milestone';
import type { OffspringFields } from '../src/domain/breeding/offspring';
import type { Plan, PlanFields } from '../src/domain/breeding/plan';
import { savePlan } from '../src/operations/breeding/save-plan';
import { type NewLitterFields, recordLitter } from '../src/operations/litters/record-litter';
import { saveMilestone } from '../src/operations/milestones/milestones';
import { createTestCollection, type TestCollection } from './builders';

export interface BreedingCollection extends TestCollection {
  readonly dam: Animal;
  readonly sire: Animal;
  /** Saves a plan of `dam` and `sire` with 31 gestation days. By default it is mated, and due on 2027-01-14. */
  readonly addPlan: (fields?: Partial<PlanFields>) => Promise<Plan>;
  /** Records a litter of `dam` and `sire`. By default it is born today, with 5 born, 4 alive and no animals. */
  readonly addLitter: (fields?: Partial<NewLitterFields>) => Promise<Litter>;
  readonly addMilestone: (label: string, anchor: MilestoneAnchor, dayOffset: number) => Promise<Milestone>;
}

/** Returns a test collection with the Holland Lops Clover, the dam, and Rowan, the sire. Today is 2027-01-08. */
export async function createBreedingCollection(
  ...options: Parameters<typeof createTestCollection>
): Promise<BreedingCollection> {
  const collection = await createTestCollection(...options);
  const { services, tree, addAnimal } = collection;
  const dam = await addAnimal('Clover', { sex: 'female', breed: 'Holland Lop', birthDate: '2025-03-14' });
  const sire = await addAnimal('Rowan', { sex: 'male', breed: 'Holland Lop', birthDate: '2024-06-01' });
  const pairFields = { treeId: tree.id, damId: dam.id, sireId: sire.id };
  const planFields = { ...pairFields, matingDate: '2026-12-14', gestationDays: 31, hasReminder: false };
  const litterFields = { ...pairFields, birthDate: '2027-01-08', bornCount: 5, aliveCount: 4, notes: null };

  return {
    ...collection,
    dam,
    sire,
    addPlan: (fields) => savePlan(services, null, { ...planFields, ...fields }),
    addLitter: (fields) => recordLitter(services, { ...litterFields, planId: null, offspring: [], ...fields }),
    addMilestone: (label, anchor, dayOffset) =>
      saveMilestone(services, null, { speciesId: dam.speciesId, label, anchor, dayOffset }),
  };
}

export function createUnnamedOffspring(count: number): OffspringFields[] {
  return Array.from({ length: count }, () => ({ name: '', sex: 'unknown' }));
}
