import { createBreedingCollection } from '../../../test/breeding-builders';
import { findPlanOfLitter } from './expecting-plans';

/** Clover was mated with Rowan on 2026-12-14. */
async function createMatedPlan() {
  const { services, tree, dam, addAnimal, addPlan } = await createBreedingCollection();
  const litter = {
    treeId: tree.id,
    damId: dam.id,
    sireId: null,
    birthDate: '2027-01-08',
    bornCount: 5,
    aliveCount: 5,
    notes: null,
  };
  return {
    addAnimal,
    plan: await addPlan(),
    findPlan: (fields) => findPlanOfLitter(services, { ...litter, ...fields }),
  };
}

describe('findPlanOfLitter', () => {
  test('returns the plan of the dam for a litter without a sire', async () => {
    const { plan, findPlan } = await createMatedPlan();

    expect(await findPlan({ sireId: null })).toMatchObject({ id: plan.id });
  });

  test('ignores a mating on the birth date', async () => {
    const { findPlan } = await createMatedPlan();

    expect(await findPlan({ birthDate: '2026-12-14' })).toBeNull();
  });

  test('ignores a plan with another sire', async () => {
    const { addAnimal, findPlan } = await createMatedPlan();
    const otherSire = await addAnimal('Barley');

    expect(await findPlan({ sireId: otherSire.id })).toBeNull();
  });
});
