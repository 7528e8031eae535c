import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useSurfaceStyle } from '../../ui/use-surface-style';

export interface AnswerOption {
  readonly value: string;
  readonly label: string;
  readonly caption?: string;
}

interface AnswerTilesProps {
  /** The accessibility label of the group. */
  label: string;
  options: readonly AnswerOption[];
  value: string;
  onChange: (value: string) => void;
}

/** Unlike a segmented control, these look pressable while none is selected. */
export function AnswerTiles({ label, options, value, onChange }: AnswerTilesProps): ReactElement {
  const { primary, primaryMuted } = useColors();
  const surfaceStyle = useSurfaceStyle();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[surfaceStyle, styles.tile, isSelected && { borderColor: primary, backgroundColor: primaryMuted }]}
          >
            <Text variant={isSelected ? 'bodyStrong' : 'bodyMedium'} color={isSelected ? 'primary' : 'text'}>
              {option.label}
            </Text>
            {option.caption ? (
              <Text variant="caption" color={isSelected ? 'primary' : 'textMuted'}>
                {option.caption}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
