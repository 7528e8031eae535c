import { createHash } from 'node:crypto';

import type { CheckoutResponse, EntitlementResponse, PurchaseCredentials } from '../../src/purchases/purchase-api';
import type { Database } from './database/database';
import {
  insertPurchase,
  insertPurchaseKey,
  lockPurchaseByCheckout,
  lockPurchaseByCode,
  lockPurchaseByKey,
  saveCheckout,
} from './database/purchase-queries';
import type { Purchase } from './database/schema';
import { describeEntitlement, isReconciliationDue, NOT_FOUND } from './entitlement';
import type { PaymentProvider } from './payments/payment-provider';

export interface ServerServices {
  readonly database: Database;
  readonly paymentProvider: PaymentProvider;
}

/** Keys and codes have at least 80 random bits, so they need neither a salt nor a slow hash. */
function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Stores the provider's current state. `transaction` holds the row's lock, so no older state can overwrite it. */
async function reconcilePurchase(
  transaction: Database,
  paymentProvider: PaymentProvider,
  purchase: Purchase,
): Promise<Purchase & { checkoutUrl: string | null }> {
  if (purchase.checkoutId === null) return { ...purchase, checkoutUrl: null };
  const checkout = await paymentProvider.fetchCheckout(purchase.checkoutId);
  return { ...(await saveCheckout(transaction, purchase, checkout)), checkoutUrl: checkout.url };
}

/** A purchase has at most one checkout that accepts a payment, so concurrent calls cannot lead to two charges. */
export function startCheckout(
  { database, paymentProvider }: ServerServices,
  { purchaseKey, recoveryCode }: PurchaseCredentials,
  returnUrl: string,
): Promise<CheckoutResponse> {
  const keyHash = hashSecret(purchaseKey);
  const codeHash = hashSecret(recoveryCode);
  return database.transaction(async (transaction) => {
    await insertPurchase(transaction, codeHash);
    // The lock precedes the key's insertion, whose foreign key check would otherwise deadlock two new keys.
    const storedPurchase = await lockPurchaseByCode(transaction, codeHash);
    if (!storedPurchase) throw new Error('The purchase does not exist after its insertion.');
    await insertPurchaseKey(transaction, keyHash, codeHash);

    const purchase = await reconcilePurchase(transaction, paymentProvider, storedPurchase);
    if (purchase.status === 'paid' || purchase.status === 'processing') return describeEntitlement(purchase);
    if (purchase.checkoutUrl) return { status: 'checkoutOpen', checkoutUrl: purchase.checkoutUrl };

    const checkout = await paymentProvider.createCheckout(returnUrl);
    if (!checkout.url) throw new Error('The new checkout has no URL.');
    await saveCheckout(transaction, purchase, checkout);
    return { status: 'checkoutOpen', checkoutUrl: checkout.url };
  });
}

export function getEntitlement(
  { database, paymentProvider }: ServerServices,
  purchaseKey: string,
): Promise<EntitlementResponse> {
  return database.transaction(async (transaction) => {
    const purchase = await lockPurchaseByKey(transaction, hashSecret(purchaseKey));
    if (!purchase) return NOT_FOUND;
    if (!isReconciliationDue(purchase)) return describeEntitlement(purchase);
    return describeEntitlement(await reconcilePurchase(transaction, paymentProvider, purchase));
  });
}

/** Adds `purchaseKey` to the purchase that has `recoveryCode`, if that purchase is paid. */
export function restorePurchase(
  { database, paymentProvider }: ServerServices,
  { purchaseKey, recoveryCode }: PurchaseCredentials,
): Promise<EntitlementResponse> {
  return database.transaction(async (transaction) => {
    const storedPurchase = await lockPurchaseByCode(transaction, hashSecret(recoveryCode));
    if (!storedPurchase) return NOT_FOUND;
    const purchase = await reconcilePurchase(transaction, paymentProvider, storedPurchase);
    if (purchase.status === 'paid') await insertPurchaseKey(transaction, hashSecret(purchaseKey), purchase.codeHash);
    return describeEntitlement(purchase);
  });
}

/** Handles a webhook. It reads the state from the provider, so the order and the number of deliveries do not matter. */
export function refreshCheckout({ database, paymentProvider }: ServerServices, checkoutId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const purchase = await lockPurchaseByCheckout(transaction, checkoutId);
    if (purchase) await reconcilePurchase(transaction, paymentProvider, purchase);
  });
}
