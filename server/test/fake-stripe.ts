import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import type Stripe from 'stripe';

type Charge = Pick<Stripe.Charge, 'id' | 'amount_refunded' | 'created' | 'disputed' | 'refunded'>;

interface PaymentIntent extends Pick<Stripe.PaymentIntent, 'id' | 'last_payment_error' | 'status'> {
  latest_charge: Charge;
}

interface Session extends Pick<Stripe.Checkout.Session, 'id' | 'payment_status' | 'status' | 'url'> {
  payment_intent: PaymentIntent | null;
}

interface WebhookEvent {
  readonly type: Stripe.Event.Type;
  readonly data: { readonly object: object };
}

const PRICE_MINOR = 1999;
const CHARGE_TIME_SECONDS = Date.parse('2027-01-08T10:00:00Z') / 1000;

function generateId(prefix: string): string {
  return `${prefix}_${randomUUID()}`;
}

function createPaymentIntent(status: Stripe.PaymentIntent.Status): PaymentIntent {
  return {
    id: generateId('pi'),
    status,
    last_payment_error: status === 'requires_payment_method' ? { type: 'card_error', code: 'card_declined' } : null,
    latest_charge: {
      id: generateId('ch'),
      amount_refunded: 0,
      created: CHARGE_TIME_SECONDS,
      disputed: false,
      refunded: false,
    },
  };
}

/**
 * The part of Stripe's HTTP API that the server calls, modelled on the SDK's types and their documentation.
 * Its public methods are what a customer, a bank or the merchant does to the latest Checkout Session.
 */
export class FakeStripe {
  readonly server = Fastify({ forceCloseConnections: true });
  readonly sessions: Session[] = [];
  readonly sessionParameters: Record<string, string>[] = [];
  /** Tests decide whether, when and how often each event is delivered. */
  readonly events: WebhookEvent[] = [];
  /** Set to make every request fail with this status code. */
  errorStatusCode: number | null = null;
  /** Awaited before each response. */
  beforeResponse: () => Promise<void> = () => Promise.resolve();
  private readonly disputes: Pick<Stripe.Dispute, 'charge' | 'status'>[] = [];

  constructor() {
    this.registerHooks();
    this.registerRoutes();
  }

  countCharges(): number {
    return this.sessions.filter((session) => session.payment_status === 'paid').length;
  }

  /** Like Stripe's payment page, it does nothing unless the session at `checkoutUrl` is open. */
  payByCard(checkoutUrl: string | null = this.getLatestSession().url): void {
    const session = this.sessions.find(({ status, url }) => status === 'open' && url === checkoutUrl);
    if (session) this.completeSession(session, 'succeeded');
  }

  declineCard(): void {
    this.getLatestSession().payment_intent = createPaymentIntent('requires_payment_method');
  }

  payByBankDebit(): void {
    this.completeSession(this.getLatestSession(), 'processing');
  }

  settleBankDebit(): void {
    this.getLatestIntent().status = 'succeeded';
    this.getLatestSession().payment_status = 'paid';
    this.addEvent('checkout.session.async_payment_succeeded', { id: this.getLatestSession().id });
  }

  failBankDebit(): void {
    this.getLatestIntent().status = 'requires_payment_method';
    this.addEvent('checkout.session.async_payment_failed', { id: this.getLatestSession().id });
  }

  expireSession(): void {
    const session = this.getLatestSession();
    session.status = 'expired';
    session.url = null;
    this.addEvent('checkout.session.expired', { id: session.id });
  }

  refundCharge(amountMinor: number = PRICE_MINOR): void {
    this.setRefundedAmount(this.getLatestIntent().latest_charge.amount_refunded + amountMinor, 'charge.refunded');
  }

  failRefund(): void {
    this.setRefundedAmount(0, 'refund.failed');
  }

  closeDispute(status: 'won' | 'lost'): void {
    const { id, latest_charge: charge } = this.getLatestIntent();
    charge.disputed = true;
    this.disputes.push({ charge: charge.id, status });
    this.addEvent('charge.dispute.closed', { payment_intent: id });
  }

  private setRefundedAmount(amountMinor: number, eventType: Stripe.Event.Type): void {
    const { id, latest_charge: charge } = this.getLatestIntent();
    charge.amount_refunded = amountMinor;
    charge.refunded = amountMinor === PRICE_MINOR;
    this.addEvent(eventType, { payment_intent: id });
  }

  private completeSession(session: Session, intentStatus: 'succeeded' | 'processing'): void {
    session.status = 'complete';
    session.url = null;
    session.payment_status = intentStatus === 'succeeded' ? 'paid' : 'unpaid';
    session.payment_intent = createPaymentIntent(intentStatus);
    this.addEvent('checkout.session.completed', { id: session.id, customer_details: { email: 'keeper@example.com' } });
  }

  private addEvent(type: Stripe.Event.Type, object: object): void {
    this.events.push({ type, data: { object } });
  }

  private getLatestSession(): Session {
    const session = this.sessions.at(-1);
    if (!session) throw new Error('No Checkout Session has been created.');
    return session;
  }

  private getLatestIntent(): PaymentIntent {
    const intent = this.getLatestSession().payment_intent;
    if (!intent) throw new Error('The latest Checkout Session has no PaymentIntent.');
    return intent;
  }

  private registerHooks(): void {
    this.server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
    );
    this.server.addHook('preHandler', async (_request, reply) => {
      await this.beforeResponse();
      if (this.errorStatusCode === null) return;
      await reply.code(this.errorStatusCode).send({ error: { type: 'api_error', message: 'Injected failure' } });
    });
  }

  private registerRoutes(): void {
    type Route = { Body: Record<string, string>; Params: { id: string }; Querystring: Record<string, string> };

    this.server.post<Route>('/v1/checkout/sessions', ({ body }) => {
      const id = generateId('cs');
      const url = `${this.server.listeningOrigin}/pay/${id}`;
      const session: Session = { id, url, status: 'open', payment_status: 'unpaid', payment_intent: null };
      this.sessions.push(session);
      this.sessionParameters.push(body);
      return session;
    });

    this.server.get<Route>('/v1/checkout/sessions/:id', ({ params, query }, reply) => {
      const session = this.sessions.find(({ id }) => id === params.id);
      if (!session) return reply.code(404).send({ error: { type: 'invalid_request_error', code: 'resource_missing' } });
      const isExpanded = query['expand[0]'] === 'payment_intent.latest_charge';
      return isExpanded ? session : { ...session, payment_intent: session.payment_intent?.id ?? null };
    });

    this.server.get<Route>('/v1/checkout/sessions', ({ query }) => ({
      object: 'list',
      data: this.sessions.filter((session) => session.payment_intent?.id === query.payment_intent),
    }));

    this.server.get<Route>('/v1/disputes', ({ query }) => ({
      object: 'list',
      data: this.disputes.filter(({ charge }) => charge === query.charge),
    }));
  }
}
