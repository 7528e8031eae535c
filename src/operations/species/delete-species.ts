import { deleteSpeciesRow, selectSpeciesUsage } from '../../database/species-queries';
import { FailureError, requireRecord } from '../../domain/failures/failure';
import { isSpeciesInUse } from '../../domain/species/species';
import type { Services } from '../../services/services';

export function deleteSpecies(services: Services, speciesId: string): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const usage = requireRecord((await selectSpeciesUsage(transaction)).find(({ id }) => id === speciesId));
    if (isSpeciesInUse(usage)) throw new FailureError({ code: 'speciesInUse' });
    await deleteSpeciesRow(transaction, speciesId);
  });
}
