import { createInMemoryDeviceStateStore } from '../../test/services/in-memory-device-state-store';
import { cancelCheckout, setUpBackend } from './test-backend';

const backend = setUpBackend();

test.each([
  ['a full refund', 'refunded', (stripe) => stripe.refundCharge()],
  ['a partial refund', 'purchased', (stripe) => stripe.refundCharge(500)],
  ['a lost dispute', 'refunded', (stripe) => stripe.closeDispute('lost')],
  ['a won dispute', 'purchased', (stripe) => stripe.closeDispute('won')],
])('after %s the status is %s', async (_description, expectedStatus, changeCharge) => {
  const phone = await backend.createPremiumPhone();
  await backend.deliverEvents();

  changeCharge(backend.stripe);
  await backend.deliverEvents();

  expect((await phone.currentEntitlement()).status).toBe(expectedStatus);
});

test('a purchase that was verified today needs no response from Stripe', async () => {
  const phone = await backend.createPremiumPhone();

  backend.stripe.errorStatusCode = 500;

  expect(await phone.currentEntitlement()).toMatchObject({ status: 'purchased' });
});

test('a refund whose webhook is lost is found after a day', async () => {
  const phone = await backend.createPremiumPhone();
  backend.stripe.refundCharge();

  await backend.executeSql("UPDATE purchases SET reconciled_at = now() - interval '25 hours'");

  expect(await phone.currentEntitlement()).toEqual({ status: 'refunded' });
});

describe('after the refund of a purchase on two phones', () => {
  async function refundSharedPurchase() {
    const deviceStateStore = createInMemoryDeviceStateStore();
    const firstPhone = await backend.createPremiumPhone({ deviceStateStore });
    const secondPhone = backend.createPhone();
    await secondPhone.restore(await firstPhone.getRecoveryCode());
    backend.stripe.refundCharge();
    const events = backend.stripe.events.splice(0);
    await backend.deliverEvents(events);
    return { firstPhone, secondPhone, deviceStateStore, events };
  }

  test('the second phone reports the refund', async () => {
    const { secondPhone } = await refundSharedPurchase();

    expect(await secondPhone.currentEntitlement()).toEqual({ status: 'refunded' });
  });

  test('an unpaid new checkout does not hide the refund from the second phone', async () => {
    const { secondPhone, deviceStateStore } = await refundSharedPurchase();

    await backend.createPhone({ deviceStateStore, onCheckout: cancelCheckout }).buy();

    expect(await secondPhone.currentEntitlement()).toEqual({ status: 'refunded' });
  });

  test('the recovery code reports the refund', async () => {
    const { firstPhone } = await refundSharedPurchase();

    expect(await backend.createPhone().restore(await firstPhone.getRecoveryCode())).toEqual({ status: 'refunded' });
  });

  test('buying again makes a new charge', async () => {
    const { firstPhone } = await refundSharedPurchase();

    expect(await firstPhone.buy()).toMatchObject({ status: 'purchased' });
    expect(backend.stripe.countCharges()).toBe(2);
  });

  test('buying again reaches the second phone', async () => {
    const { firstPhone, secondPhone } = await refundSharedPurchase();

    await firstPhone.buy();

    expect(await secondPhone.currentEntitlement()).toMatchObject({ status: 'purchased' });
  });

  test('a repeated webhook for the refund does not revoke a new purchase', async () => {
    const { firstPhone, events } = await refundSharedPurchase();
    await firstPhone.buy();

    await backend.deliverEvents(events);

    expect(await firstPhone.currentEntitlement()).toMatchObject({ status: 'purchased' });
  });

  test('the failure of the refund reinstates the purchase', async () => {
    const { firstPhone } = await refundSharedPurchase();

    backend.stripe.failRefund();
    await backend.deliverEvents();

    expect(await firstPhone.currentEntitlement()).toMatchObject({ status: 'purchased' });
  });
});
