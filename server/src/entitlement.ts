import type { EntitlementResponse } from '../../src/purchases/purchase-api';
import type { Purchase } from './database/schema';
import type { CheckoutStatus } from './payments/payment-provider';

export const NOT_FOUND: EntitlementResponse = { status: 'notFound', wasRefunded: false };

const UNSETTLED_STATUSES: readonly CheckoutStatus[] = ['open', 'declined', 'processing'];
const SETTLED_MAX_AGE_MS = 24 * 60 * 60 * 1000;

const RESPONSE_STATUS_BY_CHECKOUT_STATUS = {
  open: 'cancelled',
  expired: 'cancelled',
  declined: 'refused',
  failed: 'refused',
  processing: 'pending',
  refunded: 'refunded',
} as const;

/**
 * Phones ask on every return to the foreground, and Stripe limits reads per sale. Webhooks update a settled purchase,
 * so it is read again only once a day, which repairs a missed webhook.
 */
export function isReconciliationDue({ status, reconciledAt }: Purchase): boolean {
  return UNSETTLED_STATUSES.includes(status) || Date.now() - reconciledAt.getTime() > SETTLED_MAX_AGE_MS;
}

export function describeEntitlement({ status, paymentId, paidAt, wasRefunded }: Purchase): EntitlementResponse {
  if (status !== 'paid') return { status: RESPONSE_STATUS_BY_CHECKOUT_STATUS[status], wasRefunded };
  if (paymentId === null || paidAt === null) throw new Error('A paid purchase must have paymentId and paidAt.');
  return {
    status: 'purchased',
    transaction: { productId: 'premium', transactionId: paymentId, purchaseDate: paidAt.toISOString() },
  };
}
