/**
 * The passes that give one column of the additive relationship matrix A = T·D·Tᵀ without building the matrix. T holds
 * gene fractions and D holds Mendelian sampling variances.
 *
 * Nearly all computing time is spent in these loops, and the phone runs them on an interpreter. They therefore avoid
 * iterators, and assert `as number` where an index is in range by construction.
 *
 * Colleau, J.-J. (2002). An indirect approach to the extensive calculation of relationship coefficients.
 * Genetics Selection Evolution 34, 409–421.
 */
import { type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/** Returns `animalIndexes` and all their ancestors in ascending order, so parents precede their offspring. */
export function listAncestry({ sireIndexes, damIndexes }: ParentIndexes, animalIndexes: readonly number[]): number[] {
  const isMember = new Uint8Array(sireIndexes.length);
  for (const index of animalIndexes) isMember[index] = 1;
  const ancestry: number[] = [];
  for (let index = isMember.lastIndexOf(1); index > 0; index = isMember.lastIndexOf(1, index - 1)) {
    ancestry.push(index);
    isMember[sireIndexes[index] as number] = 1;
    isMember[damIndexes[index] as number] = 1;
  }
  return ancestry.reverse();
}

/** The backward pass. Overwrites `fractions` with the gene fractions of `animalIndex`, which `ancestry` must contain. */
export function writeGeneFractions(
  { sireIndexes, damIndexes }: ParentIndexes,
  animalIndex: number,
  ancestry: readonly number[],
  fractions: Float64Array,
): void {
  fractions.fill(0);
  fractions[animalIndex] = 1;
  for (let position = ancestry.indexOf(animalIndex); position >= 0; position--) {
    const index = ancestry[position] as number;
    const parentFraction = (fractions[index] as number) / 2;
    if (!parentFraction) continue;
    (fractions[sireIndexes[index] as number] as number) += parentFraction;
    (fractions[damIndexes[index] as number] as number) += parentFraction;
  }
  fractions[UNKNOWN_INDEX] = 0;
}

/**
 * The forward pass. Replaces the gene fractions of one animal in `column` by its additive relationship to each member
 * of `ancestry`. The relationship of two animals is twice the inbreeding coefficient of their offspring. Only the
 * `variances` of that animal and its ancestors affect the result.
 */
export function convertToRelationships(
  { sireIndexes, damIndexes }: ParentIndexes,
  variances: Float64Array,
  ancestry: readonly number[],
  column: Float64Array,
): void {
  const memberCount = ancestry.length;
  for (let position = 0; position < memberCount; position++) {
    const index = ancestry[position] as number;
    const throughSire = column[sireIndexes[index] as number] as number;
    const throughDam = column[damIndexes[index] as number] as number;
    column[index] = (throughSire + throughDam) / 2 + (column[index] as number) * (variances[index] as number);
  }
}

/**
 * Returns, by index, the expected fraction of the genes of `animalIndex` that came through each animal: 1 for itself,
 * ½ for a parent and 0 for a non-ancestor.
 */
export function computeGeneFractions(graph: ParentIndexes, animalIndex: number): Float64Array {
  const fractions = new Float64Array(graph.sireIndexes.length);
  writeGeneFractions(graph, animalIndex, listAncestry(graph, [animalIndex]), fractions);
  return fractions;
}
