/** The first rows of one section of a list. */
export interface ListSection<Key, Row> {
  readonly key: Key;
  readonly rows: readonly Row[];
  readonly totalCount: number;
}

/** The row limit of each section that the keeper has expanded, by section key. */
export type SectionLimits = Readonly<Partial<Record<string, number>>>;

const INITIAL_ROW_LIMIT = 10;
const ROWS_PER_EXPANSION = 50;

export function getSectionLimit(limits: SectionLimits, key: string | number): number {
  return limits[key] ?? INITIAL_ROW_LIMIT;
}

export function raiseSectionLimit(limits: SectionLimits, key: string | number): SectionLimits {
  return { ...limits, [key]: getSectionLimit(limits, key) + ROWS_PER_EXPANSION };
}
