import type { Services } from '../../services/services';
import { hasPremium } from '../premium/entitlement';
import { applyPurchaseResult } from './apply-purchase-result';

/** Applies a payment or a refund that happened while the app was not in use. */
export async function refreshEntitlement(services: Services): Promise<{ hasChanged: boolean }> {
  const hadPremium = await hasPremium(services);
  const result = await services.purchaseService.currentEntitlement();
  // A purchase or a restore that finished during the request is newer than `result`.
  const isResultStale = (await hasPremium(services)) !== hadPremium;
  if (!isResultStale) await applyPurchaseResult(services, result);
  return { hasChanged: (await hasPremium(services)) !== hadPremium };
}
