import { getParents, listKnownParents, type ParentIndexes, type ParentPair } from './pedigree-graph';

/**
 * Returns the pedigree on which an n-generation COI is defined. `parents` are generation 1. An ancestor whose nearest
 * appearance is in generation `generationCount` becomes a founder. Every nearer ancestor keeps its parents, also at
 * its more distant appearances.
 */
export function limitGenerations(graph: ParentIndexes, parents: ParentPair, generationCount: number): ParentIndexes {
  const sireIndexes = new Int32Array(graph.sireIndexes.length);
  const damIndexes = new Int32Array(graph.damIndexes.length);
  let ancestors = new Set(listKnownParents(parents));
  for (let generation = 1; generation < generationCount; generation++) {
    const olderAncestors = new Set<number>();
    for (const index of ancestors) {
      const { sireIndex, damIndex } = getParents(graph, index);
      sireIndexes[index] = sireIndex;
      damIndexes[index] = damIndex;
      olderAncestors.add(sireIndex).add(damIndex);
    }
    ancestors = olderAncestors;
  }
  return { sireIndexes, damIndexes };
}
