/**
 * The two passes that give one column of the additive relationship matrix A = T·D·Tᵀ without building the matrix.
 * T holds gene fractions and D holds Mendelian sampling variances.
 *
 * Colleau, J.-J. (2002). An indirect approach to the extensive calculation of relationship coefficients.
 * Genetics Selection Evolution 34, 409–421.
 */
import { listAncestry, type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/**
 * Returns, by index, the expected fraction of the genes of `animalIndex` that came through each animal: 1 for itself,
 * ½ for a parent and 0 for a non-ancestor. A caller in a loop passes `fractions` to reuse one array.
 */
export function computeGeneFractions(
  graph: ParentIndexes,
  animalIndex: number,
  fractions: Float64Array = new Float64Array(graph.sireIndexes.length),
): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  const ancestry = listAncestry(graph, [animalIndex]);
  fractions.fill(0);
  fractions[animalIndex] = 1;
  for (let position = ancestry.length - 1; position >= 0; position--) {
    const index = ancestry[position] ?? 0;
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    const parentFraction = (fractions[index] ?? 0) / 2;
    fractions[sireIndex] = (fractions[sireIndex] ?? 0) + parentFraction;
    fractions[damIndex] = (fractions[damIndex] ?? 0) + parentFraction;
  }
  fractions[UNKNOWN_INDEX] = 0;
  return fractions;
}

interface ColumnInput {
  /** The result of `computeGeneFractions` for the column's animal. */
  readonly geneFractions: Float64Array;
  /** Mendelian sampling variances. Only those of the column's animal and its ancestors affect the result. */
  readonly variances: Float64Array;
  readonly mateIndexes: readonly number[];
}

/**
 * Returns, by index, the additive relationship of one animal to each of `mateIndexes`, which is twice the inbreeding
 * coefficient of their offspring. Only the entries of the mates and their ancestors are written. A caller in a loop
 * passes `relationships` to reuse one array.
 */
export function computeRelationships(
  graph: ParentIndexes,
  { geneFractions, variances, mateIndexes }: ColumnInput,
  relationships: Float64Array = new Float64Array(graph.sireIndexes.length),
): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  for (const index of listAncestry(graph, mateIndexes)) {
    const throughSire = relationships[sireIndexes[index] ?? 0] ?? 0;
    const throughDam = relationships[damIndexes[index] ?? 0] ?? 0;
    relationships[index] = (throughSire + throughDam) / 2 + (geneFractions[index] ?? 0) * (variances[index] ?? 0);
  }
  return relationships;
}
