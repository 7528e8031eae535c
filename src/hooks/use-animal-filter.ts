import type { UseQueryResult } from '@tanstack/react-query';

import type { AnimalFilter } from '../domain/animals/animal-filter';
import type { FilterOptions } from '../i18n/filter-text';
import { getFilterOptions } from '../operations/animals/get-filter-options';
import { countFilteredAnimals } from '../operations/animals/list-animals';
import { useOperationQuery } from './use-operation-query';

export function useFilterOptions(treeId: string): UseQueryResult<FilterOptions> {
  return useOperationQuery(['filterOptions', treeId], (services) => getFilterOptions(services, treeId));
}

/** Returns the number of animals that match `filter`, or undefined until the first count has loaded. */
export function useMatchCount(filter: AnimalFilter): number | undefined {
  return useOperationQuery(['matchCount', filter], (services) => countFilteredAnimals(services, filter), {
    keepsPreviousData: true,
  }).data;
}
