import type { Animal, AnimalFields } from '../../domain/animals/animal';
import type { StagedPhoto } from '../../domain/photos/photo';
import type { Services } from '../../services/services';
import { runTransactionWithPhotos, writeFormPhotos } from '../photos/write-photos';
import { writeAnimalChanges, writeNewAnimal } from './write-animal';

/** The values of the animal form. */
export interface AnimalInput extends AnimalFields {
  readonly stagedPhotos?: readonly StagedPhoto[];
}

/** Creates an animal if `animalId` is null, and updates that animal otherwise. */
export function saveAnimal(services: Services, animalId: string | null, input: AnimalInput): Promise<Animal> {
  const { stagedPhotos = [] } = input;
  return runTransactionWithPhotos(services, stagedPhotos, async (transaction) => {
    const animal = await (animalId === null
      ? writeNewAnimal(services, transaction, input)
      : writeAnimalChanges(services, transaction, animalId, input));
    await writeFormPhotos(services, transaction, animal.id, stagedPhotos);
    return animal;
  });
}
