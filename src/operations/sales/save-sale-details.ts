import { upsertSale } from '../../database/sale-queries';
import { parseSaleDetails, type SaleDetailsInput } from '../../domain/sales/sale-input';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';
import { readSale } from './get-sale';

/** Leaves the status and its timestamp as they are. */
export async function saveSaleDetails(services: Services, animalId: string, input: SaleDetailsInput): Promise<void> {
  const { decimalSeparator } = services.appEnvironment.getDeviceLocale();
  const details = parseSaleDetails(input, decimalSeparator, getToday(services));
  await services.database.runTransaction(async (transaction) => {
    await upsertSale(transaction, { ...(await readSale(services, transaction, animalId)), ...details });
  });
}
