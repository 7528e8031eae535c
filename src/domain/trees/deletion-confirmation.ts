import { toSearchKey } from '../text/search-key';

/** Ignores case, accents, spacing and quote style, because a phone keyboard changes them while the keeper types. */
export function matchesTreeName(typedName: string, treeName: string): boolean {
  return toSearchKey(typedName) === toSearchKey(treeName);
}
