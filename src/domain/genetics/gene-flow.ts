/**
 * The two passes that give one column of the additive relationship matrix A = T·D·Tᵀ without building the matrix.
 * T holds gene fractions and D holds Mendelian sampling variances.
 *
 * Colleau, J.-J. (2002). An indirect approach to the extensive calculation of relationship coefficients.
 * Genetics Selection Evolution 34, 409–421.
 */
import { type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/** With this COI for an unknown parent, `getVariance` also holds for one unknown parent (¾ − F/4) and for two (1). */
export const UNKNOWN_PARENT_COEFFICIENT = -1;

/** Returns the Mendelian sampling variance of `index`. `coefficients` must hold the COI of its parents. */
export function getVariance(graph: ParentIndexes, coefficients: Float64Array, index: number): number {
  const sireCoefficient = coefficients[graph.sireIndexes[index] ?? 0] ?? 0;
  const damCoefficient = coefficients[graph.damIndexes[index] ?? 0] ?? 0;
  return 0.5 - (sireCoefficient + damCoefficient) / 4;
}

/**
 * The backward pass. Returns, by index, the expected fraction of the genes of `animalIndex` that came through each
 * animal: 1 for itself, ½ for a parent and 0 for a non-ancestor.
 */
export function computeGeneFractions({ sireIndexes, damIndexes }: ParentIndexes, animalIndex: number): Float64Array {
  const fractions = new Float64Array(sireIndexes.length);
  fractions[animalIndex] = 1;
  for (let index = animalIndex; index > UNKNOWN_INDEX; index--) {
    const fraction = fractions[index];
    if (!fraction) continue;
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    fractions[sireIndex] = (fractions[sireIndex] ?? 0) + fraction / 2;
    fractions[damIndex] = (fractions[damIndex] ?? 0) + fraction / 2;
  }
  fractions[UNKNOWN_INDEX] = 0;
  return fractions;
}

/**
 * The forward pass. Returns, by index, the additive relationship of each animal to the animal of `geneFractions`, which
 * is twice the COI of their offspring. `coefficients` must hold the COI of that animal's ancestors.
 */
export function computeRelationships(
  graph: ParentIndexes,
  coefficients: Float64Array,
  geneFractions: Float64Array,
): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  const column = new Float64Array(sireIndexes.length);
  for (let index = 1; index < column.length; index++) {
    const parentMean = ((column[sireIndexes[index] ?? 0] ?? 0) + (column[damIndexes[index] ?? 0] ?? 0)) / 2;
    const fraction = geneFractions[index];
    column[index] = fraction ? parentMean + fraction * getVariance(graph, coefficients, index) : parentMean;
  }
  return column;
}
