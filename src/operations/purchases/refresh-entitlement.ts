import type { Services } from '../../services/services';
import { hasPremium } from '../premium/entitlement';
import { applyPurchaseResult } from './apply-purchase-result';

/** Applies a payment or a refund that happened while the app was not in use. */
export async function refreshEntitlement(services: Services): Promise<{ hasChanged: boolean }> {
  const result = await services.purchaseService.currentEntitlement();
  const hadPremium = await hasPremium(services);
  await applyPurchaseResult(services, result);
  return { hasChanged: (await hasPremium(services)) !== hadPremium };
}
