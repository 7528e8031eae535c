import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { type ColorName, radii, sizes, spacing, toneColorNames } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';
import { useIsLargeText } from './use-is-large-text';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: toneColorNames.primary,
  plain: { foreground: 'primary' },
  danger: toneColorNames.danger,
};

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return variant === 'plain' ? { foreground: 'textMuted' } : toneColorNames.neutral;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = isDisabled ? getDisabledColors(variant) : VARIANT_COLORS[variant];
  // Beside a wrapped label the icon would be detached from it.
  const isIconVisible = !useIsLargeText() && !isBusy;
  const isInactive = isDisabled || isBusy;
  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isInactive}
      onPress={onPress}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isInactive && styles.inactive,
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && isIconVisible ? <Icon icon={icon} size={20} color={foreground} /> : null}
      <Text variant={background ? 'bodyStrong' : 'bodyMedium'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  plain: { minHeight: sizes.touchTarget },
  inactive: { opacity: 0.8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
