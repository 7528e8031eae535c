import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Animal } from '../domain/animals/animal';
import { toSearchKey, toSortKey } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { selectRows } from './bulk-queries';
import { animals } from './schema';
import { toIdSubquery } from './sql-fragments';

const { searchKey: _searchKey, sortKey: _sortKey, ...animalColumns } = getTableColumns(animals);

/** Adds the computed search and sort keys. Every write of a searchable column goes through this function. */
export function toAnimalRow(animal: Animal): typeof animals.$inferSelect {
  const searchableText = [animal.name, animal.registrationNo, animal.breed, animal.color].join(' ');
  return { ...animal, searchKey: toSearchKey(searchableText), sortKey: toSortKey(animal.name) };
}

export async function selectAnimal(session: DatabaseSession, animalId: string): Promise<Animal | undefined> {
  const [animal] = await selectRows(session, animals, animalColumns, eq(animals.id, animalId));
  return animal;
}

/** Null entries of `animalIds` are ignored, and looking one up in the result gives undefined. */
export async function selectAnimalsById(
  session: DatabaseSession,
  animalIds: readonly (string | null)[],
): Promise<ReadonlyMap<string | null, Animal>> {
  const knownIds = animalIds.filter((id) => id !== null);
  const rows = await selectRows(session, animals, animalColumns, inArray(animals.id, toIdSubquery(knownIds)));
  return new Map(rows.map((animal) => [animal.id, animal]));
}

export async function insertAnimal(transaction: DatabaseSession, animal: Animal): Promise<void> {
  await transaction.insert(animals).values(toAnimalRow(animal));
}

export async function updateAnimal(transaction: DatabaseSession, animal: Animal): Promise<void> {
  const { id, ...columns } = toAnimalRow(animal);
  await transaction.update(animals).set(columns).where(eq(animals.id, id));
}

/** Foreign keys delete the animal's photo rows, sale, tags and values, and clear every reference to it. */
export async function deleteAnimalRow(transaction: DatabaseSession, animalId: string): Promise<void> {
  await transaction.delete(animals).where(eq(animals.id, animalId));
}
