/**
 * The two passes that give one column of the additive relationship matrix A = T·D·Tᵀ without building the matrix.
 * T holds gene fractions and D holds Mendelian sampling variances. The passes write to an array of the caller, who
 * reuses it for many columns.
 *
 * Colleau, J.-J. (2002). An indirect approach to the extensive calculation of relationship coefficients.
 * Genetics Selection Evolution 34, 409–421.
 */
import { listAncestry, type ParentIndexes, UNKNOWN_INDEX } from './pedigree-graph';

/** The backward pass: overwrites `fractions` with the gene fractions of the one animal whose `ancestry` is given. */
export function writeGeneFractions(
  { sireIndexes, damIndexes }: ParentIndexes,
  ancestry: readonly number[],
  fractions: Float64Array,
): void {
  fractions.fill(0);
  fractions[ancestry.at(-1) ?? UNKNOWN_INDEX] = 1;
  for (let position = ancestry.length - 1; position >= 0; position--) {
    const index = ancestry[position] ?? 0;
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    const parentFraction = (fractions[index] ?? 0) / 2;
    fractions[sireIndex] = (fractions[sireIndex] ?? 0) + parentFraction;
    fractions[damIndex] = (fractions[damIndex] ?? 0) + parentFraction;
  }
  fractions[UNKNOWN_INDEX] = 0;
}

/**
 * Returns, by index, the expected fraction of the genes of `animalIndex` that came through each animal: 1 for itself,
 * ½ for a parent and 0 for a non-ancestor.
 */
export function computeGeneFractions(graph: ParentIndexes, animalIndex: number): Float64Array {
  const fractions = new Float64Array(graph.sireIndexes.length);
  writeGeneFractions(graph, listAncestry(graph, [animalIndex]), fractions);
  return fractions;
}

interface ColumnInput {
  /** The gene fractions of the column's animal. */
  readonly geneFractions: Float64Array;
  /** Mendelian sampling variances. Only those of the column's animal and its ancestors affect the result. */
  readonly variances: Float64Array;
  readonly mateIndexes: readonly number[];
}

/**
 * The forward pass: writes the additive relationship of one animal to each mate and each ancestor of a mate. The
 * relationship of two animals is twice the inbreeding coefficient of their offspring.
 */
export function writeRelationships(
  graph: ParentIndexes,
  { geneFractions, variances, mateIndexes }: ColumnInput,
  relationships: Float64Array,
): void {
  const { sireIndexes, damIndexes } = graph;
  for (const index of listAncestry(graph, mateIndexes)) {
    const throughSire = relationships[sireIndexes[index] ?? 0] ?? 0;
    const throughDam = relationships[damIndexes[index] ?? 0] ?? 0;
    relationships[index] = (throughSire + throughDam) / 2 + (geneFractions[index] ?? 0) * (variances[index] ?? 0);
  }
}
