import { layOutRow } from './lay-out-row';

const ROW = { left: 0, top: 0, width: 210, height: 10 };

/** Returns the widths of blocks that need `minimumWidths` at every density, or undefined if they do not fit. */
function getBlockWidths(minimumWidths) {
  const blocks = minimumWidths.map((minimumWidth) => ({
    widthWeight: 1,
    layOutContent: (frame) => (frame.width < minimumWidth ? null : () => [{ kind: 'box', frame }]),
  }));
  return layOutRow(blocks, ROW, 10)?.map(({ frame }) => Math.round(frame.width));
}

test('gives blocks their preferred widths if their content fits', () => {
  expect(getBlockWidths([20, 90])).toEqual([100, 100]);
});

test('widens a block by narrowing its neighbour', () => {
  expect(getBlockWidths([20, 150])).toEqual([50, 150]);
});

test('returns null if the blocks need more than the row', () => {
  expect(getBlockWidths([60, 150])).toBeUndefined();
});
