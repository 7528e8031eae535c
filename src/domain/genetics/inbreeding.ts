/**
 * Wright's coefficient of inbreeding (COI) by the indirect method: the relationship column of a sire gives the COI of
 * all his offspring. The columns are computed in batches, each restricted to the ancestors of its sires and their mates.
 *
 * Sargolzaei, M., Iwaisaki, H. and Colleau, J.-J. (2005). A fast algorithm for computing inbreeding coefficients in
 * large populations. Journal of Animal Breeding and Genetics 122, 325–331.
 */
import { type ColumnBatch, createColumnBatch, type RowTable } from './column-batch';
import { getVariance, UNKNOWN_PARENT_COEFFICIENT } from './gene-flow';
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

/** The backward pass. Returns the gene fractions of the batch's sires, with a row for each animal that is needed. */
function traceGeneFractions(graph: ParentIndexes, batch: ColumnBatch, ancestry: readonly number[]): RowTable {
  const { sireIndexes, damIndexes } = graph;
  const { columns, passToParents } = batch;
  const rows = batch.createUnitTable();
  for (let position = ancestry.length - 1; position >= 0; position--) {
    const index = ancestry[position] ?? 0;
    if (columns[sireIndexes[index] ?? 0] !== undefined) rows[damIndexes[index] ?? 0] ??= 0n;
    const fractions = rows[index];
    if (fractions !== undefined) passToParents(rows, index, fractions);
  }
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
  for (let position = 0; position < ancestry.length; position++) {
    const index = ancestry[position] ?? 0;
    const sireColumn = columns[sireIndexes[index] ?? 0];
    if (sireColumn !== undefined) coefficients[index] = getValue(rows[damIndexes[index] ?? 0] ?? 0n, sireColumn) / 2;
    const fractions = rows[index];
    if (fractions === undefined) continue;
    rows[index] = getParentMean(rows, index) + scaleRow(fractions, getVariance(graph, coefficients, index));
  }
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

/** Like `computeAncestryCoefficients`, but only for the parents of members, which is all that `getVariance` needs. */
export function computeParentCoefficients(graph: ParentIndexes, ancestry: readonly number[]): Float64Array {
  const { sireIndexes, damIndexes } = graph;
  const isParent = new Uint8Array(sireIndexes.length);
  ancestry.forEach((index) => {
    isParent[sireIndexes[index] ?? 0] = 1;
    isParent[damIndexes[index] ?? 0] = 1;
  });
  const parentIndexes = ancestry.filter((index) => isParent[index]);
  return computeAncestryCoefficients(graph, parentIndexes);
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
