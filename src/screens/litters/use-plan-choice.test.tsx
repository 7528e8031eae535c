import { screen } from 'expo-router/testing-library';

import { createBreedingCollection } from '../../../test/breeding-builders';
import { renderApp } from '../../../test/render-app';
import { getPlanDetail } from '../../operations/breeding/get-plan-detail';

test.each([
  ['Add to this plan', { status: 'delivered', litter: { sire: { name: 'Rowan' } } }],
  ['Keep separate', { status: 'mated', litter: null }],
])('after %s for the litter of an expecting dam, her plan is %j', async (buttonLabel, expectedPlan) => {
  const { services, dam, addPlan } = await createBreedingCollection();
  const plan = await addPlan();
  const { user, pressDialogButton } = await renderApp(services, `/litter-edit?damId=${dam.id}`);

  await user.paste(await screen.findByLabelText('Born'), '1');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await pressDialogButton(buttonLabel);
  await screen.findByRole('button', { name: 'Clover A1' });

  expect(await getPlanDetail(services, plan.id)).toMatchObject(expectedPlan);
});
