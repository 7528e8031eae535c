/**
 * Queries over whole lineages. They identify animals by rowid and return one JSON value, because without a JIT,
 * transferring rows and hashing UUIDs costs more than the genetics. A rowid is valid only in the session that read it.
 */
import { type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter } from '../domain/animals/animal-filter';
import type { PedigreeRow } from '../domain/genetics/pedigree-graph';
import type { DatabaseSession } from '../services/database';
import { toAncestryTable, toRowidQuery } from './ancestor-queries';
import { toFilterCondition } from './animal-list-queries';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals } from './schema';

export type Rowid = number;

const animalRowid = sql<Rowid>`${animals}.rowid`;

function toRowidListQuery(rowids: readonly (Rowid | null)[]): SQL {
  return sql`SELECT value FROM json_each(${JSON.stringify(rowids)})`;
}

async function selectJson<Value>(session: DatabaseSession, query: SQL): Promise<Value> {
  const [json] = await session.get<[string]>(query);
  return JSON.parse(json) as Value;
}

/** Returns null if `animalId` is null or names no animal. */
export async function selectRowid(session: DatabaseSession, animalId: string | null): Promise<Rowid | null> {
  const [row] = await session.values<[Rowid]>(toRowidQuery(animalId));
  return row?.[0] ?? null;
}

/** Returns the parent links of `rowids` and of all their ancestors, in no guaranteed order. */
export async function selectAncestry(
  session: DatabaseSession,
  rowids: readonly (Rowid | null)[],
): Promise<PedigreeRow<Rowid>[]> {
  const [ids, sireIds, damIds] = await selectJson<[Rowid[], (Rowid | null)[], (Rowid | null)[]]>(
    session,
    sql`
      ${toAncestryTable(toRowidListQuery(rowids))}
      SELECT json_array(json_group_array(animal_rowid), json_group_array(sire.rowid), json_group_array(dam.rowid))
      FROM ancestry
      CROSS JOIN animals AS child ON child.rowid = animal_rowid
      LEFT JOIN animals AS sire ON sire.id = child.sire_id
      LEFT JOIN animals AS dam ON dam.id = child.dam_id
    `,
  );
  // Reversed, most parents precede their offspring, which is the quickest order for `buildPedigreeGraph`.
  return ids.map((id, index) => ({ id, sireId: sireIds[index] ?? null, damId: damIds[index] ?? null })).reverse();
}

/** Returns the offspring of `parentRowids`. An animal whose parents are both among them appears twice. */
export function selectOffspringRowids(session: DatabaseSession, parentRowids: readonly Rowid[]): Promise<Rowid[]> {
  return selectJson(
    session,
    sql`
      WITH parents AS MATERIALIZED (SELECT id FROM animals WHERE rowid IN (${toRowidListQuery(parentRowids)}))
      SELECT json_group_array(animal_rowid) FROM (
        SELECT animals.rowid AS animal_rowid FROM parents CROSS JOIN animals ON sire_id = parents.id
        UNION ALL
        SELECT animals.rowid FROM parents CROSS JOIN animals ON dam_id = parents.id
      )
    `,
  );
}

/** Returns the animals that match `filter`, by name. */
export function selectCandidates(
  session: DatabaseSession,
  filter: AnimalFilter,
): Promise<{ rowid: Rowid; isKeptByOthers: 0 | 1 }[]> {
  return selectJson(
    session,
    sql`
      SELECT json_group_array(json_object(
        'rowid', rowid,
        'isKeptByOthers', is_external OR id IN (SELECT animal_id FROM sales WHERE status = 'sold')
      ) ORDER BY sort_key, rowid)
      FROM animals WHERE ${toFilterCondition(filter)}
    `,
  );
}

/** Returns the `limit` youngest of `rowids`, youngest first. */
export async function selectYoungestRowids(
  session: DatabaseSession,
  rowids: readonly Rowid[],
  limit: number,
): Promise<Rowid[]> {
  const rows = await session.values<[Rowid]>(sql`
    SELECT rowid FROM animals WHERE rowid IN (${toRowidListQuery(rowids)})
    ORDER BY birth_date DESC, sort_key, rowid LIMIT ${limit}
  `);
  return rows.flat();
}

/** Null entries of `rowids` are ignored, and looking one up in the result gives undefined. */
export async function selectSummariesByRowid(
  session: DatabaseSession,
  rowids: readonly (Rowid | null)[],
): Promise<ReadonlyMap<Rowid | null | undefined, AnimalSummary>> {
  const sortedRowids = [...new Set(rowids)].filter((rowid) => rowid !== null).sort((first, second) => first - second);
  if (sortedRowids.length === 0) return new Map();
  const summaries = await selectAnimalSummaries(session, {
    condition: sql`${animalRowid} IN (${toRowidListQuery(sortedRowids)})`,
    order: [animalRowid],
  });
  return new Map(summaries.map((summary, position) => [sortedRowids[position], summary]));
}
