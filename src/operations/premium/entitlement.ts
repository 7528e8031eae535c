import { type } from 'arktype';

import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = type('string.json.parse').to({ premium: 'boolean', verifiedAt: 'string' });

/** Reads the cached entitlement. It makes no network request. */
export async function hasPremium(services: Services): Promise<boolean> {
  const storedEntitlement = await services.deviceStateStore.getItem(ENTITLEMENT_KEY);
  return storedEntitlement !== null && entitlementSchema.assert(storedEntitlement).premium;
}

export function saveEntitlement(services: Services, premium: boolean): Promise<void> {
  return services.deviceStateStore.setItem(
    ENTITLEMENT_KEY,
    JSON.stringify({ premium, verifiedAt: getTimestamp(services) }),
  );
}
