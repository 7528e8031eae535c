import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { radii } from './tokens';
import { useColors } from './use-colors';

interface SelectionIndicatorProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Only shows the state. The row around it is the control. */
export function SelectionIndicator({ role, isSelected }: SelectionIndicatorProps): ReactElement {
  const colors = useColors();
  const indicatorColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.chartEdge };
  return (
    <View style={[styles.indicator, role === 'radio' && styles.radio, indicatorColors]}>
      {isSelected ? <Icon icon={Check} size={16} color="onPrimary" /> : null}
    </View>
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
