export interface PurchaseFailure {
  readonly code:
    'recoveryCodeInvalid' | 'recoveryCodeUnknown' | 'purchaseRefunded' | 'purchasePending' | 'storeUnreachable';
}
