import type { ParentIndexes } from './pedigree-graph';

/**
 * Returns, by index, the closest ancestor that each animal shares with the animal of `geneFractions`, or
 * `UNKNOWN_INDEX` if the two are unrelated. Either of the two can be that ancestor. Closeness is the ancestor's gene
 * fraction, halved for each generation on its shortest path to the other animal.
 */
export function findClosestCommonAncestors(graph: ParentIndexes, geneFractions: Float64Array): Int32Array {
  const { sireIndexes, damIndexes } = graph;
  const ancestorIndexes = new Int32Array(sireIndexes.length);
  const closeness = new Float64Array(sireIndexes.length);
  for (let index = 1; index < sireIndexes.length; index++) {
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    const closerParent = (closeness[sireIndex] ?? 0) >= (closeness[damIndex] ?? 0) ? sireIndex : damIndex;
    const inheritedCloseness = (closeness[closerParent] ?? 0) / 2;
    const ownCloseness = geneFractions[index] ?? 0;
    const isOwnCloser = ownCloseness > inheritedCloseness;
    closeness[index] = isOwnCloser ? ownCloseness : inheritedCloseness;
    ancestorIndexes[index] = isOwnCloser ? index : (ancestorIndexes[closerParent] ?? 0);
  }
  return ancestorIndexes;
}
