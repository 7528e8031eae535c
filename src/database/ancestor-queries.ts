import { inArray, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { DatabaseSession } from '../services/database';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals } from './schema';

// The recursive queries use UNION: with UNION ALL, the row count is exponential on line-bred pedigrees.

/** Returns `animalId` and each of its ancestors within `generationCount` generations, once each, in no order. */
export function selectPedigreeAnimals(
  session: DatabaseSession,
  animalId: string,
  generationCount: number,
): Promise<AnimalSummary[]> {
  const pedigreeIds = sql`(
    WITH RECURSIVE pedigree(id, generation) AS (
      VALUES (${animalId}, 0)
      UNION
      SELECT sire_id, generation + 1 FROM pedigree JOIN animals USING (id) WHERE generation < ${generationCount}
      UNION
      SELECT dam_id, generation + 1 FROM pedigree JOIN animals USING (id) WHERE generation < ${generationCount}
    )
    SELECT id FROM pedigree
  )`;
  return selectAnimalSummaries(session, { condition: inArray(animals.id, pedigreeIds) });
}

/** Returns whether `candidateId` is `animalId` or one of its ancestors, at any depth. */
export async function isInPedigree(session: DatabaseSession, candidateId: string, animalId: string): Promise<boolean> {
  const rows = await session.values(sql`
    WITH RECURSIVE pedigree(id) AS (
      VALUES (${animalId})
      UNION
      SELECT sire_id FROM pedigree JOIN animals USING (id)
      UNION
      SELECT dam_id FROM pedigree JOIN animals USING (id)
    )
    SELECT 1 FROM pedigree WHERE id = ${candidateId} LIMIT 1
  `);
  return rows.length > 0;
}
