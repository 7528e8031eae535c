import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import Stripe from 'stripe';

import { ClientError } from '../client-error';
import type { Settings } from '../settings';
import type { Checkout, CheckoutStatus, PaymentProvider } from './payment-provider';

/** The SDK's default timeout of 80 s would outlast the app's 30 s. */
const REQUEST_OPTIONS = { timeout: 10_000, maxNetworkRetries: 1, telemetry: false };

function getUnpaidStatus(session: Stripe.Checkout.Session, intent: Stripe.PaymentIntent | null): CheckoutStatus {
  if (session.status === 'expired') return 'expired';
  if (session.status === 'open') return intent?.last_payment_error ? 'declined' : 'open';
  return intent?.status === 'requires_payment_method' || intent?.status === 'canceled' ? 'failed' : 'processing';
}

export function createStripeProvider(
  settings: Settings,
  apiAddress: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'> = {},
): PaymentProvider {
  const stripe = new Stripe(settings.STRIPE_SECRET_KEY, { ...REQUEST_OPTIONS, ...apiAddress });

  async function createCheckout(returnUrl: string): Promise<Checkout> {
    const { id, url } = await stripe.checkout.sessions.create(
      {
        mode: 'payment',
        line_items: [{ price: settings.STRIPE_PRICE_ID, quantity: 1 }],
        success_url: returnUrl,
        cancel_url: returnUrl,
      },
      { idempotencyKey: randomUUID() },
    );
    return { id, url, status: 'open', payment: null };
  }

  async function isChargeReversed(charge: Stripe.Charge): Promise<boolean> {
    // `refunded` is false after a partial refund.
    if (charge.refunded) return true;
    if (!charge.disputed) return false;
    const disputes = await stripe.disputes.list({ charge: charge.id });
    return disputes.data.some(({ status }) => status === 'lost');
  }

  async function fetchCheckout(id: string): Promise<Checkout> {
    const session = await stripe.checkout.sessions.retrieve(id, { expand: ['payment_intent.latest_charge'] });
    // The SDK's types do not reflect `expand`.
    const intent = session.payment_intent as Stripe.PaymentIntent | null;
    if (session.payment_status !== 'paid' || !intent) {
      const url = session.status === 'open' ? session.url : null;
      return { id, url, status: getUnpaidStatus(session, intent), payment: null };
    }
    const charge = intent.latest_charge as Stripe.Charge;
    const payment = { id: intent.id, createdAt: new Date(charge.created * 1000) };
    return { id, url: null, status: (await isChargeReversed(charge)) ? 'refunded' : 'paid', payment };
  }

  function parseEvent(rawBody: Buffer, headers: IncomingHttpHeaders): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(rawBody, headers['stripe-signature'] ?? '', settings.STRIPE_WEBHOOK_SECRET);
    } catch (error) {
      throw new ClientError(400, 'The Stripe-Signature header is not valid for the body.', { cause: error });
    }
  }

  async function findSessionId(paymentIntentId: string | null): Promise<string | null> {
    if (paymentIntentId === null) return null;
    const sessions = await stripe.checkout.sessions.list({ payment_intent: paymentIntentId });
    return sessions.data[0]?.id ?? null;
  }

  async function verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): Promise<string | null> {
    const event = parseEvent(rawBody, headers);
    switch (event.type) {
      case 'checkout.session.completed':
      case 'checkout.session.async_payment_succeeded':
      case 'checkout.session.async_payment_failed':
      case 'checkout.session.expired':
        return event.data.object.id;
      case 'charge.refunded':
      case 'refund.failed':
      case 'charge.dispute.closed':
        // The objects in an event are never expanded.
        return findSessionId(event.data.object.payment_intent as string | null);
      default:
        return null;
    }
  }

  return { createCheckout, fetchCheckout, verifyWebhook };
}
