import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface Statistic {
  readonly label: string;
  readonly value: string;
}

export function StatisticTiles({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const { t } = useLocalizer();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {statistics.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={t('common.labelledValue', { label, value })}
          style={isStacked ? styles.wideTile : styles.tile}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textMuted" style={isStacked ? styles.wideLabel : styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  label: { textAlign: 'center' },
  wideTile: { flexDirection: 'row-reverse', alignItems: 'center', paddingVertical: spacing.sm },
  wideLabel: { flex: 1 },
});
