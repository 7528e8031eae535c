import {
  getDoubleTapTransform,
  getFitTransform,
  getInitialTransform,
  getTranslationRanges,
  panChart,
  zoomChart,
} from './chart-viewport';

const BOUNDS = { chartSize: { width: 800, height: 1000 }, viewportSize: { width: 400, height: 600 } };
const TRANSFORM = { scale: 1, translateX: -100, translateY: -200 };
const FOCAL_POINT = { x: 200, y: 300 };

describe('zoomChart', () => {
  test('keeps the chart point under the focal point', () => {
    expect(zoomChart(TRANSFORM, 2, FOCAL_POINT, BOUNDS)).toEqual({ scale: 2, translateX: -400, translateY: -700 });
  });

  test('clamps the scale to 3', () => {
    expect(zoomChart(TRANSFORM, 10, FOCAL_POINT, BOUNDS)).toEqual({ scale: 3, translateX: -700, translateY: -1200 });
  });

  test('clamps the scale to 0.3', () => {
    expect(zoomChart(TRANSFORM, 0.01, FOCAL_POINT, BOUNDS).scale).toBe(0.3);
  });

  test('keeps a reduced chart inside the viewport', () => {
    expect(zoomChart(TRANSFORM, 0.4, { x: 0, y: 0 }, BOUNDS)).toEqual({ scale: 0.4, translateX: 0, translateY: 0 });
  });
});

describe('panChart', () => {
  test('adds the offset to the translation', () => {
    expect(panChart(TRANSFORM, { x: 30, y: -50 }, BOUNDS)).toEqual({ scale: 1, translateX: -70, translateY: -250 });
  });

  test('stops at the top left corner', () => {
    expect(panChart(TRANSFORM, { x: 900, y: 900 }, BOUNDS)).toEqual({ scale: 1, translateX: 0, translateY: 0 });
  });

  test('stops at the bottom right corner', () => {
    expect(panChart(TRANSFORM, { x: -900, y: -900 }, BOUNDS)).toEqual({ scale: 1, translateX: -400, translateY: -400 });
  });
});

test('getTranslationRanges lets a chart smaller than the viewport move within it', () => {
  expect(getTranslationRanges(0.4, BOUNDS)).toEqual({ x: [0, 80], y: [0, 200] });
});

describe('getFitTransform', () => {
  test('centres the whole chart', () => {
    expect(getFitTransform(BOUNDS)).toEqual({ scale: 0.5, translateX: 0, translateY: 50 });
  });

  test('does not enlarge a chart smaller than the viewport', () => {
    const tabletBounds = { ...BOUNDS, viewportSize: { width: 1000, height: 1300 } };

    expect(getFitTransform(tabletBounds)).toEqual({ scale: 1, translateX: 100, translateY: 150 });
  });
});

describe('getDoubleTapTransform', () => {
  test('zooms in about the tap point', () => {
    const expected = { scale: 1.5, translateX: -250, translateY: -450 };

    expect(getDoubleTapTransform(TRANSFORM, FOCAL_POINT, BOUNDS)).toEqual(expected);
  });

  test('fits an enlarged chart', () => {
    expect(getDoubleTapTransform({ ...TRANSFORM, scale: 1.5 }, FOCAL_POINT, BOUNDS).scale).toBe(0.5);
  });
});

describe('getInitialTransform', () => {
  test('fits the initial area at the left edge', () => {
    const expected = { scale: 0.8, translateX: 0, translateY: -100 };

    expect(getInitialTransform({ width: 500, height: 500 }, 1, BOUNDS)).toEqual(expected);
  });

  test('fits the whole chart where it stays readable', () => {
    const tabletBounds = { ...BOUNDS, viewportSize: { width: 720, height: 1000 } };

    expect(getInitialTransform({ width: 500, height: 500 }, 1, tabletBounds).scale).toBe(0.9);
  });

  test('stays readable when the initial area does not fit', () => {
    expect(getInitialTransform({ width: 800, height: 1000 }, 1, BOUNDS).scale).toBe(0.75);
  });

  test('multiplies the scale by the font scale', () => {
    expect(getInitialTransform({ width: 500, height: 500 }, 1.25, BOUNDS).scale).toBe(1);
  });

  test('limits the font scale to 1.4', () => {
    expect(getInitialTransform({ width: 400, height: 500 }, 2, BOUNDS).scale).toBe(1.4);
  });
});
