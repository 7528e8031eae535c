import { and, asc, desc, eq, exists, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter, AnimalSortOrder } from '../domain/animals/animal-filter';
import { SALE_STATUSES, type SaleStatus } from '../domain/sales/sale';
import type { Species } from '../domain/species/species';
import { toSearchTerms } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals, animalTags, customFields, customFieldValues, sales, species } from './schema';

const rowId = sql`${animals}.rowid`;

const ORDER_TERMS: Record<AnimalSortOrder, SQL[]> = {
  name: [asc(animals.sortKey), asc(rowId)],
  age: [desc(animals.birthDate), asc(animals.sortKey), asc(rowId)],
  newest: [desc(animals.createdAt), desc(rowId)],
};

function matchesSearchTerm(term: string): SQL {
  return sql`(instr(${animals.searchKey}, ${term}) > 0 OR ${animals.id} IN (
    SELECT animal_id FROM ${customFieldValues}
    WHERE field_id IN (SELECT id FROM ${customFields} WHERE type IN ('text', 'choice')) AND instr(search_key, ${term}) > 0
  ))`;
}

function hasAnyTag(tagIds: readonly string[]): SQL {
  return sql`${animals.id} IN (SELECT animal_id FROM ${animalTags} WHERE tag_id IN ${tagIds})`;
}

/** An animal without a sale record is `not_for_sale`, so that status is found by excluding the others. */
function hasAnySaleStatus(statuses: readonly SaleStatus[]): SQL {
  if (!statuses.includes('not_for_sale')) {
    return sql`${animals.id} IN (SELECT animal_id FROM ${sales} WHERE status IN ${statuses})`;
  }
  const otherStatuses = SALE_STATUSES.filter((status) => !statuses.includes(status));
  return sql`${animals.id} NOT IN (SELECT animal_id FROM ${sales} WHERE status IN ${otherStatuses})`;
}

/** Returns a condition on the `animals` table. It needs no join. */
export function toFilterCondition(filter: AnimalFilter): SQL | undefined {
  const {
    treeId,
    searchText = '',
    speciesId,
    sexes,
    tagIds,
    saleStatuses,
    isDeceased,
    isExternal,
    excludedId,
  } = filter;
  return and(
    eq(animals.treeId, treeId),
    speciesId ? eq(animals.speciesId, speciesId) : undefined,
    sexes?.length ? inArray(animals.sex, sexes) : undefined,
    isDeceased === undefined ? undefined : eq(animals.isDeceased, isDeceased),
    isExternal === undefined ? undefined : eq(animals.isExternal, isExternal),
    excludedId ? ne(animals.id, excludedId) : undefined,
    tagIds?.length ? hasAnyTag(tagIds) : undefined,
    saleStatuses?.length ? hasAnySaleStatus(saleStatuses) : undefined,
    ...toSearchTerms(searchText).map(matchesSearchTerm),
  );
}

/** Returns the ORDER BY terms of `filter`. */
export function toFilterOrder({ sortOrder = 'name' }: AnimalFilter): SQL[] {
  return ORDER_TERMS[sortOrder];
}

export function selectAnimalPage(
  session: DatabaseSession,
  filter: AnimalFilter,
  range: { readonly offset: number; readonly limit: number },
): Promise<AnimalSummary[]> {
  return selectAnimalSummaries(session, {
    condition: toFilterCondition(filter),
    order: toFilterOrder(filter),
    ...range,
  });
}

/** Returns the ids of all animals that match `filter`, in its order. */
export async function selectMatchingIds(session: DatabaseSession, filter: AnimalFilter): Promise<string[]> {
  const rows = await session
    .select({ id: animals.id })
    .from(animals)
    .where(toFilterCondition(filter))
    .orderBy(...toFilterOrder(filter));
  return rows.map(({ id }) => id);
}

export async function countMatchingAnimals(session: DatabaseSession, filter: AnimalFilter): Promise<number> {
  return session.$count(animals, toFilterCondition(filter));
}

/** Returns the species of which `treeId` has an animal. */
export function selectTreeSpecies(session: DatabaseSession, treeId: string): Promise<Species[]> {
  const treeAnimals = session
    .select({ speciesId: animals.speciesId })
    .from(animals)
    .where(and(eq(animals.speciesId, species.id), eq(animals.treeId, treeId)));
  return session.select().from(species).where(exists(treeAnimals)).all();
}
