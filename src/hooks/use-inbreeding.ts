import type { UseQueryResult } from '@tanstack/react-query';

import type { Pairing } from '../domain/genetics/pairing';
import { getInbreeding, type Inbreeding } from '../operations/genetics/get-inbreeding';
import { useOperationQuery } from './use-operation-query';

export function useInbreeding({ sireId, damId }: Pairing): UseQueryResult<Inbreeding> {
  return useOperationQuery(['inbreeding', sireId, damId], (services) => getInbreeding(services, { sireId, damId }));
}
