import { createTestServices } from '../../../test/services/create-test-services';
import { hasPremium, saveEntitlement } from '../premium/entitlement';
import { buyPremium } from './buy-premium';
import { refreshEntitlement } from './refresh-entitlement';
import { restorePurchases } from './restore-purchases';
import { restoreWithCode } from './restore-with-code';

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

test.each(INCONCLUSIVE_STATUSES)('refreshEntitlement keeps cached premium when the result is %s', async (status) => {
  const services = createTestServices();
  await saveEntitlement(services, true);
  services.purchaseService.setNextOutcome(status);

  await refreshEntitlement(services);

  expect(await hasPremium(services)).toBe(true);
});

test('restoreWithCode grants premium for a code that is not normalized', async () => {
  const services = createTestServices();

  await restoreWithCode(services, { recoveryCode: ' 7kq2-m9xd 4htb-w31c ' });

  expect(await hasPremium(services)).toBe(true);
});

test.each(['', '7KQ2-M9XD', '7KQ2-M9XD-4HTB-W31C-0', '7KQ2-M9XD-4HTB-W31?'])(
  'restoreWithCode rejects the malformed code "%s"',
  async (recoveryCode) => {
    await expect(restoreWithCode(createTestServices(), { recoveryCode })).rejects.toMatchObject({
      issues: [{ field: 'recoveryCode', failure: { code: 'recoveryCodeInvalid' } }],
    });
  },
);

test.each([
  ['notFound', 'recoveryCodeUnknown'],
  ['pending', 'purchasePending'],
  ['refunded', 'purchaseRefunded'],
  ['unreachable', 'storeUnreachable'],
])('restoreWithCode reports the result %s as %s', async (status, code) => {
  const services = createTestServices();
  services.purchaseService.setNextOutcome(status);

  await expect(restoreWithCode(services, { recoveryCode: '7KQ2M9XD4HTBW31C' })).rejects.toMatchObject({
    failure: { code },
  });
});

test('refreshEntitlement ignores a refund that a purchase superseded during the request', async () => {
  const services = createTestServices();
  services.purchaseService.currentEntitlement = async () => {
    await buyPremium(services);
    return { status: 'refunded' };
  };

  await refreshEntitlement(services);

  expect(await hasPremium(services)).toBe(true);
});
