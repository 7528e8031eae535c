import { toAnimalRow } from '../../src/database/animal-queries';
import { animals, customFields, customFieldValues, sales } from '../../src/database/schema';
import type { Animal } from '../../src/domain/animals/animal';
import { toSearchKey } from '../../src/domain/text/search-key';
import { shiftDate, shiftToTimestamp } from './sample-dates';
import { type SampleAnimal, toSampleId, type TreeInsertion } from './sample-tree';

const CURRENCY = 'GBP';

function toAnimal({ tree, speciesId, today }: TreeInsertion, sampleAnimal: SampleAnimal): Animal {
  const [key, name, sex, birthDate, variety, registrationNo, sireKey, damKey] = sampleAnimal;
  const deathDate = tree.deathDates[key];
  const createdAt = shiftToTimestamp(tree.createdDate, today);
  return {
    id: toSampleId(key),
    treeId: toSampleId(tree.key),
    speciesId,
    name,
    sex,
    breed: tree.breed ?? variety,
    color: tree.breed ? variety : null,
    birthDate: birthDate ? shiftDate(birthDate, today) : null,
    deathDate: deathDate ? shiftDate(deathDate, today) : null,
    isDeceased: deathDate !== undefined,
    isExternal: tree.externalAnimals.includes(sampleAnimal),
    registrationNo,
    sireId: sireKey ? toSampleId(sireKey) : null,
    damId: damKey ? toSampleId(damKey) : null,
    notes: tree.notes[key] ?? null,
    litterId: null,
    primaryPhotoId: null,
    importKey: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Uses one statement: SQLite checks foreign keys at its end, so an animal can precede its parents. */
export async function insertSampleAnimals(insertion: TreeInsertion): Promise<void> {
  const { transaction, tree } = insertion;
  const sampleAnimals = [...tree.ownedAnimals, ...tree.externalAnimals];
  await transaction.insert(animals).values(sampleAnimals.map((animal) => toAnimalRow(toAnimal(insertion, animal))));
}

export async function insertSampleCustomFields({ transaction, tree, speciesId, today }: TreeInsertion): Promise<void> {
  for (const [sortOrder, { key, ...field }] of tree.customFields.entries()) {
    const fieldId = toSampleId(key);
    const valueRows = Object.entries(tree.customFieldValues).flatMap(([animalKey, values]) => {
      const sampleValue = values[sortOrder];
      if (sampleValue === undefined) return [];
      const value = field.type === 'date' ? shiftDate(sampleValue, today) : sampleValue;
      return [{ animalId: toSampleId(animalKey), fieldId, value, searchKey: toSearchKey(value) }];
    });
    // A field belongs to its species, so it still exists after the sample trees are deleted.
    await transaction
      .insert(customFields)
      .values({ ...field, id: fieldId, speciesId, sortOrder })
      .onConflictDoNothing();
    await transaction.insert(customFieldValues).values(valueRows);
  }
}

export async function insertSampleSales({ transaction, tree, today }: TreeInsertion): Promise<void> {
  await transaction.insert(sales).values(
    tree.sales.map(([animalKey, status, statusDate, priceMinor, buyerNote]) => ({
      animalId: toSampleId(animalKey),
      status,
      priceMinor,
      currency: CURRENCY,
      buyerNote,
      saleDate: status === 'sold' ? shiftDate(statusDate, today) : null,
      statusChangedAt: shiftToTimestamp(statusDate, today),
    })),
  );
}
