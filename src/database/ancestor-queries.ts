import { inArray, sql, type SQL } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { DatabaseSession } from '../services/database';
import { countOffspring, selectAnimalSummaries } from './animal-summary-queries';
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

/**
 * Defines the table `ancestry`: the rowids that `rowidQuery` selects, and the rowid of each of their ancestors.
 * The `rowid` order is the faster one, because it reads neighbouring pages in succession.
 */
export function toAncestryTable(rowidQuery: SQL, order: 'rowid' | 'generation' = 'rowid'): SQL {
  return sql`
    WITH RECURSIVE ancestry(animal_rowid) AS (
      ${rowidQuery}
      UNION
      SELECT sire.rowid FROM ancestry
      CROSS JOIN animals AS child ON child.rowid = animal_rowid
      CROSS JOIN animals AS sire ON sire.id = child.sire_id
      UNION
      SELECT dam.rowid FROM ancestry
      CROSS JOIN animals AS child ON child.rowid = animal_rowid
      CROSS JOIN animals AS dam ON dam.id = child.dam_id
      ${sql`ORDER BY 1 DESC`.if(order === 'rowid')}
    )`;
}

export function toRowidQuery(animalId: string | null): SQL {
  return sql`SELECT rowid FROM animals WHERE id = ${animalId}`;
}

/** Returns `animalId`, then the id of each of its ancestors once, nearest generation first. */
export async function selectPedigreeIds(session: DatabaseSession, animalId: string): Promise<string[]> {
  const rows = await session.values<[string]>(sql`
    ${toAncestryTable(toRowidQuery(animalId), 'generation')}
    SELECT id FROM ancestry CROSS JOIN animals ON animals.rowid = animal_rowid`);
  return rows.flat();
}

/** Returns whether `candidateId` is `animalId` or one of its ancestors, at any depth. */
export async function isInPedigree(session: DatabaseSession, candidateId: string, animalId: string): Promise<boolean> {
  // Most animals have no offspring, and for them the pedigree need not be searched.
  if ((await countOffspring(session, candidateId)) === 0) return candidateId === animalId;
  const rows = await session.values(sql`
    ${toAncestryTable(toRowidQuery(animalId))}
    SELECT 1 FROM ancestry WHERE animal_rowid = (${toRowidQuery(candidateId)}) LIMIT 1`);
  return rows.length > 0;
}
