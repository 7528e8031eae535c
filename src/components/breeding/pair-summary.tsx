import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PairPreview } from '../../domain/breeding/pair';
import { useLocalizer } from '../../hooks/use-localizer';
import { describePair } from '../../i18n/breeding-text';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { PairAvatars } from './pair-avatars';

interface PairSummaryProps {
  pair: PairPreview;
  subtitle?: string;
  badge?: ReactNode;
}

/** The avatars and names of a pair. `badge` moves below the names when they need the width. */
export function PairSummary({ pair, subtitle, badge }: PairSummaryProps): ReactElement {
  const localizer = useLocalizer();
  const isStacked = useIsLargeText();

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <PairAvatars pair={pair} size={36} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="name" numberOfLines={4} style={styles.names}>
            {describePair(localizer, pair)}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  names: { flexShrink: 1 },
});
