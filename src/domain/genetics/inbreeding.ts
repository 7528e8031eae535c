/**
 * Wright's coefficient of inbreeding (COI) by the indirect method: one relationship column for each sire, restricted
 * to the ancestors of that sire and his mates.
 *
 * Sargolzaei, M., Iwaisaki, H. and Colleau, J.-J. (2005). A fast algorithm for computing inbreeding coefficients in
 * large populations. Journal of Animal Breeding and Genetics 122, 325–331.
 */
import { convertToRelationships, traceAncestry } from './gene-flow';
import { buildPedigreeGraph, getIndex, type ParentIndexes, type PedigreeRow, UNKNOWN_INDEX } from './pedigree-graph';

interface AncestryInbreeding {
  /** The COI of each subject, by index. */
  readonly coefficients: Float64Array;
  /** The Mendelian sampling variance of each member of the ancestry, by index. */
  readonly variances: Float64Array;
}

/** Omits the animals with an unknown parent, whose COI is 0. */
function groupBySire({ sireIndexes, damIndexes }: ParentIndexes, indexes: readonly number[]): Map<number, number[]> {
  const offspringBySire = new Map<number, number[]>();
  for (const index of indexes) {
    const sireIndex = sireIndexes[index];
    if (!sireIndex || !damIndexes[index]) continue;
    const offspring = offspringBySire.get(sireIndex);
    if (offspring) offspring.push(index);
    else offspringBySire.set(sireIndex, [index]);
  }
  return offspringBySire;
}

/**
 * `ancestry` must contain every ancestor of its members, with parents before their offspring. `subjects` are the
 * members whose COI is computed, and must include every parent of a member.
 */
function computeAncestryInbreeding(
  graph: ParentIndexes,
  ancestry: readonly number[],
  subjects: readonly number[],
): AncestryInbreeding {
  const { sireIndexes, damIndexes } = graph;
  const offspringBySire = groupBySire(graph, subjects);
  const coefficients = new Float64Array(sireIndexes.length);
  const variances = new Float64Array(sireIndexes.length);
  const column = new Float64Array(sireIndexes.length);
  // With this value, the variance formula also holds for one unknown parent (¾ − F/4) and for two (1).
  coefficients[UNKNOWN_INDEX] = -1;

  for (const index of ancestry) {
    const sireCoefficient = coefficients[sireIndexes[index] ?? 0] ?? 0;
    const damCoefficient = coefficients[damIndexes[index] ?? 0] ?? 0;
    variances[index] = 0.5 - (sireCoefficient + damCoefficient) / 4;

    const offspring = offspringBySire.get(index);
    if (!offspring) continue;
    const mateIndexes = offspring.map((offspringIndex) => damIndexes[offspringIndex] ?? 0);
    const familyAncestry = traceAncestry(graph, index, mateIndexes, column);
    convertToRelationships(graph, variances, familyAncestry, column);
    for (const offspringIndex of offspring) {
      coefficients[offspringIndex] = (column[damIndexes[offspringIndex] ?? 0] ?? 0) / 2;
    }
  }
  return { coefficients, variances };
}

/**
 * Returns, by index, the Mendelian sampling variance of each member of `ancestry`. A variance depends only on the COI
 * of the parents, so the youngest members, whose columns would be the longest, need no COI.
 */
export function computeVariances(graph: ParentIndexes, ancestry: readonly number[]): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  const parents = new Set<number>();
  for (const index of ancestry) parents.add(sireIndexes[index] ?? 0).add(damIndexes[index] ?? 0);
  return computeAncestryInbreeding(graph, ancestry, [...parents]).variances;
}

/**
 * Returns the COI of each of `animals`, which can be in any order. A parent without a row is a founder. Throws an
 * error that names the ids of a cycle.
 */
export function computeInbreedingCoefficients(animals: readonly PedigreeRow<string>[]): Map<string, number> {
  const graph = buildPedigreeGraph(animals);
  const allIndexes = [...graph.ids.keys()].slice(1);
  const { coefficients } = computeAncestryInbreeding(graph, allIndexes, allIndexes);
  return new Map(animals.map(({ id }) => [id, coefficients[getIndex(graph, id)] ?? 0]));
}
