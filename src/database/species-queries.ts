import { eq } from 'drizzle-orm';

import type { Species } from '../domain/species/species';
import type { DatabaseSession } from '../services/database';
import { species } from './schema';

export function selectAllSpecies(session: DatabaseSession): Promise<Species[]> {
  return session.select().from(species).all();
}

export function selectSpecies(session: DatabaseSession, speciesId: string): Promise<Species | undefined> {
  return session.select().from(species).where(eq(species.id, speciesId)).get();
}

export async function insertSpecies(transaction: DatabaseSession, newSpecies: Species[]): Promise<void> {
  await transaction.insert(species).values(newSpecies);
}
