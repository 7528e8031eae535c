import { cancelCheckout, setUpBackend } from './test-backend';

const backend = setUpBackend();

test('restore finds the purchase of this phone by its key', async () => {
  const phone = await backend.createPremiumPhone();

  expect(await phone.restore()).toMatchObject({ status: 'purchased' });
});

test('restore finds nothing after a cancelled checkout', async () => {
  const phone = backend.createPhone({ onCheckout: cancelCheckout });
  await phone.buy();

  expect(await phone.restore()).toEqual({ status: 'notFound' });
});

test('a second phone restores the same transaction with the recovery code', async () => {
  const firstPhone = backend.createPhone();
  const { transaction } = await firstPhone.buy();

  const result = await backend.createPhone().restore(await firstPhone.getRecoveryCode());

  expect(result).toEqual({ status: 'purchased', transaction });
});

test('a restored code replaces the code of a cancelled checkout', async () => {
  const recoveryCode = await (await backend.createPremiumPhone()).getRecoveryCode();
  const secondPhone = backend.createPhone({ onCheckout: cancelCheckout });
  await secondPhone.buy();

  await secondPhone.restore(recoveryCode);

  expect(await secondPhone.getRecoveryCode()).toBe(recoveryCode);
});

test('the first phone keeps the purchase after a second phone restores it', async () => {
  const firstPhone = await backend.createPremiumPhone();

  await backend.createPhone().restore(await firstPhone.getRecoveryCode());

  expect(await firstPhone.currentEntitlement()).toMatchObject({ status: 'purchased' });
});

test('an unknown code finds nothing', async () => {
  await backend.createPremiumPhone();

  expect(await backend.createPhone().restore('0000000000000000')).toEqual({ status: 'notFound' });
});

test('an unknown code does not replace the stored key', async () => {
  const phone = await backend.createPremiumPhone();

  await phone.restore('0000000000000000');

  expect(await phone.currentEntitlement()).toMatchObject({ status: 'purchased' });
});

test('a key that the server has lost is not reported as a refund', async () => {
  const phone = await backend.createPremiumPhone();

  await backend.executeSql('DELETE FROM purchase_keys');

  expect(await phone.currentEntitlement()).toEqual({ status: 'notFound' });
});
