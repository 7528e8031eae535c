// The functions with a 'worklet' directive are called by gestures on the UI thread.
import type { Point, Size } from './geometry';

/** Maps a chart point to the viewport: `viewportPoint = chartPoint * scale + translate`. */
export interface ChartTransform {
  readonly scale: number;
  readonly translateX: number;
  readonly translateY: number;
}

export interface ChartBounds {
  readonly chartSize: Size;
  readonly viewportSize: Size;
}

const MIN_SCALE = 0.3;
const MAX_SCALE = 3;
const MIN_READABLE_SCALE = 0.75;
/** With a larger factor, a phone would open the chart with both parents outside the viewport. */
const MAX_FONT_SCALE = 1.4;
const DOUBLE_TAP_SCALE = 1.5;

function clampValue(value: number, [minimum, maximum]: readonly [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns, per axis, the translations at which a larger chart covers the viewport and a smaller one is inside it. */
export function getTranslationRanges(
  scale: number,
  { chartSize, viewportSize }: ChartBounds,
): Record<keyof Point, [number, number]> {
  'worklet';
  const freeWidth = viewportSize.width - chartSize.width * scale;
  const freeHeight = viewportSize.height - chartSize.height * scale;
  return {
    x: [Math.min(freeWidth, 0), Math.max(freeWidth, 0)],
    y: [Math.min(freeHeight, 0), Math.max(freeHeight, 0)],
  };
}

function clampTranslation({ scale, translateX, translateY }: ChartTransform, bounds: ChartBounds): ChartTransform {
  'worklet';
  const ranges = getTranslationRanges(scale, bounds);
  return { scale, translateX: clampValue(translateX, ranges.x), translateY: clampValue(translateY, ranges.y) };
}

export function panChart(transform: ChartTransform, offset: Point, bounds: ChartBounds): ChartTransform {
  'worklet';
  const translateX = transform.translateX + offset.x;
  const translateY = transform.translateY + offset.y;
  return clampTranslation({ scale: transform.scale, translateX, translateY }, bounds);
}

/** Multiplies the scale by `scaleFactor`. The chart point under `focalPoint` stays there as far as `bounds` allow. */
export function zoomChart(
  transform: ChartTransform,
  scaleFactor: number,
  focalPoint: Point,
  bounds: ChartBounds,
): ChartTransform {
  'worklet';
  const scale = clampValue(transform.scale * scaleFactor, [MIN_SCALE, MAX_SCALE]);
  const appliedFactor = scale / transform.scale;
  const translateX = focalPoint.x - (focalPoint.x - transform.translateX) * appliedFactor;
  const translateY = focalPoint.y - (focalPoint.y - transform.translateY) * appliedFactor;
  return clampTranslation({ scale, translateX, translateY }, bounds);
}

function getFitScale(contentSize: Size, viewportSize: Size): number {
  'worklet';
  return Math.min(viewportSize.width / contentSize.width, viewportSize.height / contentSize.height);
}

/** Centres the chart. A chart wider than the viewport is aligned to its left edge, where the root node is. */
function centerChart(scale: number, { chartSize, viewportSize }: ChartBounds): ChartTransform {
  'worklet';
  return {
    scale,
    translateX: Math.max((viewportSize.width - chartSize.width * scale) / 2, 0),
    translateY: (viewportSize.height - chartSize.height * scale) / 2,
  };
}

/** Returns the transform that shows the whole chart without enlarging it. */
export function getFitTransform(bounds: ChartBounds): ChartTransform {
  'worklet';
  return centerChart(clampValue(getFitScale(bounds.chartSize, bounds.viewportSize), [MIN_SCALE, 1]), bounds);
}

/** Zooms in about `tapPoint`, or fits the chart if it is already enlarged. */
export function getDoubleTapTransform(transform: ChartTransform, tapPoint: Point, bounds: ChartBounds): ChartTransform {
  'worklet';
  if (transform.scale >= DOUBLE_TAP_SCALE) return getFitTransform(bounds);
  return zoomChart(transform, DOUBLE_TAP_SCALE / transform.scale, tapPoint, bounds);
}

/**
 * Returns the transform that shows the whole chart, or else as much of `initialAreaSize`, at a readable scale.
 * Nodes have a fixed size, so the system's `fontScale` enlarges the whole chart instead of its text.
 */
export function getInitialTransform(initialAreaSize: Size, fontScale: number, bounds: ChartBounds): ChartTransform {
  const isReadableWhenFitted = getFitScale(bounds.chartSize, bounds.viewportSize) >= MIN_READABLE_SCALE;
  const shownSize = isReadableWhenFitted ? bounds.chartSize : initialAreaSize;
  const readableScale = clampValue(getFitScale(shownSize, bounds.viewportSize), [MIN_READABLE_SCALE, 1]);
  return centerChart(readableScale * clampValue(fontScale, [1, MAX_FONT_SCALE]), bounds);
}
