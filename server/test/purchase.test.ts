import { createInMemoryDeviceStateStore } from '../../test/services/in-memory-device-state-store';
import { cancelCheckout, setUpBackend } from './test-backend';

const backend = setUpBackend();

describe('a card payment', () => {
  test('returns the transaction before any webhook arrives', async () => {
    expect(await backend.createPhone().buy()).toEqual({
      status: 'purchased',
      transaction: {
        productId: 'premium',
        transactionId: backend.stripe.sessions[0].payment_intent.id,
        purchaseDate: '2027-01-08T10:00:00.000Z',
      },
    });
  });

  test('sends Stripe nothing that identifies the phone', async () => {
    await backend.createPhone().buy();

    expect(backend.stripe.sessionParameters).toEqual([
      {
        mode: 'payment',
        'line_items[0][price]': 'price_premium',
        'line_items[0][quantity]': '1',
        success_url: 'https://purchases.example/return',
        cancel_url: 'https://purchases.example/return',
      },
    ]);
  });

  test('is refused when the card is declined', async () => {
    const phone = backend.createPhone({ onCheckout: () => backend.stripe.declineCard() });

    expect(await phone.buy()).toEqual({ status: 'refused' });
  });

  test('is found on the next launch when the app was closed during the checkout', async () => {
    const deviceStateStore = createInMemoryDeviceStateStore();
    const firstLaunch = backend.createPhone({
      deviceStateStore,
      onCheckout: () => Promise.reject(new Error('Killed')),
    });
    await expect(firstLaunch.buy()).rejects.toThrow('Killed');

    backend.stripe.payByCard();

    expect(await backend.createPhone({ deviceStateStore }).currentEntitlement()).toMatchObject({ status: 'purchased' });
  });

  test('is not repeated when the keeper buys again', async () => {
    const phone = await backend.createPremiumPhone();

    expect(await phone.buy()).toMatchObject({ status: 'purchased' });
    expect(backend.stripe.countCharges()).toBe(1);
  });
});

describe('a cancelled checkout', () => {
  test('returns cancelled', async () => {
    expect(await backend.createPhone({ onCheckout: cancelCheckout }).buy()).toEqual({ status: 'cancelled' });
  });

  test('is reused by the next attempt', async () => {
    const phone = backend.createPhone({ onCheckout: cancelCheckout });

    await phone.buy();
    await phone.buy();

    expect(backend.stripe.sessions).toHaveLength(1);
  });

  test('is replaced once it has expired', async () => {
    const deviceStateStore = createInMemoryDeviceStateStore();
    await backend.createPhone({ deviceStateStore, onCheckout: cancelCheckout }).buy();

    backend.stripe.expireSession();

    expect(await backend.createPhone({ deviceStateStore }).buy()).toMatchObject({ status: 'purchased' });
  });
});

describe('a delayed payment', () => {
  async function buyByBankDebit() {
    const phone = backend.createPhone({ onCheckout: () => backend.stripe.payByBankDebit() });
    return { phone, result: await phone.buy() };
  }

  test('is pending at first', async () => {
    expect((await buyByBankDebit()).result).toEqual({ status: 'pending' });
  });

  test('prevents a second checkout while it is pending', async () => {
    const { phone } = await buyByBankDebit();

    expect(await phone.buy()).toEqual({ status: 'pending' });
    expect(backend.stripe.sessions).toHaveLength(1);
  });

  test('is purchased once it settles', async () => {
    const { phone } = await buyByBankDebit();

    backend.stripe.settleBankDebit();

    expect(await phone.currentEntitlement()).toMatchObject({ status: 'purchased' });
  });

  test('is refused once it fails', async () => {
    const { phone } = await buyByBankDebit();

    backend.stripe.failBankDebit();

    expect(await phone.currentEntitlement()).toEqual({ status: 'refused' });
  });

  test('allows a new checkout once it fails', async () => {
    const { phone } = await buyByBankDebit();
    backend.stripe.failBankDebit();

    await phone.buy();

    expect(backend.stripe.sessions).toHaveLength(2);
  });
});

describe('two concurrent purchases', () => {
  test('charge once on a phone that has no key yet', async () => {
    const phone = backend.createPhone();

    const results = await Promise.all([phone.buy(), phone.buy()]);

    expect(results).toMatchObject([{ status: 'purchased' }, { status: 'purchased' }]);
    expect(backend.stripe.countCharges()).toBe(1);
  });

  test('charge once when one key reaches two server instances', async () => {
    const deviceStateStore = createInMemoryDeviceStateStore();
    await backend.createPhone({ deviceStateStore, onCheckout: cancelCheckout }).buy();
    backend.stripe.expireSession();
    const serverUrls = [backend.url, await backend.startInstance()];

    const results = await Promise.all(
      serverUrls.map((serverUrl) => backend.createPhone({ deviceStateStore, serverUrl }).buy()),
    );

    expect(results).toMatchObject([{ status: 'purchased' }, { status: 'purchased' }]);
    expect(backend.stripe.countCharges()).toBe(1);
  });
});

describe('the store is unreachable', () => {
  afterEach(() => jest.useRealTimers());

  test('when Stripe fails', async () => {
    backend.stripe.errorStatusCode = 500;

    expect(await backend.createPhone().buy()).toEqual({ status: 'unreachable' });
  });

  test('when the server has not responded after 30 s', async () => {
    const stripeRequestReceived = new Promise((resolveRequest) => {
      backend.stripe.beforeResponse = () => new Promise((sendResponse) => resolveRequest(sendResponse));
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'], advanceTimers: true });
    const purchase = backend.createPhone().buy();
    const sendStripeResponse = await stripeRequestReceived;

    jest.advanceTimersByTime(30_000);
    sendStripeResponse();

    expect(await purchase).toEqual({ status: 'unreachable' });
  });
});
