import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type ColorName, spacing, type TextVariant } from './tokens';

interface RowTextProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
}

/** The text of a row. `value` moves below the title when they do not fit side by side. */
export function RowText({ title, titleVariant, titleColor, subtitle, value }: RowTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text variant={titleVariant} color={titleColor} style={styles.text}>
          {title}
        </Text>
        {value ? <Text style={styles.text}>{value}</Text> : null}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  text: { flexShrink: 1 },
});
