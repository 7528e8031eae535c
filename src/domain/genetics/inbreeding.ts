/**
 * Wright's coefficient of inbreeding (COI) by the indirect method: the relationship column of a sire gives the COI of
 * all his offspring. The columns are computed in batches, each restricted to the ancestors of its sires and their mates.
 *
 * Sargolzaei, M., Iwaisaki, H. and Colleau, J.-J. (2005). A fast algorithm for computing inbreeding coefficients in
 * large populations. Journal of Animal Breeding and Genetics 122, 325–331.
 */
import { type ColumnBatch, createColumnBatch, type PackedRows } from './column-batch';
import { countColumns } from './packed-row';
import {
  buildPedigreeGraph,
  getIndex,
  groupByDepth,
  listIndexes,
  type ParentIndexes,
  type PedigreeRow,
  UNKNOWN_INDEX,
} from './pedigree-graph';

interface SireGroup {
  readonly sires: Set<number>;
  /** The greatest depth of a parent in the matings that the group covers. */
  parentDepth: number;
}

/** With this COI for an unknown parent, `getVariance` also holds for one unknown parent (¾ − F/4) and for two (1). */
const UNKNOWN_PARENT_COEFFICIENT = -1;

/** Returns the Mendelian sampling variance of an offspring of two parents, whose COI must be in `coefficients`. */
function getVariance(coefficients: Float64Array, sireIndex: number, damIndex: number): number {
  return 0.5 - ((coefficients[sireIndex] ?? 0) + (coefficients[damIndex] ?? 0)) / 4;
}

/** Returns the sires of `indexes`. Omits the matings with an unknown parent, whose COI is 0. */
function findSires({ sireIndexes, damIndexes }: ParentIndexes, indexes: readonly number[]): Set<number> {
  const sires = new Set(indexes.map((index) => (damIndexes[index] ? (sireIndexes[index] ?? 0) : UNKNOWN_INDEX)));
  sires.delete(UNKNOWN_INDEX);
  return sires;
}

/** Splits the sires into groups that fit one batch, starting with the oldest matings. */
function groupSires(graph: ParentIndexes, offspringByParentDepth: readonly number[][]): SireGroup[] {
  const groups: SireGroup[] = [];
  let group: SireGroup | undefined;
  for (const [parentDepth, offspring] of offspringByParentDepth.entries()) {
    const columnCount = countColumns(parentDepth);
    for (const sireIndex of findSires(graph, offspring)) {
      if (!group || group.sires.size >= columnCount) {
        group = { sires: new Set(), parentDepth };
        groups.push(group);
      }
      group.sires.add(sireIndex);
      group.parentDepth = parentDepth;
    }
  }
  return groups;
}

/**
 * The backward pass. Returns the gene fractions of the batch's sires. Their mates and the mates' ancestors get at least
 * a row of zeros, and the forward pass skips every animal without a row.
 */
function traceGeneFractions(graph: ParentIndexes, batch: ColumnBatch, ancestry: readonly number[]): PackedRows {
  const { sireIndexes, damIndexes } = graph;
  const { columns, addHalfToParents } = batch;
  const rows = batch.createUnitRows();
  [...ancestry].reverse().forEach((index) => {
    const hasSireInBatch = columns[sireIndexes[index] ?? 0] !== undefined;
    if (hasSireInBatch) rows[damIndexes[index] ?? 0] ??= 0n;
    const fractions = rows[index];
    if (fractions !== undefined) addHalfToParents(rows, index, fractions);
  });
  return rows;
}

/**
 * The forward pass. Replaces the gene fractions by relationships, and writes the COI of the sires' offspring to
 * `coefficients`. A variance that it needs belongs to an ancestor of a sire, and is known by then.
 */
function writeOffspringCoefficients(
  graph: ParentIndexes,
  batch: ColumnBatch,
  ancestry: readonly number[],
  coefficients: Float64Array,
): void {
  const { sireIndexes, damIndexes } = graph;
  const { columns, getParentMean, getValue, scaleRow } = batch;
  const rows = traceGeneFractions(graph, batch, ancestry);
  ancestry.forEach((index) => {
    const sireIndex = sireIndexes[index] ?? 0;
    const damIndex = damIndexes[index] ?? 0;
    const sireColumn = columns[sireIndex];
    if (sireColumn !== undefined) coefficients[index] = getValue(rows[damIndex] ?? 0n, sireColumn) / 2;

    const fractions = rows[index];
    if (fractions === undefined) return;
    const ownTerm = fractions === 0n ? 0n : scaleRow(fractions, getVariance(coefficients, sireIndex, damIndex));
    rows[index] = getParentMean(rows, index) + ownTerm;
  });
}

/**
 * Returns, by index, the COI of each member of `ancestry`, which must contain every ancestor of its members, with
 * parents before their offspring.
 */
export function computeAncestryCoefficients(graph: ParentIndexes, ancestry: readonly number[]): Float64Array {
  // Founders need no step of a pass: their COI is 0, and their relationships equal their gene fractions.
  const offspringByParentDepth = groupByDepth(graph, ancestry).slice(1);
  const coefficients = new Float64Array(graph.sireIndexes.length);
  coefficients[UNKNOWN_INDEX] = UNKNOWN_PARENT_COEFFICIENT;
  for (const { sires, parentDepth } of groupSires(graph, offspringByParentDepth)) {
    // A young animal has gene fractions only for young sires. Their columns come first, which keeps its bigint short.
    const batch = createColumnBatch(graph, [...sires].reverse(), parentDepth);
    writeOffspringCoefficients(graph, batch, offspringByParentDepth.slice(0, parentDepth + 1).flat(), coefficients);
  }
  return coefficients;
}

/**
 * Returns, by index, the Mendelian sampling variance of each member of `ancestry`. A variance depends only on the COI
 * of the parents, so the youngest members, whose columns would cost the most, need no COI.
 */
export function computeVariances(graph: ParentIndexes, ancestry: readonly number[]): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  const isParent = new Uint8Array(sireIndexes.length);
  ancestry.forEach((index) => {
    isParent[sireIndexes[index] ?? 0] = 1;
    isParent[damIndexes[index] ?? 0] = 1;
  });
  const parentIndexes = ancestry.filter((index) => isParent[index]);
  const coefficients = computeAncestryCoefficients(graph, parentIndexes);

  const variances = new Float64Array(sireIndexes.length);
  ancestry.forEach((index) => {
    variances[index] = getVariance(coefficients, sireIndexes[index] ?? 0, damIndexes[index] ?? 0);
  });
  return variances;
}

/**
 * Returns the COI of each of `animals`, which can be in any order. A parent without a row is a founder. Throws an
 * error that names the ids of a cycle.
 */
export function computeInbreedingCoefficients(animals: readonly PedigreeRow<string>[]): Map<string, number> {
  const graph = buildPedigreeGraph(animals);
  const coefficients = computeAncestryCoefficients(graph, listIndexes(graph));
  return new Map(animals.map(({ id }) => [id, coefficients[getIndex(graph, id)] ?? 0]));
}
