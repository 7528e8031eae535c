import type { Animal, AnimalFields } from '../../domain/animals/animal';
import type { Services } from '../../services/services';
import { writeAnimalChanges, writeNewAnimal } from './write-animal';

/** Creates an animal if `animalId` is null, and updates that animal otherwise. */
export function saveAnimal(services: Services, animalId: string | null, input: AnimalFields): Promise<Animal> {
  return services.database.runTransaction((transaction) =>
    animalId === null
      ? writeNewAnimal(services, transaction, input)
      : writeAnimalChanges(services, transaction, animalId, input),
  );
}
