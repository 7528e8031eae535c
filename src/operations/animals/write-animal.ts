import { insertAnimal, selectAnimal, updateAnimal } from '../../database/animal-queries';
import type { Animal, AnimalFields } from '../../domain/animals/animal';
import { parseAnimalFields } from '../../domain/animals/animal-input';
import { requireRecord } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getTimestamp, getToday } from '../current-time';
import { resolveLitterId } from '../litters/resolve-litter-id';
import { assertAllowance } from '../premium/allowance';
import { checkChangedParentage, checkNewParentage } from './check-parentage';

/** Inserts an animal after checking the limit, its fields and its parentage. */
export async function writeNewAnimal(
  services: Services,
  transaction: DatabaseSession,
  input: AnimalFields,
): Promise<Animal> {
  await assertAllowance(services, transaction, 'animals');
  const timestamp = getTimestamp(services);
  const animal: Animal = {
    ...parseAnimalFields(input, getToday(services)),
    id: services.cryptography.generateUuid(),
    litterId: null,
    primaryPhotoId: null,
    importKey: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await checkNewParentage(transaction, animal);
  await insertAnimal(transaction, animal);
  return animal;
}

/** Applies `changes` to a stored animal after checking its fields and its parentage. */
export async function writeAnimalChanges(
  services: Services,
  transaction: DatabaseSession,
  animalId: string,
  changes: Partial<AnimalFields>,
): Promise<Animal> {
  const storedAnimal = requireRecord(await selectAnimal(transaction, animalId));
  const fields = parseAnimalFields({ ...storedAnimal, ...changes }, getToday(services));
  const animal: Animal = {
    ...storedAnimal,
    ...fields,
    litterId: await resolveLitterId(transaction, storedAnimal, fields.damId),
    updatedAt: getTimestamp(services),
  };
  await checkChangedParentage(transaction, storedAnimal, animal);
  await updateAnimal(transaction, animal);
  return animal;
}
