import { selectAnimalsByName } from '../../database/animal-name-queries';
import type { AnimalSummary, ParentRole } from '../../domain/animals/animal';
import { getParentFilter } from '../../domain/animals/animal-filter';
import { MAX_ANIMAL_TEXT_LENGTHS } from '../../domain/animals/animal-input';
import type { Services } from '../../services/services';

const MAX_SUGGESTION_COUNT = 4;

export type ChildReference = Parameters<typeof getParentFilter>[0];

/** Returns existing animals that match the typed `name` and whose tree, species and sex fit the `role` of `child`. */
export async function suggestParents(
  services: Services,
  child: ChildReference,
  role: ParentRole,
  name: string,
): Promise<AnimalSummary[]> {
  const nameLength = name.trim().length;
  if (nameLength === 0 || nameLength > MAX_ANIMAL_TEXT_LENGTHS.name) return [];
  return services.database.runQuery((session) =>
    selectAnimalsByName(session, getParentFilter(child, role), name, MAX_SUGGESTION_COUNT),
  );
}
