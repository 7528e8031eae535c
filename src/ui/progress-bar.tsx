import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, spacing, type Tone } from './tokens';
import { useColors } from './use-colors';

interface ProgressBarProps {
  /** A fraction, clamped to [0, 1]. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: getToneColors(colors, tone).foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
});
