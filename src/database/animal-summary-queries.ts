import { asc, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { DatabaseSession } from '../services/database';
import { animals, photos, sales, species } from './schema';
import { NO_LIMIT, toIdSubquery } from './sql-fragments';

const summaryColumns = {
  id: animals.id,
  treeId: animals.treeId,
  speciesId: animals.speciesId,
  name: animals.name,
  sex: animals.sex,
  breed: animals.breed,
  color: animals.color,
  birthDate: animals.birthDate,
  deathDate: animals.deathDate,
  isDeceased: animals.isDeceased,
  isExternal: animals.isExternal,
  registrationNo: animals.registrationNo,
  sireId: animals.sireId,
  damId: animals.damId,
  speciesKey: species.builtInKey,
  photoFileName: photos.fileName,
  saleStatus: sales.status,
};

interface SummaryQuery {
  readonly condition: SQL | undefined;
  readonly order?: readonly SQL[];
  readonly limit?: number;
  readonly offset?: number;
}

export function selectAnimalSummaries(
  session: DatabaseSession,
  { condition, order = [], limit = NO_LIMIT, offset = 0 }: SummaryQuery,
): Promise<AnimalSummary[]> {
  return session
    .select(summaryColumns)
    .from(animals)
    .leftJoin(species, eq(species.id, animals.speciesId))
    .leftJoin(photos, eq(photos.id, animals.primaryPhotoId))
    .leftJoin(sales, eq(sales.animalId, animals.id))
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset)
    .all();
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
