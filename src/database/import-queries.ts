import { eq } from 'drizzle-orm';

import type { Animal } from '../domain/animals/animal';
import type { DatedPairing } from '../domain/animals/parentage';
import type { CustomFieldValue } from '../domain/custom-fields/custom-field';
import { requireRecord } from '../domain/failures/failure';
import type { StoredAnimal } from '../domain/import/draft-animal';
import type { Sale } from '../domain/sales/sale';
import type { DatabaseSession } from '../services/database';
import { selectAnimalsById, toAnimalRow } from './animal-queries';
import { insertRows } from './bulk-queries';
import { selectCustomValuesByAnimalId, toCustomValueRow } from './custom-field-queries';
import { selectSalesByAnimalId } from './sale-queries';
import { animals, animalTags, breedingPlans, customFieldValues, litters, sales } from './schema';

export interface ImportRecords {
  /** The parents of each are in the database or in this array. */
  readonly animals: Animal[];
  readonly customValues: CustomFieldValue[];
  readonly animalTags: { readonly animalId: string; readonly tagId: string }[];
  readonly sales: Sale[];
}

export async function selectTreeAnimalIds(session: DatabaseSession, treeId: string): Promise<string[]> {
  const rows = await session.select({ id: animals.id }).from(animals).where(eq(animals.treeId, treeId));
  return rows.map(({ id }) => id);
}

/** Returns the animals in the order of `animalIds`, with their sales and custom values. */
export async function selectStoredAnimals(
  session: DatabaseSession,
  animalIds: readonly string[],
): Promise<StoredAnimal[]> {
  const animalsById = await selectAnimalsById(session, animalIds);
  const salesByAnimalId = await selectSalesByAnimalId(session, animalIds);
  const valuesByAnimalId = await selectCustomValuesByAnimalId(session, animalIds);
  return animalIds.map((animalId) => ({
    ...requireRecord(animalsById.get(animalId)),
    sale: salesByAnimalId.get(animalId) ?? null,
    customValues: valuesByAnimalId.get(animalId) ?? {},
  }));
}

/** Returns the plans and litters of a tree. */
export function selectTreePairings(session: DatabaseSession, treeId: string): Promise<DatedPairing[]> {
  const litterPairings = session
    .select({ sireId: litters.sireId, damId: litters.damId, date: litters.birthDate })
    .from(litters)
    .where(eq(litters.treeId, treeId));
  return session
    .select({ sireId: breedingPlans.sireId, damId: breedingPlans.damId, date: breedingPlans.matingDate })
    .from(breedingPlans)
    .where(eq(breedingPlans.treeId, treeId))
    .unionAll(litterPairings)
    .all();
}

export async function upsertImportRecords(transaction: DatabaseSession, records: ImportRecords): Promise<void> {
  await insertRows(transaction, animals, records.animals.map(toAnimalRow), 'update');
  await insertRows(transaction, customFieldValues, records.customValues.map(toCustomValueRow));
  await insertRows(transaction, animalTags, records.animalTags, 'ignore');
  await insertRows(transaction, sales, records.sales, 'update');
}
