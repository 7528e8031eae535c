import { eq } from 'drizzle-orm';

import type { Checkout } from '../payments/payment-provider';
import { type Database, requireRow } from './database';
import { type Purchase, purchaseKeys, purchases } from './schema';

export async function insertPurchase(database: Database, codeHash: string): Promise<void> {
  await database.insert(purchases).values({ codeHash }).onConflictDoNothing();
}

export async function insertPurchaseKey(database: Database, keyHash: string, codeHash: string): Promise<void> {
  await database.insert(purchaseKeys).values({ keyHash, codeHash }).onConflictDoNothing();
}

// Each lock function holds the purchase's row until `transaction` ends, across all server instances.

export async function lockPurchaseByCode(transaction: Database, codeHash: string): Promise<Purchase | undefined> {
  const [purchase] = await transaction.select().from(purchases).where(eq(purchases.codeHash, codeHash)).for('update');
  return purchase;
}

export async function lockPurchaseByKey(transaction: Database, keyHash: string): Promise<Purchase | undefined> {
  const [key] = await transaction.select().from(purchaseKeys).where(eq(purchaseKeys.keyHash, keyHash));
  return key && lockPurchaseByCode(transaction, key.codeHash);
}

export async function lockPurchaseByCheckout(transaction: Database, checkoutId: string): Promise<Purchase | undefined> {
  const [purchase] = await transaction
    .select()
    .from(purchases)
    .where(eq(purchases.checkoutId, checkoutId))
    .for('update');
  return purchase;
}

export async function saveCheckout(transaction: Database, purchase: Purchase, checkout: Checkout): Promise<Purchase> {
  const rows = await transaction
    .update(purchases)
    .set({
      checkoutId: checkout.id,
      status: checkout.status,
      paymentId: checkout.payment?.id ?? null,
      paidAt: checkout.payment?.createdAt ?? null,
      wasRefunded: purchase.wasRefunded || checkout.status === 'refunded',
      reconciledAt: new Date(),
    })
    .where(eq(purchases.codeHash, purchase.codeHash))
    .returning();
  return requireRow(rows);
}
