import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { TaggedAnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter } from '../domain/animals/animal-filter';
import { type AnimalPage,listAnimals } from '../operations/animals/list-animals';
import { useServices } from './use-services';

interface AnimalList {
  readonly query: UseInfiniteQueryResult<TaggedAnimalSummary[]>;
  readonly loadNextPage: () => void;
}

function flattenPages({ pages }: InfiniteData<AnimalPage>): TaggedAnimalSummary[] {
  return pages.flatMap((page) => page.animals);
}

export function useAnimalList(filter: AnimalFilter): AnimalList {
  const services = useServices();
  const query = useInfiniteQuery({
    queryKey: ['animalList', filter],
    queryFn: ({ pageParam }) => listAnimals(services, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
