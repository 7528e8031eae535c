import { selectNamesakes } from '../../database/animal-name-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import type { Services } from '../../services/services';

const MAX_NAMESAKE_COUNT = 20;

export function listNamesakes(services: Services, filter: AnimalFilter, name: string): Promise<AnimalSummary[]> {
  return services.database.runQuery((session) => selectNamesakes(session, filter, name, MAX_NAMESAKE_COUNT));
}
