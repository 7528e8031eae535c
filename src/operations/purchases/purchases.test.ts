import { createTestServices } from '../../../test/services/create-test-services';
import { hasPremium, saveEntitlement } from '../premium/entitlement';
import { buyPremium } from './buy-premium';
import { restorePurchases } from './restore-purchases';

const INCONCLUSIVE_STATUSES = ['pending', 'cancelled', 'refused', 'notFound', 'unreachable'];

test('buyPremium grants premium', async () => {
  const services = createTestServices();

  await buyPremium(services);

  expect(await hasPremium(services)).toBe(true);
});

test.each(INCONCLUSIVE_STATUSES)('buyPremium grants nothing when the result is %s', async (status) => {
  const services = createTestServices();
  services.purchaseService.setNextOutcome(status);

  await buyPremium(services);

  expect(await hasPremium(services)).toBe(false);
});

test('restorePurchases grants premium for an earlier purchase', async () => {
  const services = createTestServices();
  services.purchaseService.setNextOutcome('purchased');

  await restorePurchases(services);

  expect(await hasPremium(services)).toBe(true);
});

test('restorePurchases revokes premium after a refund', async () => {
  const services = createTestServices();
  await saveEntitlement(services, true);
  services.purchaseService.setNextOutcome('refunded');

  await restorePurchases(services);

  expect(await hasPremium(services)).toBe(false);
});

test.each(INCONCLUSIVE_STATUSES)('restorePurchases keeps cached premium when the result is %s', async (status) => {
  const services = createTestServices();
  await saveEntitlement(services, true);
  services.purchaseService.setNextOutcome(status);

  await restorePurchases(services);

  expect(await hasPremium(services)).toBe(true);
});
