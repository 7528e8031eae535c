import type { TaggedAnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter } from '../domain/animals/animal-filter';
import { listAnimals } from '../operations/animals/list-animals';
import { type PagedList, usePagedList } from './use-paged-list';

export function useAnimalList(filter: AnimalFilter): PagedList<TaggedAnimalSummary> {
  return usePagedList(['animalList', filter], (services, range) => listAnimals(services, filter, range));
}
