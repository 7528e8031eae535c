import type { IncomingHttpHeaders } from 'node:http';

/**
 * `open` and `declined` checkouts still accept a payment. `processing` is a delayed payment, which becomes `paid` or
 * `failed`. `refunded` is a full refund or a lost dispute.
 */
export type CheckoutStatus = 'open' | 'declined' | 'expired' | 'processing' | 'failed' | 'paid' | 'refunded';

export interface Checkout {
  readonly id: string;
  readonly status: CheckoutStatus;
  /** The payment page, or null if the checkout no longer accepts a payment. */
  readonly url: string | null;
  /** The successful payment of a `paid` or `refunded` checkout. */
  readonly payment: { readonly id: string; readonly createdAt: Date } | null;
}

export interface PaymentProvider {
  readonly createCheckout: (returnUrl: string) => Promise<Checkout>;
  readonly fetchCheckout: (checkoutId: string) => Promise<Checkout>;
  /** Returns the id of the checkout that a webhook concerns, if any. Throws a `ClientError` unless it is signed. */
  readonly verifyWebhook: (rawBody: Buffer, headers: IncomingHttpHeaders) => Promise<string | null>;
}
