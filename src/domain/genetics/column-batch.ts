import { createRowArithmetic, type PackedRow, type RowArithmetic } from './packed-row';
import type { ParentIndexes } from './pedigree-graph';

/** A row for each animal, by index. An animal that no pass has reached has none. */
export type PackedRows = (PackedRow | undefined)[];

/** Columns that go through a pass together. Each belongs to one animal. */
export interface ColumnBatch extends RowArithmetic {
  /** The column of each animal of the batch, by index. */
  readonly columns: readonly (number | undefined)[];
  /** Returns the rows from which a pass starts: each animal of the batch has 1 in its own column. */
  readonly createUnitRows: () => PackedRows;
  /** The step of a backward pass: adds half of `row` to the row of each known parent of `index`. */
  readonly addHalfToParents: (rows: PackedRows, index: number, row: PackedRow) => void;
  /** The step of a forward pass: returns the mean of the rows of the parents of `index`. */
  readonly getParentMean: (rows: PackedRows, index: number) => PackedRow;
}

/** `animalIndexes` get a column each, in their order. There must be at most `countColumns(depth)` of them. */
export function createColumnBatch(
  { sireIndexes, damIndexes }: ParentIndexes,
  animalIndexes: readonly number[],
  depth: number,
): ColumnBatch {
  const arithmetic = createRowArithmetic(depth);
  const { createUnitRow, halveRow } = arithmetic;

  function mapColumns<Value>(getValue: (column: number) => Value): (Value | undefined)[] {
    const values = new Array<Value | undefined>(sireIndexes.length).fill(undefined);
    animalIndexes.forEach((index, column) => {
      values[index] = getValue(column);
    });
    return values;
  }

  function addHalfToParents(rows: PackedRows, index: number, row: PackedRow): void {
    const halvedRow = halveRow(row);
    const sireIndex = sireIndexes[index];
    const damIndex = damIndexes[index];
    if (sireIndex) rows[sireIndex] = (rows[sireIndex] ?? 0n) + halvedRow;
    if (damIndex) rows[damIndex] = (rows[damIndex] ?? 0n) + halvedRow;
  }

  return {
    ...arithmetic,
    columns: mapColumns((column) => column),
    createUnitRows: () => mapColumns(createUnitRow),
    addHalfToParents,
    getParentMean: (rows, index) =>
      halveRow((rows[sireIndexes[index] ?? 0] ?? 0n) + (rows[damIndexes[index] ?? 0] ?? 0n)),
  };
}
