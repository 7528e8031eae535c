import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

/** Keeps four short labels on one row. */
const MAX_LABEL_FONT_SCALE = 1.5;

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessibility label of the group. */
  label: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.input },
  touchTarget: { flexGrow: 1, minWidth: sizes.touchTarget, maxWidth: '100%', padding: SEGMENT_INSET },
  segment: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * SEGMENT_INSET,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - SEGMENT_INSET,
  },
  label: { textAlign: 'center' },
});
