import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { type ColorName, radii, sizes } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
  /** The icon colour of the `plain` variant. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'primary',
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.primary }]}
    >
      <Icon icon={icon} size={isFilled ? 24 : 22} color={isFilled ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
