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

/**
 * The backward pass. Overwrites `fractions` with the gene fractions of `animalIndex`, and returns that animal,
 * `mateIndexes` and all their ancestors, with parents before their offspring.
 */
export function traceAncestry(
  { sireIndexes, damIndexes }: ParentIndexes,
  animalIndex: number,
  mateIndexes: readonly number[],
  fractions: Float64Array,
): number[] {
  const youngestIndex = mateIndexes.reduce((first, second) => Math.max(first, second), animalIndex);
  const isMember = new Uint8Array(youngestIndex + 1);
  for (const index of [animalIndex, ...mateIndexes]) isMember[index] = 1;
  fractions.fill(0);
  fractions[animalIndex] = 1;

  const ancestry: number[] = [];
  let memberCount = 0;
  for (let index = youngestIndex; index > 0; index--) {
    if (!isMember[index]) index = isMember.lastIndexOf(1, index);
    if (index <= 0) break;
    ancestry[memberCount++] = index;
    const sireIndex = sireIndexes[index] as number;
    const damIndex = damIndexes[index] as number;
    if (!sireIndex && !damIndex) continue;
    isMember[sireIndex] = 1;
    isMember[damIndex] = 1;

    const fraction = fractions[index];
    if (!fraction) continue;
    const parentFraction = fraction / 2;
    (fractions[sireIndex] as number) += parentFraction;
    (fractions[damIndex] as number) += parentFraction;
  }
  fractions[UNKNOWN_INDEX] = 0;
  return ancestry.reverse();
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
    const sireIndex = sireIndexes[index] as number;
    const damIndex = damIndexes[index] as number;
    // A founder's variance is 1, so its relationship equals its gene fraction.
    if (!sireIndex && !damIndex) continue;
    const parentMean = ((column[sireIndex] as number) + (column[damIndex] as number)) / 2;
    const fraction = column[index];
    column[index] = fraction ? parentMean + fraction * (variances[index] as number) : parentMean;
  }
}

/**
 * Returns, by index, the expected fraction of the genes of `animalIndex` that came through each animal: 1 for itself,
 * ½ for a parent and 0 for a non-ancestor.
 */
export function computeGeneFractions(graph: ParentIndexes, animalIndex: number): Float64Array {
  const fractions = new Float64Array(graph.sireIndexes.length);
  traceAncestry(graph, animalIndex, [], fractions);
  return fractions;
}
