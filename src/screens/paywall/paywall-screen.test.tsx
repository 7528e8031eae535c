import { act, screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function renderFreeTier(initialUrl = '/paywall') {
  const { services } = await createTestCollection({ isPremium: false });
  return { purchaseService: services.purchaseService, ...(await renderApp(services, initialUrl)) };
}

test.each([
  ['animals', 'The free version holds 6 animals. Premium removes the limits.'],
  ['activePlans', 'The free version follows 1 breeding plan at a time. Premium removes the limits.'],
  ['journalNotes', 'Journal notes are locked in the free version. Premium removes the limits.'],
  ['constructor', 'Premium removes the limits.'],
])('describes the limitKind "%s"', async (limitKind, expectedText) => {
  await renderFreeTier(`/paywall?limitKind=${limitKind}`);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Buy Premium', 'purchased', 'Premium is yours'],
  ['Buy Premium', 'pending', 'Payment pending'],
  ['Buy Premium', 'cancelled', 'Purchase cancelled'],
  ['Buy Premium', 'refused', 'Payment declined'],
  ['Buy Premium', 'unreachable', 'Store unreachable, try later'],
  ['Restore purchases', 'purchased', 'Premium is yours'],
  ['Restore purchases', 'refunded', 'This purchase was refunded'],
  ['Restore purchases', 'notFound', 'No purchase found'],
])('%s shows the result %s', async (buttonName, status, expectedText) => {
  const { user, purchaseService } = await renderFreeTier();
  purchaseService.setNextOutcome(status);

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows an unexpected error in an alert', async () => {
  const { user, purchaseService, pressDialogButton } = await renderFreeTier();
  purchaseService.setNextOutcome(new Error('Invalid response'));

  await user.press(screen.getByRole('button', { name: 'Buy Premium' }));

  expect(await pressDialogButton('OK')).toMatchObject({ title: 'That did not work' });
});

test('disables Restore purchases while a purchase is running', async () => {
  const { user, purchaseService } = await renderFreeTier();
  purchaseService.delayMs = 20_000;

  await user.press(screen.getByRole('button', { name: 'Buy Premium' }));
  await screen.findByRole('button', { name: 'Buy Premium', busy: true });

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('does not navigate when a purchase finishes after the paywall was closed', async () => {
  const { user, purchaseService } = await renderFreeTier('/trees');
  purchaseService.delayMs = 20_000;
  await user.press(screen.getByRole('button', { name: 'Add tree' }));
  await user.press(await screen.findByRole('button', { name: 'Buy Premium' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await screen.findByText('Unlimited trees');

  expect(screen).toHavePathname('/trees');
});

test('saves the animal whose form reached the limit after a purchase', async () => {
  const { services } = await createTestCollection({ isPremium: false, animalCount: 6 });
  const { user } = await renderApp(services, '/animal-edit');
  await user.paste(screen.getByLabelText('Name'), 'Clover');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await user.press(await screen.findByRole('button', { name: 'Buy Premium' }));

  expect(await screen.findByRole('button', { name: 'Clover' })).toBeOnTheScreen();
});
