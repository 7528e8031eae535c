import { setUpBackend } from './test-backend';

const backend = setUpBackend();

async function createUndeliveredRefund() {
  const phone = await backend.createPremiumPhone();
  backend.stripe.refundCharge();
  const [paymentEvent, refundEvent] = backend.stripe.events;
  return { phone, paymentEvent, refundEvent };
}

test('a duplicated event leaves the transaction unchanged', async () => {
  const phone = backend.createPhone();
  const { transaction } = await phone.buy();
  const [paymentEvent] = backend.stripe.events;

  await backend.deliverEvents([paymentEvent, paymentEvent]);

  expect(await phone.currentEntitlement()).toEqual({ status: 'purchased', transaction });
});

test('a payment event that arrives after the refund event does not undo the refund', async () => {
  const { phone, paymentEvent, refundEvent } = await createUndeliveredRefund();

  await backend.deliverEvents([refundEvent, paymentEvent]);

  expect(await phone.currentEntitlement()).toEqual({ status: 'refunded' });
});

test.each([
  ['another secret', { secret: 'whsec_other' }],
  ['another body', { payload: '{}' }],
  ['an expired timestamp', { timestamp: 1 }],
])('an event signed with %s is rejected', async (_description, signatureOptions) => {
  const { phone, refundEvent } = await createUndeliveredRefund();

  const response = await backend.deliverEvent(refundEvent, signatureOptions);

  expect(response.status).toBe(400);
  expect(await phone.currentEntitlement()).toMatchObject({ status: 'purchased' });
});

test('an unsigned event is rejected', async () => {
  const { refundEvent } = await createUndeliveredRefund();

  expect((await backend.postJson('/webhook', refundEvent)).status).toBe(400);
});

test.each([
  { type: 'customer.created', data: { object: { id: 'cus_other' } } },
  { type: 'checkout.session.completed', data: { object: { id: 'cs_other' } } },
  { type: 'charge.refunded', data: { object: { payment_intent: 'pi_other' } } },
])('an unrelated $type event is acknowledged', async (event) => {
  expect((await backend.deliverEvent(event)).status).toBe(200);
});

test('an event that cannot be reconciled returns 500, so that Stripe retries it', async () => {
  const { refundEvent } = await createUndeliveredRefund();

  backend.stripe.errorStatusCode = 500;

  expect((await backend.deliverEvent(refundEvent)).status).toBe(500);
});
