import { getParents, type ParentIndexes, type ParentPair, UNKNOWN_INDEX } from './pedigree-graph';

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

export function listKnownParents({ sireIndex, damIndex }: ParentPair): number[] {
  return [sireIndex, damIndex].filter((index) => index !== UNKNOWN_INDEX);
}

/** Counts the ancestors of the offspring of `parents`, who are generation 1. */
export function measureCompleteness(graph: ParentIndexes, parents: ParentPair, generationCount: number): Completeness {
  const filledPositions: number[] = [];
  let ancestors = listKnownParents(parents);
  for (let generation = 1; generation <= generationCount; generation++) {
    filledPositions.push(...ancestors);
    ancestors = ancestors.flatMap((index) => listKnownParents(getParents(graph, index)));
  }
  return {
    generationCount,
    totalCount: 2 ** (generationCount + 1) - 2,
    knownCount: filledPositions.length,
    distinctCount: new Set(filledPositions).size,
  };
}
