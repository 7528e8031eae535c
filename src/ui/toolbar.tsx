import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { MAX_HEADER_FONT_SCALE, Text } from './text';
import { radii, spacing } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

/** A row of `ToolbarButton`s below a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View role="toolbar" style={[styles.toolbar, { backgroundColor: colors.primary }]}>
      {children}
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolbarButton({ icon, label, ...touchableProps }: ToolbarButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon icon={icon} color="onPrimary" />
      <Text
        variant="captionMedium"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '28%',
    padding: spacing.sm,
  },
  label: { textAlign: 'center' },
});
