/**
 * The two passes that give one column of the additive relationship matrix A = T·D·Tᵀ without building the matrix.
 * T holds gene fractions and D holds Mendelian sampling variances. `column-batch.ts` has the steps for many columns.
 *
 * Colleau, J.-J. (2002). An indirect approach to the extensive calculation of relationship coefficients.
 * Genetics Selection Evolution 34, 409–421.
 */
import { type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/**
 * The backward pass. Returns, by index, the expected fraction of the genes of `animalIndex` that came through each
 * animal: 1 for itself, ½ for a parent and 0 for a non-ancestor.
 */
export function computeGeneFractions({ sireIndexes, damIndexes }: ParentIndexes, animalIndex: number): Float64Array {
  const fractions = new Float64Array(sireIndexes.length);
  fractions[animalIndex] = 1;
  for (let index = animalIndex; index >= 1; index--) {
    const fraction = fractions[index];
    if (!fraction) continue;
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    const parentFraction = fraction / 2;
    fractions[sireIndex] = (fractions[sireIndex] ?? 0) + parentFraction;
    fractions[damIndex] = (fractions[damIndex] ?? 0) + parentFraction;
  }
  fractions[UNKNOWN_INDEX] = 0;
  return fractions;
}

/**
 * The forward pass. Returns, by index, the additive relationship of each animal to the animal of `geneFractions`, which
 * is twice the COI of their offspring. Only the `variances` of that animal and its ancestors affect the result.
 */
export function computeRelationships(
  { sireIndexes, damIndexes }: ParentIndexes,
  variances: Float64Array,
  geneFractions: Float64Array,
): Float64Array {
  const column = new Float64Array(sireIndexes.length);
  for (let index = 1; index < column.length; index++) {
    const parentMean = ((column[sireIndexes[index] ?? 0] ?? 0) + (column[damIndexes[index] ?? 0] ?? 0)) / 2;
    column[index] = parentMean + (geneFractions[index] ?? 0) * (variances[index] ?? 0);
  }
  return column;
}
