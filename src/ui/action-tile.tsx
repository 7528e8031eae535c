import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';
import { useIsLargeText } from './use-is-large-text';
import { useSurfaceStyle } from './use-surface-style';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Set for a tile that is one of several choices; omit for an action. */
  isSelected?: boolean;
}

/** Tiles in one row share its width equally. With large text, at most two fit a row. */
export function ActionTile({ icon, label, onPress, isSelected }: ActionTileProps): ReactElement {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const isLargeText = useIsLargeText();
  const color = isSelected === false ? 'text' : 'primary';
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        surfaceStyle,
        styles.tile,
        isLargeText && styles.wideTile,
        isSelected && { backgroundColor: colors.primaryMuted, borderColor: colors.primary },
      ]}
    >
      <Icon icon={icon} size={26} color={color} />
      <Text variant="captionMedium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 68,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
  },
  wideTile: { minWidth: '48%' },
  label: { maxWidth: '100%', textAlign: 'center' },
});
