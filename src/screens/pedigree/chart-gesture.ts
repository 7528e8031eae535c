import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  getDoubleTapTransform,
  getTranslationRanges,
  panChart,
  zoomChart,
  type ChartBounds,
  type ChartTransform,
} from '../../domain/pedigree/chart-viewport';

type SharedTransform = Readonly<Record<keyof ChartTransform, SharedValue<number>>>;

const ZOOM_TIMING = { duration: 240 };
const MAX_TAP_DISTANCE = 24;

function getTransform({ scale, translateX, translateY }: SharedTransform): ChartTransform {
  'worklet';
  return { scale: scale.get(), translateX: translateX.get(), translateY: translateY.get() };
}

export function setTransform({ scale, translateX, translateY }: SharedTransform, target: ChartTransform): void {
  'worklet';
  scale.set(target.scale);
  translateX.set(target.translateX);
  translateY.set(target.translateY);
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function animateTransform({ scale, translateX, translateY }: SharedTransform, target: ChartTransform): void {
  'worklet';
  scale.set(withTiming(target.scale, ZOOM_TIMING));
  translateX.set(withTiming(target.translateX, ZOOM_TIMING));
  translateY.set(withTiming(target.translateY, ZOOM_TIMING));
}

/** Composes pinch, pan and double tap. Attach the result to the viewport, whose coordinates the callbacks use. */
export function createChartGesture(sharedTransform: SharedTransform, bounds: ChartBounds): ComposedGesture {
  const { scale, translateX, translateY } = sharedTransform;

  const pinchGesture = Gesture.Pinch()
    .withTestId('pedigree-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      setTransform(sharedTransform, zoomChart(getTransform(sharedTransform), scaleChange, focalPoint, bounds));
    });

  const panGesture = Gesture.Pan()
    .withTestId('pedigree-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(scale);
      cancelAnimation(translateX);
      cancelAnimation(translateY);
    })
    .onChange(({ changeX, changeY }) => {
      setTransform(sharedTransform, panChart(getTransform(sharedTransform), { x: changeX, y: changeY }, bounds));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const ranges = getTranslationRanges(scale.get(), bounds);
      translateX.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      translateY.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    });

  const doubleTapGesture = Gesture.Tap()
    .withTestId('pedigree-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      animateTransform(sharedTransform, getDoubleTapTransform(getTransform(sharedTransform), { x, y }, bounds));
    });

  return Gesture.Race(Gesture.Simultaneous(pinchGesture, panGesture), doubleTapGesture);
}
