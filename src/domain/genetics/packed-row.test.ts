import { countColumns, createRowArithmetic } from './packed-row';

describe.each([2, 26, 27])('at depth %d', (depth) => {
  const { createUnitRow, getValue, halveRow, scaleRow } = createRowArithmetic(depth);
  const columns = [0, 1, 2, countColumns(depth) - 1];
  const row = createUnitRow(0) + createUnitRow(2) + createUnitRow(2) + createUnitRow(columns[3]);

  function listValues(packedRow) {
    return columns.map((column) => getValue(packedRow, column));
  }

  test('adding rows adds each column', () => {
    expect(listValues(row)).toEqual([1, 0, 2, 1]);
  });

  test('halveRow halves each column', () => {
    expect(listValues(halveRow(row))).toEqual([0.5, 0, 1, 0.5]);
  });

  test('scaleRow multiplies each column', () => {
    expect(listValues(scaleRow(row, 0.4375))).toEqual([0.4375, 0, 0.875, 0.4375]);
  });

  test('scaleRow treats a negative factor as 0', () => {
    expect(scaleRow(row, -1e-17)).toBe(0n);
  });
});

test('in a deep pedigree, a rounded value leaves the next column unchanged', () => {
  const { createUnitRow, getValue, halveRow, scaleRow } = createRowArithmetic(100);
  let row = createUnitRow(1);

  for (let step = 0; step < 30; step++) row = halveRow(scaleRow(row, 0.7));

  expect(getValue(row, 0)).toBe(0);
});
