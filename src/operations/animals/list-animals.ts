import { countMatchingAnimals, selectAnimalPage, selectUnorderedIds } from '../../database/animal-list-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import type { TaggedAnimalSummary } from '../../domain/animals/animal';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import type { Services } from '../../services/services';

const PAGE_SIZE = 40;

export interface AnimalPage {
  readonly animals: readonly TaggedAnimalSummary[];
  /** The `offset` of the following page, or null if this is the last. */
  readonly nextOffset: number | null;
}

export function listAnimals(services: Services, filter: AnimalFilter, offset = 0): Promise<AnimalPage> {
  return services.database.runQuery(async (session) => {
    const summaries = await selectAnimalPage(session, filter, { offset, limit: PAGE_SIZE });
    const tagsByAnimalId = await selectTagsByAnimalId(
      session,
      summaries.map(({ id }) => id),
    );
    return {
      animals: summaries.map((summary) => ({ ...summary, tags: tagsByAnimalId.get(summary.id) ?? [] })),
      nextOffset: summaries.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  });
}

export function countFilteredAnimals(services: Services, filter: AnimalFilter): Promise<number> {
  return services.database.runQuery((session) => countMatchingAnimals(session, filter));
}

/** The ids are in no particular order. */
export function listAnimalIds(services: Services, filter: AnimalFilter): Promise<string[]> {
  return services.database.runQuery((session) => selectUnorderedIds(session, filter));
}
