import { eq, getTableColumns } from 'drizzle-orm';

import type { Species, SpeciesUsage } from '../domain/species/species';
import type { DatabaseSession } from '../services/database';
import { animals, species, trees } from './schema';

export function selectAllSpecies(session: DatabaseSession): Promise<Species[]> {
  return session.select().from(species).all();
}

export function selectSpecies(session: DatabaseSession, speciesId: string): Promise<Species | undefined> {
  return session.select().from(species).where(eq(species.id, speciesId)).get();
}

export async function insertSpecies(transaction: DatabaseSession, newSpecies: Species[]): Promise<void> {
  await transaction.insert(species).values(newSpecies);
}

export async function updateSpecies(transaction: DatabaseSession, { id, name, gestationDays }: Species): Promise<void> {
  await transaction.update(species).set({ name, gestationDays }).where(eq(species.id, id));
}

/** Foreign keys delete the custom fields and milestones of the species. */
export async function deleteSpeciesRow(transaction: DatabaseSession, speciesId: string): Promise<void> {
  await transaction.delete(species).where(eq(species.id, speciesId));
}

export function selectSpeciesUsage(session: DatabaseSession): Promise<SpeciesUsage[]> {
  return session
    .select({
      ...getTableColumns(species),
      animalCount: session.$count(animals, eq(animals.speciesId, species.id)),
      treeCount: session.$count(trees, eq(trees.defaultSpeciesId, species.id)),
    })
    .from(species)
    .all();
}
