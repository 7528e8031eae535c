import { getParents, listKnownParents, type ParentIndexes, type ParentPair, UNKNOWN_INDEX } from './pedigree-graph';

/** The depth of the completeness figure that accompanies a COI. The COI itself uses every generation. */
export const SUMMARY_GENERATION_COUNT = 4;

export interface Completeness {
  readonly generationCount: number;
  /** The number of ancestor positions in `generationCount` generations. */
  readonly totalCount: number;
  /** The number of filled positions. A repeated ancestor counts at each of its positions. */
  readonly knownCount: number;
  /** The number of different animals in the filled positions. */
  readonly distinctCount: number;
}

/** Returns the known parents of each of `indexes`. A parent of several of them is repeated. */
function listParentsOfAll({ sireIndexes, damIndexes }: ParentIndexes, indexes: readonly number[]): number[] {
  const sires = indexes.map((index) => sireIndexes[index] ?? UNKNOWN_INDEX);
  const dams = indexes.map((index) => damIndexes[index] ?? UNKNOWN_INDEX);
  return sires.concat(dams).filter((index) => index !== UNKNOWN_INDEX);
}

/** Returns the animal at each filled position, by generation. `parents` are the first generation. */
function listGenerations(graph: ParentIndexes, parents: ParentPair, generationCount: number): number[][] {
  let ancestors = listKnownParents(parents);
  const generations = [ancestors];
  while (generations.length < generationCount) {
    ancestors = listParentsOfAll(graph, ancestors);
    generations.push(ancestors);
  }
  return generations;
}

/** Counts the ancestors of the offspring of `parents`. */
export function measureCompleteness(graph: ParentIndexes, parents: ParentPair, generationCount: number): Completeness {
  const ancestors = listGenerations(graph, parents, generationCount).flat();
  return {
    generationCount,
    totalCount: 2 ** (generationCount + 1) - 2,
    knownCount: ancestors.length,
    distinctCount: new Set(ancestors).size,
  };
}

/** Returns the fraction of filled positions in each generation, starting with that of `parents`. */
export function measureKnownFractions(graph: ParentIndexes, parents: ParentPair, generationCount: number): number[] {
  return listGenerations(graph, parents, generationCount).map(
    (ancestors, index) => ancestors.length / 2 ** (index + 1),
  );
}

/**
 * Returns, by index, each animal's equivalent complete generations: the sum of (½)ⁿ over its filled ancestor positions,
 * where n is the position's generation. An animal has the mean of its parents' values plus 1.
 *
 * Maignel, L., Boichard, D. and Verrier, E. (1996). Genetic variability of French dairy breeds estimated from pedigree
 * information. Interbull Bulletin 14, 49–54.
 */
export function computeEquivalentGenerations(graph: ParentIndexes): Float64Array {
  const values = new Float64Array(graph.sireIndexes.length);
  values[UNKNOWN_INDEX] = -1;
  for (let index = 1; index < values.length; index++) {
    values[index] = getOffspringEquivalentGenerations(values, getParents(graph, index));
  }
  return values;
}

/** `values` is the result of `computeEquivalentGenerations`. */
export function getOffspringEquivalentGenerations(values: Float64Array, { sireIndex, damIndex }: ParentPair): number {
  return 1 + ((values[sireIndex] ?? 0) + (values[damIndex] ?? 0)) / 2;
}
