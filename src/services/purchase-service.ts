export interface PurchaseTransaction {
  readonly productId: string;
  readonly transactionId: string;
  readonly purchaseDate: string;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly transaction: PurchaseTransaction }
  | { readonly status: 'pending' | 'cancelled' | 'refused' | 'refunded' | 'notFound' | 'unreachable' };

/** Every expected outcome, including a timeout, is a `PurchaseResult`. */
export interface PurchaseService {
  readonly buy: () => Promise<PurchaseResult>;
  readonly restore: () => Promise<PurchaseResult>;
  /** Makes no network request unless `buy` or `restore` has been called on this phone. */
  readonly currentEntitlement: () => Promise<PurchaseResult>;
}
