import { asc, desc, inArray, type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { DatabaseSession } from '../services/database';
import { animals } from './schema';
import { NO_LIMIT, toIdSubquery } from './sql-fragments';

/**
 * Selects each `AnimalSummary` as JSON. Nearly every operation runs this query, and without a JIT the query builder
 * takes longer to compose it and to map its rows than SQLite takes to run it.
 */
const summarySelection = sql`
  SELECT json_object(
    'id', animals.id,
    'treeId', animals.tree_id,
    'speciesId', animals.species_id,
    'name', animals.name,
    'sex', animals.sex,
    'breed', animals.breed,
    'color', animals.color,
    'birthDate', animals.birth_date,
    'deathDate', animals.death_date,
    'isDeceased', json(iif(animals.is_deceased, 'true', 'false')),
    'isExternal', json(iif(animals.is_external, 'true', 'false')),
    'registrationNo', animals.registration_no,
    'sireId', animals.sire_id,
    'damId', animals.dam_id,
    'speciesKey', species.built_in_key,
    'photoFileName', photos.file_name,
    'saleStatus', sales.status
  )
  FROM animals
  LEFT JOIN species ON species.id = animals.species_id
  LEFT JOIN photos ON photos.id = animals.primary_photo_id
  LEFT JOIN sales ON sales.animal_id = animals.id`;

interface SummaryQuery {
  readonly condition: SQL | undefined;
  readonly order?: readonly SQL[];
  readonly limit?: number;
  readonly offset?: number;
}

export async function selectAnimalSummaries(
  session: DatabaseSession,
  { condition, order = [], limit = NO_LIMIT, offset = 0 }: SummaryQuery,
): Promise<AnimalSummary[]> {
  const orderClause = sql`ORDER BY ${sql.join([...order], sql`, `)}`.if(order.length > 0);
  const rows = await session.values<[string]>(
    sql`${summarySelection} WHERE ${condition ?? sql`TRUE`} ${orderClause} LIMIT ${limit} OFFSET ${offset}`,
  );
  return rows.map(([json]) => JSON.parse(json) as AnimalSummary);
}

/** Null entries of `animalIds` are ignored, and looking one up in the result gives undefined. */
export async function selectAnimalSummariesById(
  session: DatabaseSession,
  animalIds: readonly (string | null)[],
): Promise<ReadonlyMap<string | null, AnimalSummary>> {
  const knownIds = animalIds.filter((id) => id !== null);
  if (knownIds.length === 0) return new Map();
  const summaries = await selectAnimalSummaries(session, { condition: inArray(animals.id, toIdSubquery(knownIds)) });
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

function isOffspringOf(parentId: string): SQL {
  return sql`(${animals.sireId} = ${parentId} OR ${animals.damId} = ${parentId})`;
}

/** Returns the offspring of `parentId`, youngest first. */
export function selectOffspring(session: DatabaseSession, parentId: string, limit?: number): Promise<AnimalSummary[]> {
  return selectAnimalSummaries(session, {
    condition: isOffspringOf(parentId),
    order: [desc(animals.birthDate), asc(animals.sortKey)],
    limit,
  });
}

export async function countOffspring(session: DatabaseSession, parentId: string): Promise<number> {
  return session.$count(animals, isOffspringOf(parentId));
}
