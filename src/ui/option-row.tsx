import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { radii } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  subtitle,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const colors = useColors();
  const indicatorColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.chartEdge };
  return (
    <Touchable role={role} aria-checked={isSelected} feedback="highlight" onPress={onPress} style={rowStyles.row}>
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <View style={[styles.indicator, role === 'radio' && styles.radio, indicatorColors]}>
        {isSelected ? <Icon icon={Check} size={16} color="onPrimary" /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 6,
  },
  radio: { borderRadius: radii.pill },
});
