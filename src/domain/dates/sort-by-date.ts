import type { IsoDate } from './iso-date';

/** Returns a copy of `items`, earliest first. */
export function sortByDate<Item extends { readonly date: IsoDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}
