/**
 * Arithmetic on rows of fixed-point values, stored side by side in one bigint. The phone runs JavaScript on an
 * interpreter, where one step of a loop costs as much as adding dozens of such values natively.
 *
 * Column 0 has the lowest bits. With 4 fraction bits, the row [¼, 1] is 01.0000 00.0100, and shifting it right by one
 * bit gives [⅛, ½].
 *
 * Each value in a pedigree is a sum over pairs of lines, halved at each parent link. If no line has more than `depth`
 * links, 2·depth fraction bits hold every value exactly, so a shift never moves a set bit into the next column. A sum or
 * a product may overflow into the next column, because the exact shift that follows it restores the boundary.
 *
 * In a deeper pedigree than `MAX_EXACT_DEPTH`, values are rounded down instead: guard bits between the columns receive
 * the excess bits, and a mask clears them.
 */

/** A row of values in [0, 4). Rows are added with `+`, and `0n` is the row of zeros. */
export type PackedRow = bigint;

export interface RowArithmetic {
  /** Returns the row that has 1 in `column` and 0 elsewhere. */
  readonly createUnitRow: (column: number) => PackedRow;
  readonly getValue: (row: PackedRow, column: number) => number;
  readonly halveRow: (row: PackedRow) => PackedRow;
  /** `factor` must be at most 1. A negative factor, which is the rounding error of a 0, counts as 0. */
  readonly scaleRow: (row: PackedRow, factor: number) => PackedRow;
}

interface ColumnFormat {
  readonly guardBitCount: number;
  readonly fractionBitCount: number;
}

/** Bounds the memory for each animal at 1 KiB. Hermes limits a bigint to 8 KiB. */
const ROW_BIT_COUNT = 8192;
const INTEGER_BIT_COUNT = 2;
/** The greatest depth at which a value also fits a `number` exactly. */
const MAX_EXACT_DEPTH = 26;
const ROUNDED_FORMAT: ColumnFormat = { guardBitCount: 60, fractionBitCount: 60 };

function getColumnFormat(depth: number): ColumnFormat {
  return depth <= MAX_EXACT_DEPTH ? { guardBitCount: 0, fractionBitCount: 2 * depth } : ROUNDED_FORMAT;
}

function createRowMask(valueBitCount: number, columnBitCount: number): bigint {
  const valueMask = (1n << BigInt(valueBitCount)) - 1n;
  let rowMask = 0n;
  for (let offset = 0; offset < ROW_BIT_COUNT; offset += columnBitCount) rowMask |= valueMask << BigInt(offset);
  return rowMask;
}

/** Returns the number of values that a row of `createRowArithmetic(depth)` holds. */
export function countColumns(depth: number): number {
  const { guardBitCount, fractionBitCount } = getColumnFormat(depth);
  return Math.floor(ROW_BIT_COUNT / (guardBitCount + INTEGER_BIT_COUNT + fractionBitCount));
}

/** Returns the arithmetic for animals whose longest line to a founder has at most `depth` parent links. */
export function createRowArithmetic(depth: number): RowArithmetic {
  const { guardBitCount, fractionBitCount } = getColumnFormat(depth);
  const valueBitCount = INTEGER_BIT_COUNT + fractionBitCount;
  const columnBitCount = guardBitCount + valueBitCount;
  const rowMask = guardBitCount === 0 ? null : createRowMask(valueBitCount, columnBitCount);
  const fractionShift = BigInt(fractionBitCount);
  const scale = 2 ** fractionBitCount;

  function shiftRow(row: PackedRow, shift: bigint): PackedRow {
    return rowMask === null ? row >> shift : (row >> shift) & rowMask;
  }

  return {
    createUnitRow: (column) => 1n << BigInt(column * columnBitCount + fractionBitCount),
    getValue: (row, column) => Number(BigInt.asUintN(valueBitCount, row >> BigInt(column * columnBitCount))) / scale,
    halveRow: (row) => shiftRow(row, 1n),
    scaleRow: (row, factor) => (factor > 0 ? shiftRow(row * BigInt(Math.floor(factor * scale)), fractionShift) : 0n),
  };
}
