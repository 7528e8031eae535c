import { screen } from 'expo-router/testing-library';

import { changePlanStatus } from '../../src/operations/breeding/change-plan-status';
import { getPlanDetail } from '../../src/operations/breeding/get-plan-detail';
import { getLitterDetail } from '../../src/operations/litters/get-litter-detail';
import { createBreedingCollection } from '../breeding-builders';
import { renderApp } from '../render-app';

async function recordLitterOfPregnantPlan() {
  const { services, dam, sire, addPlan } = await createBreedingCollection();
  const { id: planId } = await addPlan();
  await changePlanStatus(services, planId, 'pregnant');
  const { user } = await renderApp(services, `/plan/${planId}`);

  await user.press(await screen.findByRole('button', { name: 'Record litter' }));
  await user.type(await screen.findByLabelText('Born'), '5');
  await user.press(screen.getByRole('button', { name: 'Alive: one fewer' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('button', { name: /^Clover A4/ });
  return { services, dam, sire, plan: await getPlanDetail(services, planId) };
}

describe('acceptance 7: litter recording', () => {
  test('delivers the plan', async () => {
    const { plan } = await recordLitterOfPregnantPlan();

    expect(plan).toMatchObject({ status: 'delivered', litter: { bornCount: 5, aliveCount: 4 } });
  });

  test('creates 4 offspring with both parents set', async () => {
    const { services, dam, sire, plan } = await recordLitterOfPregnantPlan();

    expect((await getLitterDetail(services, plan.litterId)).animals).toMatchObject(
      Array(4).fill({ damId: dam.id, sireId: sire.id }),
    );
  });
});
