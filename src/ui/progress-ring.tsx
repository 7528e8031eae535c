import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getToneColors, spacing, type Tone } from './tokens';
import { useColors } from './use-colors';

const BASE_DIAMETER = 184;
const STROKE_WIDTH = 12;
const MAX_SCALE = 1.5;

interface ProgressRingProps {
  /** A fraction from 0 to 1. */
  progress: number;
  /** The accessibility label. It replaces `children` for a screen reader. */
  label: string;
  tone?: Tone;
  children: ReactNode;
}

/** A circular progress indicator around `children`. It grows with the system's text size. */
export function ProgressRing({ progress, label, tone = 'primary', children }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const diameter = BASE_DIAMETER * Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.border} />
        {progress > 0 ? (
          <Circle
            {...circleProps}
            stroke={getToneColors(colors, tone).foreground}
            strokeDasharray={[circumference * progress, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
