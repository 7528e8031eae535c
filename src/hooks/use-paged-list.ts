import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { FIRST_PAGE, type PageRange } from '../domain/page-range';
import type { Services } from '../services/services';
import { useServices } from './use-services';

export interface PagedList<Item> {
  readonly query: UseInfiniteQueryResult<Item[]>;
  readonly loadNextPage: () => void;
}

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/** Loads a list one page at a time. `queryKey` must hold every value that `loadPage` uses. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  loadPage: (services: Services, range: PageRange) => Promise<Item[]>,
): PagedList<Item> {
  const services = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(services, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page, _pages, { offset, limit }) =>
      page.length === limit ? { offset: offset + limit, limit } : null,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
