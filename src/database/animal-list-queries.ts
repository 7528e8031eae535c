import { and, asc, desc, eq, exists, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter, AnimalSortOrder } from '../domain/animals/animal-filter';
import { SALE_STATUSES, type SaleStatus } from '../domain/sales/sale';
import type { Species } from '../domain/species/species';
import { toSearchTerms } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals, animalTags, customFields, customFieldValues, sales, species } from './schema';

/** Up to this many matches are sorted directly. With more, scanning the sort order's index fills a page sooner. */
const MAX_SORTED_MATCH_COUNT = 1000;

const rowId = sql`${animals}.rowid`;

/** The `terms` of each order are the columns of its index, so a scan of the index needs no sorting. */
const ORDERINGS: Record<AnimalSortOrder, { indexName: string; terms: SQL[] }> = {
  name: { indexName: 'animals_by_name', terms: [asc(animals.sortKey), asc(rowId)] },
  age: {
    indexName: 'animals_by_age',
    terms: [
      desc(animals.birthDate),
      asc(animals.isDeceased),
      asc(animals.isExternal),
      asc(animals.sortKey),
      asc(rowId),
    ],
  },
  newest: {
    indexName: 'animals_by_creation',
    terms: [desc(animals.createdAt), desc(animals.isDeceased), desc(animals.isExternal), desc(rowId)],
  },
};

function matchesSearchTerm(term: string): SQL {
  // GLOB scans faster than `instr`. Brackets make its wildcards literal.
  const pattern = `*${term.replace(/[*?[]/g, '[$&]')}*`;
  return sql`(${animals.searchKey} GLOB ${pattern} OR ${rowId} IN (
    SELECT animal.rowid FROM ${customFieldValues} AS custom CROSS JOIN ${animals} AS animal ON animal.id = custom.animal_id
    WHERE custom.field_id IN (SELECT id FROM ${customFields} WHERE type IN ('text', 'choice'))
      AND custom.search_key GLOB ${pattern}
  ))`;
}

function hasAnyTag(tagIds: readonly string[]): SQL {
  return sql`${animals.id} IN (SELECT animal_id FROM ${animalTags} WHERE tag_id IN ${tagIds})`;
}

function listOtherStatuses(statuses: readonly SaleStatus[]): SaleStatus[] {
  return SALE_STATUSES.filter((status) => !statuses.includes(status));
}

/** An animal without a sale record is `not_for_sale`, so that status is found by excluding the others. */
function hasAnySaleStatus(statuses: readonly SaleStatus[]): SQL {
  if (!statuses.includes('not_for_sale')) {
    return sql`${animals.id} IN (SELECT animal_id FROM ${sales} WHERE status IN ${statuses})`;
  }
  return sql`${animals.id} NOT IN (SELECT animal_id FROM ${sales} WHERE status IN ${listOtherStatuses(statuses)})`;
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
    minBirthDate,
  } = filter;
  return and(
    eq(animals.treeId, treeId),
    ...toSearchTerms(searchText).map(matchesSearchTerm),
    // Most trees hold one species. The unary plus stops SQLite from preferring the species index to a selective one.
    speciesId ? sql`+${animals.speciesId} = ${speciesId}` : undefined,
    sexes?.length ? inArray(animals.sex, sexes) : undefined,
    isDeceased === undefined ? undefined : eq(animals.isDeceased, isDeceased),
    isExternal === undefined ? undefined : eq(animals.isExternal, isExternal),
    excludedId ? ne(animals.id, excludedId) : undefined,
    minBirthDate ? sql`${animals.birthDate} >= substr(${minBirthDate}, 1, length(${animals.birthDate}))` : undefined,
    tagIds?.length ? hasAnyTag(tagIds) : undefined,
    saleStatuses?.length ? hasAnySaleStatus(saleStatuses) : undefined,
  );
}

/** Returns the ORDER BY terms of `filter`. */
export function toFilterOrder({ sortOrder = 'name' }: AnimalFilter): SQL[] {
  return ORDERINGS[sortOrder].terms;
}

/** Tags and sale statuses give ids to look up. Any other filter scans the narrowest index that has its columns. */
function getFilterIndexName({ tagIds = [], saleStatuses = [], searchText, speciesId }: AnimalFilter): string {
  if (tagIds.length > 0 || (saleStatuses.length > 0 && !saleStatuses.includes('not_for_sale'))) return 'animals_by_id';
  if (searchText || speciesId) return 'animals_by_search_key';
  return saleStatuses.length > 0 ? 'animals_by_id' : 'animals_by_life_status';
}

/** Names the index because, without statistics, SQLite's planner takes every index on `tree_id` for equally good. */
function toFromClause(filter: AnimalFilter, indexName: string): SQL {
  return sql`FROM ${animals} INDEXED BY ${sql.identifier(indexName)} WHERE ${toFilterCondition(filter)}`;
}

function toUnorderedRowIdQuery(filter: AnimalFilter): SQL {
  return sql`SELECT ${rowId} AS row_id ${toFromClause(filter, getFilterIndexName(filter))}`;
}

/** Equivalent to `toFilterCondition`, but faster in a query that reads every match and has few of them. */
export function toIndexedFilterCondition(filter: AnimalFilter): SQL {
  return sql`${rowId} IN (${toUnorderedRowIdQuery(filter)})`;
}

/** Returns the query for the row ids of `filter` that is the fastest to sort. */
async function planRowIdQuery(session: DatabaseSession, filter: AnimalFilter): Promise<SQL> {
  const [matchCount, rowIdsJson] = await session.get<[number, string]>(sql`
    SELECT count(*), json_group_array(row_id)
    FROM (${toUnorderedRowIdQuery(filter)} LIMIT ${MAX_SORTED_MATCH_COUNT + 1})`);
  return matchCount > MAX_SORTED_MATCH_COUNT
    ? sql`SELECT ${rowId} ${toFromClause(filter, ORDERINGS[filter.sortOrder ?? 'name'].indexName)}`
    : sql`SELECT ${rowId} FROM ${animals} WHERE ${rowId} IN (SELECT value FROM json_each(${rowIdsJson}))`;
}

export async function selectAnimalPage(
  session: DatabaseSession,
  filter: AnimalFilter,
  { offset, limit }: { readonly offset: number; readonly limit: number },
): Promise<AnimalSummary[]> {
  const order = toFilterOrder(filter);
  const rowIdQuery = await planRowIdQuery(session, filter);
  // The subquery applies `offset`, so the skipped rows are never joined.
  const condition = sql`${rowId} IN (${rowIdQuery} ORDER BY ${sql.join(order, sql`, `)} LIMIT ${limit} OFFSET ${offset})`;
  return selectAnimalSummaries(session, { condition, order });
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

/** Reads one JSON value, which is many times faster than a row for each id. */
export async function selectUnorderedIds(session: DatabaseSession, filter: AnimalFilter): Promise<string[]> {
  const fromClause = toFromClause(filter, filter.searchText ? getFilterIndexName(filter) : 'animals_by_id');
  const [idsJson] = await session.get<[string]>(sql`SELECT json_group_array(${animals.id}) ${fromClause}`);
  return JSON.parse(idsJson) as string[];
}

export async function countMatchingAnimals(session: DatabaseSession, filter: AnimalFilter): Promise<number> {
  if (filter.saleStatuses?.includes('not_for_sale')) {
    // Subtracting the other statuses avoids a sale lookup for every animal.
    const otherStatuses = listOtherStatuses(filter.saleStatuses);
    const totalCount = await countMatchingAnimals(session, { ...filter, saleStatuses: [] });
    if (otherStatuses.length === 0) return totalCount;
    return totalCount - (await countMatchingAnimals(session, { ...filter, saleStatuses: otherStatuses }));
  }
  const [matchCount] = await session.get<[number]>(sql`SELECT count(*) FROM (${toUnorderedRowIdQuery(filter)})`);
  return matchCount;
}

/** Returns the species of which `treeId` has an animal. */
export function selectTreeSpecies(session: DatabaseSession, treeId: string): Promise<Species[]> {
  const treeAnimals = session
    .select({ speciesId: animals.speciesId })
    .from(animals)
    .where(and(eq(animals.speciesId, species.id), eq(animals.treeId, treeId)));
  return session.select().from(species).where(exists(treeAnimals)).all();
}
