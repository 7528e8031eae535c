import { selectPedigreeAnimals } from '../../database/ancestor-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import { requireRecord } from '../../domain/failures/failure';
import type { Pedigree } from '../../domain/pedigree/pedigree';
import { assignPositions, ROOT_POSITION } from '../../domain/pedigree/pedigree-positions';
import type { Services } from '../../services/services';

export interface AnimalPedigree extends Pedigree {
  readonly animal: AnimalSummary;
}

export async function getPedigree(
  services: Services,
  animalId: string,
  generationCount: number,
): Promise<AnimalPedigree> {
  const animals = await services.database.runQuery((session) =>
    selectPedigreeAnimals(session, animalId, generationCount),
  );
  const animalsByPosition = assignPositions(animalId, animals, generationCount);
  return { animal: requireRecord(animalsByPosition.get(ROOT_POSITION)), generationCount, animalsByPosition };
}
