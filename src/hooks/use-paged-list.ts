import { type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { PageRange } from '../domain/page-range';
import type { Services } from '../services/services';
import { useServices } from './use-services';

const PAGE_SIZE = 20;

interface PagedList<Item> {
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
    queryFn: ({ pageParam }) => loadPage(services, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: flattenPages<Item>,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
