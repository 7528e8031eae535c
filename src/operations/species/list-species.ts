import { selectAllSpecies } from '../../database/species-queries';
import type { Species } from '../../domain/species/species';
import type { Services } from '../../services/services';

export function listSpecies(services: Services): Promise<Species[]> {
  return services.database.runQuery(selectAllSpecies);
}
