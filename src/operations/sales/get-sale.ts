import { selectAnimal } from '../../database/animal-queries';
import { selectSale } from '../../database/sale-queries';
import { requireRecord } from '../../domain/failures/failure';
import { getDefaultCurrency } from '../../domain/sales/price';
import type { Sale } from '../../domain/sales/sale';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

/** An animal without a sale record has been `not_for_sale` since its creation, in the device's currency. */
export async function readSale(services: Services, session: DatabaseSession, animalId: string): Promise<Sale> {
  const storedSale = await selectSale(session, animalId);
  if (storedSale) return storedSale;
  return {
    animalId,
    status: 'not_for_sale',
    statusChangedAt: requireRecord(await selectAnimal(session, animalId)).createdAt,
    priceMinor: null,
    currency: getDefaultCurrency(services.appEnvironment.getDeviceLocale()),
    buyerNote: null,
    saleDate: null,
  };
}

export function getSale(services: Services, animalId: string): Promise<Sale> {
  return services.database.runQuery((session) => readSale(services, session, animalId));
}
