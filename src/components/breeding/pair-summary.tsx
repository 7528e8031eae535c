import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pair } from '../../domain/breeding/pair';
import { useLocalizer } from '../../hooks/use-localizer';
import { describePair } from '../../i18n/breeding-text';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { PairAvatars } from './pair-avatars';

interface PairSummaryProps {
  pair: Pair;
  /** Lines of text below the names. */
  details?: readonly string[];
  badge?: ReactNode;
}

/** The avatars and names of a pair. `badge` moves below the names when they need the width. */
export function PairSummary({ pair, details = [], badge }: PairSummaryProps): ReactElement {
  const localizer = useLocalizer();

  return (
    <View style={styles.row}>
      <PairAvatars pair={pair} size={36} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="name" numberOfLines={3} style={styles.names}>
            {describePair(localizer, pair)}
          </Text>
          {badge}
        </View>
        {details.map((line) => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  names: { flexShrink: 1 },
});
