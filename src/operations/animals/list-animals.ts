import { countMatchingAnimals, selectAnimalPage, selectUnorderedIds } from '../../database/animal-list-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import type { TaggedAnimalSummary } from '../../domain/animals/animal';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { FIRST_PAGE } from '../../domain/page-range';
import type { Services } from '../../services/services';

export function listAnimals(
  services: Services,
  filter: AnimalFilter,
  range = FIRST_PAGE,
): Promise<TaggedAnimalSummary[]> {
  return services.database.runQuery(async (session) => {
    const summaries = await selectAnimalPage(session, filter, range);
    const tagsByAnimalId = await selectTagsByAnimalId(
      session,
      summaries.map(({ id }) => id),
    );
    return summaries.map((summary) => ({ ...summary, tags: tagsByAnimalId.get(summary.id) ?? [] }));
  });
}

export function countFilteredAnimals(services: Services, filter: AnimalFilter): Promise<number> {
  return services.database.runQuery((session) => countMatchingAnimals(session, filter));
}

/** The ids are in no particular order. */
export function listAnimalIds(services: Services, filter: AnimalFilter): Promise<string[]> {
  return services.database.runQuery((session) => selectUnorderedIds(session, filter));
}
