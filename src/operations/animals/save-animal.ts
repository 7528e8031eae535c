import { replaceAnimalTags } from '../../database/tag-queries';
import type { Animal, AnimalFields } from '../../domain/animals/animal';
import type { CustomTexts } from '../../domain/custom-fields/custom-texts';
import type { StagedPhoto } from '../../domain/photos/photo';
import type { Services } from '../../services/services';
import { writeCustomValues } from '../custom-fields/write-custom-values';
import { runTransactionWithPhotos, writeFormPhotos } from '../photos/write-photos';
import { writeAnimalChanges, writeNewAnimal } from './write-animal';

/** The values of the animal form. */
export interface AnimalInput extends AnimalFields {
  readonly stagedPhotos?: readonly StagedPhoto[];
  /** If absent, the stored tags stay. */
  readonly tagIds?: readonly string[];
  /** A field without an entry keeps its stored value. */
  readonly customTexts?: CustomTexts;
}

/** Creates an animal if `animalId` is null, and updates that animal otherwise. */
export function saveAnimal(services: Services, animalId: string | null, input: AnimalInput): Promise<Animal> {
  const { stagedPhotos = [] } = input;
  return runTransactionWithPhotos(services, stagedPhotos, async (transaction) => {
    const animal = await (animalId === null
      ? writeNewAnimal(services, transaction, input)
      : writeAnimalChanges(services, transaction, animalId, input));
    await writeCustomValues(services, transaction, animal, input.customTexts);
    if (input.tagIds) await replaceAnimalTags(transaction, animal.id, input.tagIds);
    await writeFormPhotos(services, transaction, animal.id, stagedPhotos);
    return animal;
  });
}
