import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/use-services';
import { Icon, type IconComponent } from '../../ui/icon';
import { rowStyles } from '../../ui/row-styles';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface SegmentedRowProps<Value> {
  icon: IconComponent;
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The control moves below the label, at full width, when they do not fit side by side. */
export function SegmentedRow<Value extends string | number>({
  icon,
  onChange,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  const { haptics } = useServices();

  function changeValue(value: Value): void {
    haptics.playFeedback('selection');
    onChange(value);
  }

  return (
    <View style={[rowStyles.row, styles.row]}>
      <View aria-hidden style={styles.label}>
        <Icon icon={icon} color="primary" />
        <Text style={styles.labelText}>{controlProps.label}</Text>
      </View>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} onChange={changeValue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingEnd: spacing.md },
  label: { flexGrow: 1000, flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  labelText: { flexShrink: 1 },
  control: { flexGrow: 1 },
});
