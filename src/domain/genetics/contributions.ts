/**
 * Splits a COI into the terms of Wright's formula, F = Σ (½)^(n + n′ + 1) · (1 + F_A), summed for each common ancestor
 * A, without listing the paths.
 *
 * Wright, S. (1922). Coefficients of inbreeding and relationship. The American Naturalist 56, 330–338.
 */
import { type ColumnBatch, createColumnBatch, type PackedRows } from './column-batch';
import { computeAncestryCoefficients } from './inbreeding';
import { countColumns, type PackedRow } from './packed-row';
import type { CommonAncestry } from './pairing';
import { groupByDepth, listIndexes, type ParentIndexes, type ParentPair, UNKNOWN_INDEX } from './pedigree-graph';

export interface Contribution {
  readonly ancestorIndex: number;
  /** The part of the COI that is due to this ancestor. */
  readonly coefficient: number;
}

/**
 * Returns, youngest first, the ancestors at which a path from the sire and a path from the dam can first meet.
 * An animal's dominator is the youngest animal that lies on every path to it, and a contributor is an animal that is
 * reached from two different dominators.
 */
function findContributors({ sireIndexes, damIndexes }: ParentIndexes, { sireIndex, damIndex }: ParentPair): number[] {
  const dominators = new Int32Array(sireIndexes.length);
  dominators[sireIndex] = sireIndex;
  dominators[damIndex] = damIndex;
  const isContributor = new Uint8Array(sireIndexes.length);
  if (sireIndex === damIndex) isContributor[sireIndex] = 1;

  function visitParent(index: number, dominator: number): void {
    dominators[index] ||= dominator;
    if (dominators[index] === dominator) return;
    dominators[index] = index;
    isContributor[index] = 1;
  }

  const contributors: number[] = [];
  for (let index = sireIndexes.length - 1; index >= 1; index--) {
    const dominator = dominators[index];
    if (!dominator) continue;
    if (isContributor[index]) contributors.push(index);
    visitParent(sireIndexes[index] ?? 0, dominator);
    visitParent(damIndexes[index] ?? 0, dominator);
  }
  return contributors;
}

/** A forward pass. Returns, for each of `ancestors`, the gene fraction in it of each animal of `batch`. */
function traceInheritedFractions(batch: ColumnBatch, ancestors: readonly number[]): PackedRows {
  const rows = batch.createUnitRows();
  ancestors.forEach((index) => {
    rows[index] = (rows[index] ?? 0n) + batch.getParentMean(rows, index);
  });
  return rows;
}

/**
 * A backward pass. Writes the path weight of each animal of `batch` to `pathWeights`, which must hold those of all
 * younger contributors. It is the weight of all pairs of paths to the ancestor, minus the overlap: for each younger
 * contributor, that one's path weight times the square of this ancestor's gene fraction in it.
 */
function writePathWeights(
  { sireGeneFractions, damGeneFractions }: CommonAncestry,
  batch: ColumnBatch,
  ancestors: readonly number[],
  pathWeights: Float64Array,
): void {
  const { columns, getValue, addHalfToParents, scaleRow } = batch;
  const inheritedFractions = traceInheritedFractions(batch, ancestors);
  const overlaps = new Array<PackedRow>(pathWeights.length).fill(0n);
  [...ancestors].reverse().forEach((index) => {
    const overlap = overlaps[index] ?? 0n;
    const column = columns[index];
    if (column !== undefined) {
      const totalWeight = (sireGeneFractions[index] ?? 0) * (damGeneFractions[index] ?? 0);
      pathWeights[index] = Math.max(totalWeight - getValue(overlap, column), 0);
    }
    // Halving at each link to an ancestor multiplies by its gene fraction a second time.
    addHalfToParents(overlaps, index, overlap + scaleRow(inheritedFractions[index] ?? 0n, pathWeights[index] ?? 0));
  });
}

/**
 * Returns the contributions in descending order. They sum to the COI. An ancestor that is on both sides only through
 * one younger common ancestor contributes nothing and is omitted, as is one whose contribution rounds to 0.
 */
export function computeContributions(graph: ParentIndexes, commonAncestry: CommonAncestry): Contribution[] {
  const { commonAncestors } = commonAncestry;
  const contributors = findContributors(graph, commonAncestry);
  const depth = groupByDepth(graph, listIndexes(graph)).length - 1;
  const columnCount = countColumns(depth);
  const pathWeights = new Float64Array(graph.sireIndexes.length);
  for (let start = 0; start < contributors.length; start += columnCount) {
    const batchIndexes = contributors.slice(start, start + columnCount).reverse();
    const [oldestIndex = UNKNOWN_INDEX] = batchIndexes;
    const ancestors = commonAncestors.filter((index) => index >= oldestIndex);
    writePathWeights(commonAncestry, createColumnBatch(graph, batchIndexes, depth), ancestors, pathWeights);
  }

  const coefficients = computeAncestryCoefficients(graph, commonAncestors);
  return contributors
    .map((ancestorIndex) => ({
      ancestorIndex,
      coefficient: ((pathWeights[ancestorIndex] ?? 0) * (1 + (coefficients[ancestorIndex] ?? 0))) / 2,
    }))
    .filter(({ coefficient }) => coefficient > 0)
    .sort((first, second) => second.coefficient - first.coefficient);
}
