import { selectPedigreeAnimals } from '../../database/ancestor-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import { requireRecord } from '../../domain/failures/failure';
import type { CompletePairing } from '../../domain/genetics/pairing';
import { assignPositions } from '../../domain/pedigree/pedigree-positions';
import { createPlannedLitter } from '../../domain/pedigree/planned-litter';
import type { Services } from '../../services/services';
import type { AnimalPedigree } from './get-pedigree';

/** `animal` represents the unborn litter and has no record. */
export interface TrialPedigree extends AnimalPedigree {
  readonly sire: AnimalSummary;
  readonly dam: AnimalSummary;
}

/** Returns the pedigree that a litter of `sireId` and `damId` would have. */
export async function getTrialPedigree(
  services: Services,
  { sireId, damId }: CompletePairing,
  generationCount: number,
): Promise<TrialPedigree> {
  const ancestors = await services.database.runQuery(async (session) => [
    ...(await selectPedigreeAnimals(session, sireId, generationCount - 1)),
    ...(await selectPedigreeAnimals(session, damId, generationCount - 1)),
  ]);
  const sire = requireRecord(ancestors.find(({ id }) => id === sireId));
  const dam = requireRecord(ancestors.find(({ id }) => id === damId));
  const animal = createPlannedLitter(sire, dam);
  const animalsByPosition = assignPositions(animal.id, [animal, ...ancestors], generationCount);
  return { animal, sire, dam, generationCount, animalsByPosition };
}
