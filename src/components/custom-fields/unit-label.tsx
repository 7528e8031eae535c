import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The unit after an input. The input's accessibility label must name the unit too. */
export function UnitLabel({ unit }: { unit: string }): ReactElement {
  return (
    <Text aria-hidden color="textMuted" style={styles.unit}>
      {unit}
    </Text>
  );
}

const styles = StyleSheet.create({
  unit: { paddingStart: spacing.sm, paddingEnd: spacing.md },
});
