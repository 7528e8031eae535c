import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Frame } from '../../domain/pedigree/geometry';
import { radii, type ColorName } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface ChartButtonProps {
  frame: Frame;
  label: string;
  /** What the button shows besides `label`. A screen reader speaks it even if hints are off. */
  details?: string;
  hint?: string;
  backgroundColor: ColorName;
  onPress: () => void;
  children: ReactElement;
}

/**
 * A button inside the transformed chart. `BaseButton` is hit-tested natively and shows its pressed state without a
 * React render. `Pressable` measures itself in JavaScript, and on Android can miss a transform set on the UI thread.
 */
export function ChartButton({
  frame,
  label,
  details,
  hint,
  backgroundColor,
  onPress,
  children,
}: ChartButtonProps): ReactElement {
  const colors = useColors();
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.6 : 1 }));
  return (
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: details }}
      accessibilityHint={hint}
      rippleColor={colors.border}
      onActiveStateChange={(isActive) => isPressed.set(isActive)}
      onPress={onPress}
      style={[frame, styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      <Animated.View style={[styles.content, pressedStyle]}>{children}</Animated.View>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.button },
  content: { flex: 1 },
});
