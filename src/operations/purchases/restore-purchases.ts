import type { PurchaseResult } from '../../services/purchase-service';
import type { Services } from '../../services/services';
import { applyPurchaseResult } from './apply-purchase-result';

export async function restorePurchases(services: Services): Promise<PurchaseResult> {
  const result = await services.purchaseService.restore();
  await applyPurchaseResult(services, result);
  return result;
}
