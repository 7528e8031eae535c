import { and, asc, eq, inArray, ne, type SQL,sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter } from '../domain/animals/animal-filter';
import { toSearchTerms } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals } from './schema';

export function toFilterCondition({
  treeId,
  searchText = '',
  speciesId,
  sexes,
  excludedId,
}: AnimalFilter): SQL | undefined {
  return and(
    eq(animals.treeId, treeId),
    speciesId ? eq(animals.speciesId, speciesId) : undefined,
    sexes ? inArray(animals.sex, sexes) : undefined,
    excludedId ? ne(animals.id, excludedId) : undefined,
    ...toSearchTerms(searchText).map((term) => sql`instr(${animals.searchKey}, ${term}) > 0`),
  );
}

export function selectAnimalPage(
  session: DatabaseSession,
  filter: AnimalFilter,
  range: { readonly offset: number; readonly limit: number },
): Promise<AnimalSummary[]> {
  const order = [asc(animals.sortKey), sql`${animals}.rowid`];
  return selectAnimalSummaries(session, { condition: toFilterCondition(filter), order, ...range });
}
