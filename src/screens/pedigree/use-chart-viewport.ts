import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import type { ChartLayout } from '../../domain/pedigree/chart-layout';
import { getFitTransform, getInitialTransform } from '../../domain/pedigree/chart-viewport';
import { animateTransform, createChartGesture, setTransform } from './chart-gesture';

interface ChartViewport {
  readonly gesture: ComposedGesture;
  /** Requires a transform origin at the chart's top left corner. */
  readonly chartStyle: AnimatedStyle<ViewStyle>;
  readonly measureViewport: (event: LayoutChangeEvent) => void;
  readonly fitChart: () => void;
}

/** Holds the chart's zoom and pan in shared values, so that gestures cause no React render. */
export function useChartViewport({ size: chartSize, initialAreaSize }: ChartLayout): ChartViewport {
  const { fontScale } = useWindowDimensions();
  const [{ width, height }, setViewportSize] = useState({ width: 0, height: 0 });
  const bounds = useMemo(() => ({ chartSize, viewportSize: { width, height } }), [chartSize, width, height]);

  const opacity = useSharedValue(0);
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const sharedTransform = useMemo(() => ({ scale, translateX, translateY }), [scale, translateX, translateY]);
  const gesture = useMemo(() => createChartGesture(sharedTransform, bounds), [sharedTransform, bounds]);

  // The chart is transparent until the viewport is measured, so its first visible frame has the initial transform.
  const resetTransform = useEffectEvent(() => {
    setTransform(sharedTransform, getInitialTransform(initialAreaSize, fontScale, bounds));
    opacity.set(1);
  });
  // A change of `height` alone, such as a new row in the footer, keeps the zoom.
  useEffect(() => {
    if (width > 0) resetTransform();
  }, [chartSize, width]);

  const chartStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: scale.get() }],
  }));

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden under another one can report an empty frame, which must not reset the transform.
    if (layout.width > 0) setViewportSize(layout);
  }

  function fitChart(): void {
    animateTransform(sharedTransform, getFitTransform(bounds));
  }

  return { gesture, chartStyle, measureViewport, fitChart };
}
