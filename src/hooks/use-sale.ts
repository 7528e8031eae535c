import type { UseQueryResult } from '@tanstack/react-query';

import type { Sale } from '../domain/sales/sale';
import { getSale } from '../operations/sales/get-sale';
import { useOperationQuery } from './use-operation-query';

export function useSale(animalId: string): UseQueryResult<Sale> {
  return useOperationQuery(['sale', animalId], (services) => getSale(services, animalId));
}
