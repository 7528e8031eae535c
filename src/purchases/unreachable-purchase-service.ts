import type { PurchaseResult, PurchaseService } from '../services/purchase-service';

function reportUnreachable(): Promise<PurchaseResult> {
  return Promise.resolve({ status: 'unreachable' });
}

/** Returns the `PurchaseService` of a build that has no purchase server. It never grants premium. */
export function createUnreachablePurchaseService(): PurchaseService {
  return {
    buy: reportUnreachable,
    restore: reportUnreachable,
    currentEntitlement: reportUnreachable,
    getRecoveryCode: async () => null,
  };
}
