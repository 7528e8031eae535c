import { act, screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function launchAfterPayment() {
  const { services } = await createTestCollection({ isPremium: false });
  services.purchaseService.setNextOutcome('purchased');
  await renderApp(services, '/settings');
}

test('grants premium at launch for a payment that completed while the app was closed', async () => {
  await launchAfterPayment();

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('shows the recovery code in Settings for a payment that completed while the app was closed', async () => {
  await launchAfterPayment();

  expect(await screen.findByText('7KQ2-M9XD-4HTB-W31C')).toBeOnTheScreen();
});

test('applies a refund when the app returns to the foreground', async () => {
  const { services } = await createTestCollection({ animalCount: 8 });
  await renderApp(services, '/settings');
  services.purchaseService.setNextOutcome('refunded');

  await act(async () => services.appEnvironment.emitForeground());

  expect(await screen.findByText('You keep all 8 animals. Adding more needs Premium.')).toBeOnTheScreen();
});

test('starts with the cached entitlement while the check is pending', async () => {
  const { services } = await createTestCollection();
  services.purchaseService.currentEntitlement = () => new Promise(() => undefined);

  await renderApp(services, '/settings');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});
