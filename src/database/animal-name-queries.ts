import { and, asc, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { AnimalSummary } from '../domain/animals/animal';
import type { AnimalFilter } from '../domain/animals/animal-filter';
import { toSortKey } from '../domain/text/search-key';
import type { DatabaseSession } from '../services/database';
import { toFilterCondition } from './animal-list-queries';
import { selectAnimalSummaries } from './animal-summary-queries';
import { animals } from './schema';

/** The first `instr` rejects most rows before the slower concatenation. */
function hasWordStartingWith(prefix: string): SQL {
  return sql`instr(${animals.sortKey}, ${prefix}) > 0 AND instr(' ' || ${animals.sortKey}, ${` ${prefix}`}) > 0`;
}

/** Returns the animals of `filter` that are called `name`, ignoring case and accents. */
export function selectNamesakes(
  session: DatabaseSession,
  filter: AnimalFilter,
  name: string,
  limit: number,
): Promise<AnimalSummary[]> {
  const condition = and(eq(animals.sortKey, toSortKey(name)), toFilterCondition(filter));
  return selectAnimalSummaries(session, { condition, limit });
}

/**
 * Returns the animals of `filter` that are called `name`, then those in whose name each word of `name` starts a word.
 * It reads the sort key, because the search key also holds the breed and the colour.
 */
export async function selectAnimalsByName(
  session: DatabaseSession,
  filter: AnimalFilter,
  name: string,
  limit: number,
): Promise<AnimalSummary[]> {
  const sortKey = toSortKey(name);
  const wordConditions = sortKey.split(' ').map(hasWordStartingWith);
  const exactMatches = await selectNamesakes(session, filter, name, limit);
  const partialMatches = await selectAnimalSummaries(session, {
    condition: and(...wordConditions, ne(animals.sortKey, sortKey), toFilterCondition(filter)),
    order: [asc(animals.sortKey)],
    limit: limit - exactMatches.length,
  });
  return [...exactMatches, ...partialMatches];
}
