import { selectAnimal } from '../../database/animal-queries';
import { selectAnimalSummariesById } from '../../database/animal-summary-queries';
import { selectCustomValues } from '../../database/custom-field-queries';
import { selectSpecies } from '../../database/species-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import type { Animal, AnimalSummary, TaggedAnimalSummary } from '../../domain/animals/animal';
import type { CustomValues } from '../../domain/custom-fields/custom-field';
import { requireRecord } from '../../domain/failures/failure';
import type { Species } from '../../domain/species/species';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

export interface AnimalDetail extends Animal, TaggedAnimalSummary {
  readonly species: Species;
  readonly customValues: CustomValues;
  readonly sire: AnimalSummary | null;
  readonly dam: AnimalSummary | null;
}

export async function readAnimalDetail(session: DatabaseSession, animalId: string): Promise<AnimalDetail> {
  const animal = requireRecord(await selectAnimal(session, animalId));
  const summariesById = await selectAnimalSummariesById(session, [animalId, animal.sireId, animal.damId]);
  return {
    ...animal,
    ...requireRecord(summariesById.get(animalId)),
    tags: (await selectTagsByAnimalId(session, [animalId])).get(animalId) ?? [],
    species: requireRecord(await selectSpecies(session, animal.speciesId)),
    customValues: await selectCustomValues(session, animalId),
    sire: summariesById.get(animal.sireId) ?? null,
    dam: summariesById.get(animal.damId) ?? null,
  };
}

export function getAnimalDetail(services: Services, animalId: string): Promise<AnimalDetail> {
  return services.database.runQuery((session) => readAnimalDetail(session, animalId));
}
