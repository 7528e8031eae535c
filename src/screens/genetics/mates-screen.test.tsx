import { screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { createLineBredFamily } from '../../../test/line-bred-family';
import { renderApp } from '../../../test/render-app';
import { savePlan } from '../../operations/breeding/save-plan';
import { saveEntitlement } from '../../operations/premium/entitlement';

test('a row states the relation with the COI of the litter', async () => {
  const { services, clover } = await createLineBredFamily();
  await renderApp(services, `/mates/${clover.id}`);

  expect(await screen.findByRole('button', { name: 'Barley, Male, Sire, Litter COI 31.3%' })).toBeOnTheScreen();
});

test('a row leads to the trial pedigree of that mate', async () => {
  const { services, clover } = await createLineBredFamily();
  const { user } = await renderApp(services, `/mates/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: /^Barley/ }));
  await screen.findByRole('heading', { name: 'Clover × Barley' });
  await user.press(screen.getByRole('button', { name: 'Trial pedigree' }));

  expect(await screen.findByRole('button', { name: 'Sire: Barley' })).toBeOnTheScreen();
});

test('Plan mating opens the plan form with the COI of the pair', async () => {
  const { services, clover } = await createLineBredFamily();
  const { user } = await renderApp(services, `/mates/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: 'Plan mating' }));

  expect(await screen.findByText('Litter COI 0%')).toBeOnTheScreen();
});

test('Plan mating opens the paywall at the limit of active plans', async () => {
  const { services, tree, clover, hazel } = await createLineBredFamily();
  await savePlan(services, null, {
    treeId: tree.id,
    damId: hazel.id,
    sireId: null,
    matingDate: null,
    gestationDays: 31,
    hasReminder: false,
  });
  await saveEntitlement(services, false);
  const { user } = await renderApp(services, `/mates/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: 'Plan mating' }));

  await waitFor(() => expect(screen).toHavePathname('/paywall'));
});

test('the filter sheet restricts the candidates', async () => {
  const { services, addAnimal, clover, saffron } = await createLineBredFamily();
  await addAnimal('Jasper', { sex: 'male', isExternal: true, damId: saffron.id });
  const { user } = await renderApp(services, `/mates/${clover.id}`);

  await user.press(await screen.findByRole('button', { name: 'Filter' }));
  await user.press(await screen.findByText('Not mine'));
  await user.press(await screen.findByRole('button', { name: 'Show 1 animal' }));

  expect(await screen.findByText('Clover × Jasper')).toBeOnTheScreen();
});

test('asks for the sex of an unsexed animal', async () => {
  const { services, addAnimal } = await createTestCollection();
  const yarrow = await addAnimal('Yarrow');
  const { user } = await renderApp(services, `/animal/${yarrow.id}`);

  await user.press(await screen.findByRole('button', { name: 'Find a mate' }));

  expect(await screen.findByText('Record the sex of Yarrow to see possible mates.')).toBeOnTheScreen();
});
