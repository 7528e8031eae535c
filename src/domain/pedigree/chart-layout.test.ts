import { getChartLayout } from './chart-layout';

function listFrames(generationCount) {
  return getChartLayout(generationCount).nodes.flatMap(({ frame, continueFrame }) =>
    continueFrame ? [frame, continueFrame] : [frame],
  );
}

function hasOverlap(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe.each([
  { generationCount: 3, nodeCount: 15 },
  { generationCount: 4, nodeCount: 31 },
  { generationCount: 5, nodeCount: 63 },
])('at $generationCount generations', ({ generationCount, nodeCount }) => {
  test(`has ${nodeCount} nodes`, () => {
    expect(getChartLayout(generationCount).nodes).toHaveLength(nodeCount);
  });

  test('no two frames overlap', () => {
    const frames = listFrames(generationCount);

    expect(frames.filter((frame) => frames.some((other) => other !== frame && hasOverlap(frame, other)))).toEqual([]);
  });

  test('every frame is inside the chart, where Android delivers touches', () => {
    const { width, height } = getChartLayout(generationCount).size;

    const outsideFrames = listFrames(generationCount).filter(
      (frame) =>
        frame.left < 0 || frame.top < 0 || frame.left + frame.width > width || frame.top + frame.height > height,
    );

    expect(outsideFrames).toEqual([]);
  });

  test('every frame is a 44-point touch target', () => {
    expect(listFrames(generationCount).filter(({ width, height }) => Math.min(width, height) < 44)).toEqual([]);
  });
});

test('centres the animal between its sire above and its dam below', () => {
  const [root, sire, dam] = getChartLayout(3).nodes;

  expect([sire.frame.top, root.frame.top, dam.frame.top]).toEqual([144, 304, 464]);
});

test('gives only the last generation continue buttons', () => {
  const continuedNodes = getChartLayout(3).nodes.filter(({ continueFrame }) => continueFrame);

  expect(continuedNodes.map(({ position }) => position)).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
});

test('passes the bracket behind a child whose column overlaps that of its parents', () => {
  expect(getChartLayout(3).edges[0]).toEqual({
    position: 1,
    bracketFrame: { left: 78, top: 176, width: 20, height: 320 },
    connectorFrame: null,
  });
});

test('connects a child to a bracket that is beside it', () => {
  expect(getChartLayout(3).edges[3]).toEqual({
    position: 4,
    bracketFrame: { left: 392, top: 56, width: 20, height: 80 },
    connectorFrame: { left: 376, top: 96, width: 16, height: 0 },
  });
});

test('limits the initial area to the grandparents', () => {
  expect(getChartLayout(4).initialAreaSize).toEqual({ width: 392, height: 696 });
});
