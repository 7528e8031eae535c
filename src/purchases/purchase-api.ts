// The request and response bodies that the app and server/ exchange.
import { type } from 'arktype';

import { RECOVERY_CODE_PATTERN } from '../domain/purchases/recovery-code';

/** `purchaseKey` identifies one phone. `recoveryCode` identifies the purchase, which several phones can share. */
export const credentialsSchema = type({ purchaseKey: 'string.uuid.v4', recoveryCode: RECOVERY_CODE_PATTERN });
export type PurchaseCredentials = typeof credentialsSchema.infer;

export const entitlementRequestSchema = credentialsSchema.pick('purchaseKey');

export const entitlementResponseSchema = type({
  status: "'purchased'",
  transaction: { productId: "'premium'", transactionId: 'string', purchaseDate: 'string' },
}).or({
  status: "'pending' | 'cancelled' | 'refused' | 'refunded' | 'notFound'",
  /** Stays true while a checkout that followed a refund is unpaid, so that the refund still reaches other phones. */
  wasRefunded: 'boolean',
});
export type EntitlementResponse = typeof entitlementResponseSchema.infer;

/** A purchase that is already paid or pending gets no checkout. */
export const checkoutResponseSchema = entitlementResponseSchema.or({ status: "'checkoutOpen'", checkoutUrl: 'string' });
export type CheckoutResponse = typeof checkoutResponseSchema.infer;
