import { upsertSaleStatuses } from '../../database/sale-queries';
import { getDefaultCurrency } from '../../domain/sales/price';
import type { SaleStatus } from '../../domain/sales/sale';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';

/** Keeps each animal's price, buyer note and sale date. Ids of deleted animals are ignored. */
export function setSaleStatus(services: Services, animalIds: readonly string[], status: SaleStatus): Promise<void> {
  const currency = getDefaultCurrency(services.appEnvironment.getDeviceLocale());
  return services.database.runTransaction((transaction) =>
    upsertSaleStatuses(transaction, animalIds, { status, currency, statusChangedAt: getTimestamp(services) }),
  );
}
