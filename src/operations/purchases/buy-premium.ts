import type { PurchaseResult } from '../../services/purchase-service';
import type { Services } from '../../services/services';
import { applyPurchaseResult } from './apply-purchase-result';

export async function buyPremium(services: Services): Promise<PurchaseResult> {
  const result = await services.purchaseService.buy();
  await applyPurchaseResult(services, result);
  return result;
}
