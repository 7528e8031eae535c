import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from './use-colors';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** The pressed state: `opacity` suits buttons, `highlight` suits rows. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'opacity',
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useColors();
  const pressedStyle = feedback === 'highlight' ? { backgroundColor: colors.surfaceMuted } : styles.pressed;
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
