import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';

import type { Frame } from '../../domain/pedigree/geometry';
import { radii, type ColorName } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface ChartButtonProps {
  frame: Frame;
  label: string;
  hint?: string;
  backgroundColor: ColorName;
  onPress: () => void;
  children: ReactElement;
}

/**
 * A button inside the transformed chart. `RectButton` is hit-tested natively and shows its pressed state without a
 * React render. `Pressable` measures itself in JavaScript, and on Android can miss a transform set on the UI thread.
 */
export function ChartButton({
  frame,
  label,
  hint,
  backgroundColor,
  onPress,
  children,
}: ChartButtonProps): ReactElement {
  const colors = useColors();
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityHint={hint}
      underlayColor={colors.text}
      rippleColor={colors.border}
      onPress={onPress}
      style={[frame, styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      {children}
    </RectButton>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.button },
});
