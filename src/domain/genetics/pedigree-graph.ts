export interface PedigreeRow<Id> {
  readonly id: Id;
  readonly sireId: Id | null;
  readonly damId: Id | null;
}

/** The index of an unknown parent. Animals are numbered from 1, so the loops need no test for a missing parent. */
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

function createCycleError(path: readonly (string | number)[]): Error {
  const repeatedId = path.at(-1);
  const cycleStart = path.slice(0, -1).findLastIndex((id) => id === repeatedId);
  return new Error(`The pedigree has a cycle: ${path.slice(cycleStart).join(' -> ')}.`);
}

/**
 * Numbers the animals so that parents precede their offspring. `rows` can be in any order, and a parent without a row
 * is a founder. Throws if an animal is its own ancestor.
 */
export function buildPedigreeGraph<Id extends string | number>(rows: readonly PedigreeRow<Id>[]): PedigreeGraph<Id> {
  const rowsById = new Map<Id, PedigreeRow<Id>>();
  for (const row of rows) rowsById.set(row.id, row);
  const indexesById = new Map<Id | null, number>([[null, UNKNOWN_INDEX]]);
  const sireIndexes = [UNKNOWN_INDEX];
  const damIndexes = [UNKNOWN_INDEX];

  // A depth-first search. Each entry of `path` is a parent of the previous entry and has no index yet.
  const path: Id[] = [];
  for (const row of rows) {
    if (!indexesById.has(row.id)) path.push(row.id);
    for (let id = path.pop(); id !== undefined; id = path.pop()) {
      const { sireId = null, damId = null } = rowsById.get(id) ?? {};
      const sireIndex = indexesById.get(sireId);
      const damIndex = indexesById.get(damId);
      if (sireId !== null && sireIndex === undefined) {
        path.push(id, sireId);
      } else if (damId !== null && damIndex === undefined) {
        path.push(id, damId);
      } else {
        indexesById.set(id, sireIndexes.length);
        sireIndexes.push(sireIndex ?? UNKNOWN_INDEX);
        damIndexes.push(damIndex ?? UNKNOWN_INDEX);
      }
      // Without a cycle, a path holds at most every row and one founder that has no row.
      if (path.length > rows.length + 1) throw createCycleError(path);
    }
  }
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

export function getParents({ sireIndexes, damIndexes }: ParentIndexes, index: number): ParentPair {
  return { sireIndex: sireIndexes[index] ?? UNKNOWN_INDEX, damIndex: damIndexes[index] ?? UNKNOWN_INDEX };
}

export function listKnownParents({ sireIndex, damIndex }: ParentPair): number[] {
  return [sireIndex, damIndex].filter((index) => index !== UNKNOWN_INDEX);
}

export function isFounder({ sireIndexes, damIndexes }: ParentIndexes, index: number): boolean {
  return sireIndexes[index] === UNKNOWN_INDEX && damIndexes[index] === UNKNOWN_INDEX;
}
