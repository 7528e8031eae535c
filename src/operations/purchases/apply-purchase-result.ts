import type { PurchaseResult } from '../../services/purchase-service';
import type { Services } from '../../services/services';
import { saveEntitlement } from '../premium/entitlement';

/** A purchase grants premium and a refund revokes it. Every other status keeps the cached entitlement. */
export async function applyPurchaseResult(services: Services, { status }: PurchaseResult): Promise<void> {
  if (status === 'purchased') await saveEntitlement(services, true);
  if (status === 'refunded') await saveEntitlement(services, false);
}
