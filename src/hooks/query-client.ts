import { QueryClient } from '@tanstack/react-query';

/** Data changes only through the app's own writes, so a query stays fresh until `refreshQueries` is called. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reloads the mounted queries and drops the others, so that a form never starts from outdated values. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}
