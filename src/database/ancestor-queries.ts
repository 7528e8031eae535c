import { inArray, sql, type SQL } from 'drizzle-orm';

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

/** Defines the table `pedigree`: `animalId`, the id of each of its ancestors, and null if a parent is unknown. */
function toPedigreeTable(animalId: string): SQL {
  return sql`
    WITH RECURSIVE pedigree(id) AS (
      VALUES (${animalId})
      UNION
      SELECT sire_id FROM pedigree JOIN animals USING (id)
      UNION
      SELECT dam_id FROM pedigree JOIN animals USING (id)
    )`;
}

/** Returns `animalId`, then the id of each of its ancestors once. */
export async function selectPedigreeIds(session: DatabaseSession, animalId: string): Promise<string[]> {
  const rows = await session.values<[string]>(
    sql`${toPedigreeTable(animalId)} SELECT id FROM pedigree WHERE id IS NOT NULL`,
  );
  return rows.flat();
}

/** Returns whether `candidateId` is `animalId` or one of its ancestors, at any depth. */
export async function isInPedigree(session: DatabaseSession, candidateId: string, animalId: string): Promise<boolean> {
  const rows = await session.values(
    sql`${toPedigreeTable(animalId)} SELECT 1 FROM pedigree WHERE id = ${candidateId} LIMIT 1`,
  );
  return rows.length > 0;
}
