import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { spacing } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target and the accessibility element; the native switch only shows the value. */
export function SwitchRow({
  title,
  subtitle,
  leading,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={rowStyles.row}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ false: colors.chartEdge, true: colors.primary }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { marginVertical: -spacing.xs, pointerEvents: 'none' },
});
