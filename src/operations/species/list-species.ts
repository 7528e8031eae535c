import { selectAllSpecies, selectSpeciesUsage } from '../../database/species-queries';
import type { Species, SpeciesUsage } from '../../domain/species/species';
import type { Services } from '../../services/services';

export function listSpecies(services: Services): Promise<Species[]> {
  return services.database.runQuery(selectAllSpecies);
}

export function listSpeciesUsage(services: Services): Promise<SpeciesUsage[]> {
  return services.database.runQuery(selectSpeciesUsage);
}
