import type { TreeSummary } from './tree';

/** Returns the count that the free animal limit applies to. */
export function countAllAnimals(trees: readonly TreeSummary[]): number {
  return trees.reduce((sum, { animalCount }) => sum + animalCount, 0);
}
