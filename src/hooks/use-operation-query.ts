import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Services } from '../services/services';
import { useServices } from './use-services';

interface QueryOptions {
  /** Keeps the previous key's data on screen while a new key loads. */
  readonly keepsPreviousData?: boolean;
  readonly isEnabled?: boolean;
}

/** Runs a read operation, and runs it again after every write. `queryKey` must hold every value that `load` uses. */
export function useOperationQuery<Data>(
  queryKey: QueryKey,
  load: (services: Services) => Promise<Data>,
  { keepsPreviousData = false, isEnabled = true }: QueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => load(services),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
