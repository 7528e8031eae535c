export interface PedigreeRow<Id> {
  readonly id: Id;
  readonly sireId: Id | null;
  readonly damId: Id | null;
}

/** The index of an unknown parent. Animals are numbered from 1, so an array can hold a neutral value for it. */
export const UNKNOWN_INDEX = 0;

/** The parents of each animal, by index. Every animal has a higher index than its parents. */
export interface ParentIndexes {
  readonly sireIndexes: Int32Array;
  readonly damIndexes: Int32Array;
}

export interface PedigreeGraph<Id> extends ParentIndexes {
  /** The id at `UNKNOWN_INDEX` is null. */
  readonly ids: readonly (Id | null)[];
  readonly indexesById: ReadonlyMap<Id | null, number>;
}

/** The two parents of an animal or of a planned litter. */
export interface ParentPair {
  readonly sireIndex: number;
  readonly damIndex: number;
}

function createCycleError(path: readonly PedigreeRow<string | number>[]): Error {
  const ids = path.map(({ id }) => id);
  const cycleStart = ids.slice(0, -1).findLastIndex((id) => id === ids.at(-1));
  return new Error(`The pedigree has a cycle: ${ids.slice(cycleStart).join(' -> ')}.`);
}

/**
 * Numbers the animals so that parents precede their offspring. `rows` can be in any order, and a parent without a row
 * is a founder. Of two rows with one id, the later applies. Throws if an animal is its own ancestor.
 */
export function buildPedigreeGraph<Id extends string | number>(rows: readonly PedigreeRow<Id>[]): PedigreeGraph<Id> {
  const rowsById = new Map<Id, PedigreeRow<Id>>();
  rows.forEach((row) => rowsById.set(row.id, row));
  const indexesById = new Map<Id | null, number>([[null, UNKNOWN_INDEX]]);
  const sireIndexes = [UNKNOWN_INDEX];
  const damIndexes = [UNKNOWN_INDEX];

  // A depth-first search. Each entry of `path` waits for the index of the next one, which is its parent.
  const path: PedigreeRow<Id>[] = [];
  rowsById.forEach((firstRow) => {
    let row = indexesById.has(firstRow.id) ? undefined : firstRow;
    while (row) {
      const sireIndex = indexesById.get(row.sireId);
      const damIndex = indexesById.get(row.damId);
      if (sireIndex === undefined || damIndex === undefined) {
        // Null always has an index.
        const parentId = (sireIndex === undefined ? row.sireId : row.damId) as Id;
        path.push(row);
        // A path with more entries than there are rows repeats one of them.
        if (path.length > rows.length) throw createCycleError(path);
        row = rowsById.get(parentId) ?? { id: parentId, sireId: null, damId: null };
      } else {
        const index = sireIndexes.length;
        indexesById.set(row.id, index);
        sireIndexes[index] = sireIndex;
        damIndexes[index] = damIndex;
        row = path.pop();
      }
    }
  });
  return {
    ids: [...indexesById.keys()],
    indexesById,
    sireIndexes: new Int32Array(sireIndexes),
    damIndexes: new Int32Array(damIndexes),
  };
}

/** Returns `UNKNOWN_INDEX` if `id` is null or not in `graph`. */
export function getIndex<Id>(graph: PedigreeGraph<Id>, id: Id | null): number {
  return graph.indexesById.get(id) ?? UNKNOWN_INDEX;
}

/** Returns null for `UNKNOWN_INDEX`. */
export function getId<Id>(graph: PedigreeGraph<Id>, index: number): Id | null {
  return graph.ids[index] ?? null;
}

/** Returns the index of every animal that `isIncluded` accepts, with parents before their offspring. */
export function listIndexes(graph: ParentIndexes, isIncluded: (index: number) => boolean = () => true): number[] {
  const indexes: number[] = [];
  const indexCount = graph.sireIndexes.length;
  for (let index = 1; index < indexCount; index++) {
    if (isIncluded(index)) indexes.push(index);
  }
  return indexes;
}

export function getParents({ sireIndexes, damIndexes }: ParentIndexes, index: number): ParentPair {
  return { sireIndex: sireIndexes[index] ?? UNKNOWN_INDEX, damIndex: damIndexes[index] ?? UNKNOWN_INDEX };
}

export function listKnownParents({ sireIndex, damIndex }: ParentPair): number[] {
  return [sireIndex, damIndex].filter((index) => index !== UNKNOWN_INDEX);
}

export function isFounder({ sireIndexes, damIndexes }: ParentIndexes, index: number): boolean {
  return sireIndexes[index] === UNKNOWN_INDEX && damIndexes[index] === UNKNOWN_INDEX;
}

/**
 * Groups `ancestry` by depth: the number of parent links in an animal's longest line to a founder. `ancestry` must
 * contain every ancestor of its members, with parents before their offspring.
 */
export function groupByDepth({ sireIndexes, damIndexes }: ParentIndexes, ancestry: readonly number[]): number[][] {
  const depths = new Int32Array(sireIndexes.length);
  depths[UNKNOWN_INDEX] = -1;
  const indexesByDepth: number[][] = [];
  ancestry.forEach((index) => {
    const depth = 1 + Math.max(depths[sireIndexes[index] ?? 0] ?? 0, depths[damIndexes[index] ?? 0] ?? 0);
    depths[index] = depth;
    (indexesByDepth[depth] ??= []).push(index);
  });
  return indexesByDepth;
}
