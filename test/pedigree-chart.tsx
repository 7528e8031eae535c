import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Pressable } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp } from './render-app';

const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 392, height: 700 };

export async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

/** Call it before rendering an app that will show a chart. */
export function setUpChartMocks() {
  // React Native's Jest mock has a font scale of 2, which would double the initial scale.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  // Gesture handler mocks its buttons with TouchableNativeFeedback, which warns on Android without a native view.
  jest.spyOn(jest.requireActual('react-native'), 'TouchableNativeFeedback', 'get').mockReturnValue(Pressable);
}

/** Opens the pedigree of `animalId` in a viewport in which four generations start at scale 1. */
export async function renderPedigree(services, animalId) {
  setUpChartMocks();
  const app = await renderApp(services, `/pedigree/${animalId}`);
  fireEvent(await screen.findByTestId('pedigree-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT_LAYOUT } });
  await finishAnimations();
  return app;
}

/** Returns the `scale`, `translateX` and `translateY` that the chart is drawn with. */
export function getChartTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('pedigree-chart')).transform);
}

async function performGesture(testId, startEvent, endEvent) {
  fireGestureHandler(getByGestureTestId(testId), [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    { ...endEvent, state: State.ACTIVE },
    { ...endEvent, state: State.END },
  ]);
  await finishAnimations();
}

export function pinchChart(scale, focalPoint = { focalX: 200, focalY: 300 }) {
  return performGesture('pedigree-pinch', { ...focalPoint, scale: 1 }, { ...focalPoint, scale });
}

export function dragChart(endEvent) {
  const startEvent = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  return performGesture('pedigree-pan', startEvent, { ...startEvent, ...endEvent });
}

export function doubleTapChart(point) {
  return performGesture('pedigree-double-tap', point, point);
}
