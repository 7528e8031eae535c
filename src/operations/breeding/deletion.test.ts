import { createBreedingCollection, createUnnamedOffspring } from '../../../test/breeding-builders';
import { deleteAnimal } from '../animals/delete-animal';
import { deleteLitter } from '../litters/delete-litter';
import { getLitterDetail } from '../litters/get-litter-detail';
import { deletePlan } from './delete-plan';
import { getPlanDetail } from './get-plan-detail';
import { saveJournalNote } from './journal-notes';

async function createDeliveredPlan() {
  const collection = await createBreedingCollection();
  const plan = await collection.addPlan();
  await saveJournalNote(collection.services, null, { planId: plan.id, noteDate: '2027-01-06', text: 'Eating well' });
  const litter = await collection.addLitter({ planId: plan.id, offspring: createUnnamedOffspring(2) });
  return { ...collection, plan, litter };
}

describe('deleting a dam', () => {
  test('cancels her active plan', async () => {
    const { services, dam, addPlan } = await createDeliveredPlan();
    const activePlan = await addPlan();

    await deleteAnimal(services, dam.id);

    expect(await getPlanDetail(services, activePlan.id)).toMatchObject({ status: 'cancelled', dam: null });
  });

  test('keeps her delivered plan with its journal', async () => {
    const { services, dam, plan } = await createDeliveredPlan();

    await deleteAnimal(services, dam.id);

    expect(await getPlanDetail(services, plan.id)).toMatchObject({
      status: 'delivered',
      dam: null,
      notes: [{ text: 'Eating well' }],
    });
  });

  test('keeps her litter with its animals', async () => {
    const { services, dam, litter } = await createDeliveredPlan();

    await deleteAnimal(services, dam.id);

    expect(await getLitterDetail(services, litter.id)).toMatchObject({
      dam: null,
      animals: [{ name: 'Clover A1' }, { name: 'Clover A2' }],
    });
  });
});

test('deleting a plan keeps its litter', async () => {
  const { services, plan, litter } = await createDeliveredPlan();

  await deletePlan(services, plan.id);

  expect(await getLitterDetail(services, litter.id)).toMatchObject({ planId: null, bornCount: 5 });
});

describe('deleting a litter', () => {
  test('leaves its plan delivered', async () => {
    const { services, plan, litter } = await createDeliveredPlan();

    await deleteLitter(services, litter.id);

    expect(await getPlanDetail(services, plan.id)).toMatchObject({ status: 'delivered', litter: null });
  });

  test('keeps its animals for a replacement litter', async () => {
    const { services, plan, litter, addLitter } = await createDeliveredPlan();
    await deleteLitter(services, litter.id);

    const replacement = await addLitter({ planId: plan.id });

    expect((await getLitterDetail(services, replacement.id)).animals).toHaveLength(2);
  });
});
