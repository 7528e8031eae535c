import { boolean, index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import type { CheckoutStatus } from '../payments/payment-provider';

/** One row per recovery code, with the last known state of its latest checkout. */
export const purchases = pgTable('purchases', {
  codeHash: text('code_hash').primaryKey(),
  checkoutId: text('checkout_id').unique(),
  status: text('status').$type<CheckoutStatus>().notNull().default('open'),
  paymentId: text('payment_id'),
  paidAt: timestamp('paid_at', { withTimezone: true }),
  wasRefunded: boolean('was_refunded').notNull().default(false),
  reconciledAt: timestamp('reconciled_at', { withTimezone: true }).notNull().defaultNow(),
});

export type Purchase = typeof purchases.$inferSelect;

/** One row per phone that has started or restored a purchase. */
export const purchaseKeys = pgTable('purchase_keys', {
  keyHash: text('key_hash').primaryKey(),
  codeHash: text('code_hash')
    .notNull()
    .references(() => purchases.codeHash),
});

/** One row per route and client for the current rate limit window. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    clientHash: text('client_hash').primaryKey(),
    requestCount: integer('request_count').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('rate_limits_expires_at').on(table.expiresAt)],
);
