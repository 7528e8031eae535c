import { type SQL, sql } from 'drizzle-orm';

import type { DatabaseSession } from '../services/database';

/** In descending order of certainty. */
export const DUPLICATE_REASONS = ['registrationNo', 'name', 'prefixedName'] as const;
export type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

/** A value that more animals share is a placeholder, such as "Kit 1" or "pending", and identifies none of them. */
const MAX_GROUP_SIZE = 12;

function removePunctuation(column: string): SQL {
  return [' ', '.', '-', '/', "'"].reduce(
    (text, character) => sql`replace(${text}, ${character}, '')`,
    sql.raw(`lower(${column})`),
  );
}

function pairByEqualValue(treeId: string, column: string): SQL {
  return sql`
    SELECT earlier.value AS first_rowid, later.value AS second_rowid
    FROM (
      SELECT json_group_array(rowid) AS rowids FROM animals
      WHERE tree_id = ${treeId} AND ${sql.raw(column)} IS NOT NULL
      GROUP BY ${removePunctuation(column)} HAVING count(*) BETWEEN 2 AND ${MAX_GROUP_SIZE}
    ), json_each(rowids) AS earlier, json_each(rowids) AS later
    WHERE earlier.value < later.value`;
}

/** Pairs a name with the same name after one more word, which is usually a title or a kennel prefix. */
function pairByPrefixedName(treeId: string): SQL {
  return sql`
    SELECT prefixed.rowid AS first_rowid, plain.rowid AS second_rowid
    FROM animals AS prefixed INDEXED BY animals_by_name CROSS JOIN animals AS plain INDEXED BY animals_by_name
    WHERE prefixed.tree_id = ${treeId} AND instr(prefixed.sort_key, ' ') > 0
      AND plain.tree_id = ${treeId} AND plain.sort_key = substr(prefixed.sort_key, instr(prefixed.sort_key, ' ') + 1)`;
}

/** Compares names rather than ids, because a duplicate's parents are often duplicates too. */
function hasSimilarParent(column: string): SQL {
  return sql.raw(`(
    SELECT instr(a.sort_key, b.sort_key) OR instr(b.sort_key, a.sort_key)
    FROM animals AS a, animals AS b WHERE a.id = first.${column} AND b.id = second.${column}
  )`);
}

/** Each test is null if a value is unknown, and `IS NOT 0` lets that pass. */
const hasNoContradiction = sql`
  (first.birth_date GLOB second.birth_date || '*' OR second.birth_date GLOB first.birth_date || '*') IS NOT 0
  AND (${removePunctuation('first.registration_no')} = ${removePunctuation('second.registration_no')}) IS NOT 0
  AND ${hasSimilarParent('sire_id')} IS NOT 0
  AND ${hasSimilarParent('dam_id')} IS NOT 0`;

/** Returns the ids of up to `limit` pairs of animals in `treeId` that may be one animal because of `reason`. */
export function selectDuplicateIds(
  session: DatabaseSession,
  treeId: string,
  reason: DuplicateReason,
  limit: number,
): Promise<[string, string][]> {
  const pairsByReason = {
    registrationNo: pairByEqualValue(treeId, 'registration_no'),
    name: pairByEqualValue(treeId, 'sort_key'),
    prefixedName: pairByPrefixedName(treeId),
  };
  return session.values<[string, string]>(sql`
    WITH pairs AS MATERIALIZED (${pairsByReason[reason]})
    SELECT first.id, second.id
    FROM pairs CROSS JOIN animals AS first ON first.rowid = first_rowid CROSS JOIN animals AS second ON second.rowid = second_rowid
    WHERE first.species_id = second.species_id
      AND (first.sex = second.sex OR 'unknown' IN (first.sex, second.sex))
      AND (first.id IN (second.sire_id, second.dam_id) OR second.id IN (first.sire_id, first.dam_id)) IS NOT 1
      AND ${reason === 'registrationNo' ? sql`1` : hasNoContradiction}
    LIMIT ${limit}`);
}
