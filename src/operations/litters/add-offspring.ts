import { updateLitterLinks } from '../../database/litter-queries';
import { createBlankAnimalFields } from '../../domain/animals/animal-input';
import type { Litter } from '../../domain/breeding/litter';
import { assertLitterCapacity } from '../../domain/breeding/litter-input';
import { getOffspringBreed, type OffspringFields, parseOffspring } from '../../domain/breeding/offspring';
import type { Pair } from '../../domain/breeding/pair';
import { FailureError } from '../../domain/failures/failure';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { writeNewAnimal } from '../animals/write-animal';
import { readLitterWithPair } from '../breeding/read-pairs';
import { assertAllowance } from '../premium/allowance';
import { readOffspringSuggestion } from './suggest-offspring';

/** Creates as many of `offspring` as the animal limit allows, as animals of the stored `litter`. */
export async function writeOffspring(
  services: Services,
  transaction: DatabaseSession,
  litter: Litter & Pair,
  offspring: readonly OffspringFields[],
): Promise<void> {
  if (offspring.length === 0) return;
  const { treeId, dam, sire, damId, sireId, birthDate } = litter;
  if (!dam) throw new FailureError({ code: 'damRequired' });

  const { names, existingCount, allowance } = await readOffspringSuggestion(services, transaction, litter);
  assertLitterCapacity(litter, existingCount + offspring.length);

  const breed = getOffspringBreed(dam.breed, sire?.breed ?? null);
  const sharedFields = { ...createBlankAnimalFields(treeId, dam.speciesId), damId, sireId, birthDate, breed };
  const allowedAnimals = parseOffspring(offspring)
    .slice(0, allowance)
    .map(({ name, sex }, index) => ({ ...sharedFields, name: name ?? names[index] ?? '', sex }));

  const animalIds: string[] = [];
  for (const fields of allowedAnimals) animalIds.push((await writeNewAnimal(services, transaction, fields)).id);
  await updateLitterLinks(transaction, animalIds, litter.id);
}

/** Adds animals to a litter that was recorded earlier. It needs room for at least one under the animal limit. */
export function addOffspring(
  services: Services,
  litterId: string,
  offspring: readonly OffspringFields[],
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    await assertAllowance(services, transaction, 'animals');
    await writeOffspring(services, transaction, await readLitterWithPair(transaction, litterId), offspring);
  });
}
