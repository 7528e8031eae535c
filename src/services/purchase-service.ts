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
  /** Looks up the purchase of this phone or, given a normalized `recoveryCode`, adopts the purchase that has it. */
  readonly restore: (recoveryCode?: string) => Promise<PurchaseResult>;
  /** Makes no network request unless `buy` or `restore` has been called on this phone. */
  readonly currentEntitlement: () => Promise<PurchaseResult>;
  /** Returns the stored code that restores this phone's purchase on another phone. It makes no network request. */
  readonly getRecoveryCode: () => Promise<string | null>;
}
