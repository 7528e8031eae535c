import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';
import { useSurfaceStyle } from './use-surface-style';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** The colour of a dot that is shown while there is no `icon`. */
  dotColor?: string;
}

/** The touch target is taller than the visible chip, so wrapped rows of chips need no row gap. */
export function Chip({ label, isSelected, onPress, icon, dotColor }: ChipProps): ReactElement {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View
        style={[
          surfaceStyle,
          styles.chip,
          isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
        ]}
      >
        {icon ? <Icon icon={icon} size={16} color={color} /> : null}
        {dotColor && !icon ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
        <Text variant="control" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 10, height: 10, margin: 3, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
