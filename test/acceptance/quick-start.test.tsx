import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { listTrees } from '../../src/operations/trees/list-trees';
import { renderApp } from '../render-app';
import { createTestServices } from '../services/create-test-services';

async function completeOnboarding() {
  const services = createTestServices();
  const { user } = await renderApp(services);
  await user.type(screen.getByLabelText('Tree name'), 'Morphs');
  await user.press(screen.getByRole('button', { name: 'Create first tree' }));
  await screen.findByRole('heading', { name: 'New animal' });
  return { services, user };
}

describe('acceptance 1: quick start', () => {
  test('opens Animal edit after onboarding', async () => {
    await completeOnboarding();

    expect(screen).toHavePathname('/animal-edit');
  });

  test('saves the first animal in the new tree', async () => {
    const { services, user } = await completeOnboarding();

    await user.type(screen.getByLabelText('Name'), 'Ember');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByRole('button', { name: 'Ember' });

    expect(await listTrees(services)).toMatchObject([{ name: 'Morphs', animalCount: 1 }]);
  });

  test('shows the animal list when Animal edit is cancelled', async () => {
    const { user } = await completeOnboarding();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByRole('heading', { name: 'No animals yet' })).toBeOnTheScreen();
  });

  test('removes onboarding from the navigation history', async () => {
    const { user } = await completeOnboarding();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(router.canGoBack()).toBe(false);
  });
});
