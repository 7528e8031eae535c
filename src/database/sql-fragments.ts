import { type SQL, sql } from 'drizzle-orm';

/** Returns a subquery over `ids` for `inArray`. It binds one parameter, so SQLite's parameter limit does not apply. */
export function toIdSubquery(ids: readonly string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

/** The LIMIT with which SQLite returns every row. */
export const NO_LIMIT = -1;
