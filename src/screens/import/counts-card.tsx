import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countWarnedAnimals } from '../../domain/import/import-warning';
import { useLocalizer } from '../../hooks/use-localizer';
import type { ImportResult } from '../../operations/import/import-animals';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { radii, spacing, type Tone, toneColorNames } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

function CountTile({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactElement {
  const colors = useColors();
  const { t, formatNumber } = useLocalizer();
  const countText = formatNumber(count);
  const { foreground, background } = toneColorNames[count === 0 ? 'neutral' : tone];
  return (
    <View
      accessible
      aria-label={t('common.labelledValue', { label, value: countText })}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="title" color={foreground}>
        {countText}
      </Text>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

interface CountsCardProps extends Pick<ImportResult, 'newCount' | 'matchedCount' | 'warnings'> {
  treeName?: string;
}

export function CountsCard({ treeName, newCount, matchedCount, warnings }: CountsCardProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card style={styles.card}>
      {treeName ? (
        <View accessible style={styles.destination}>
          <Text variant="captionMedium" color="textMuted">
            {t('importing.mapping.destination')}
          </Text>
          <Text variant="title">{treeName}</Text>
        </View>
      ) : null}
      <View style={styles.tiles}>
        <CountTile label={t('importing.preview.new')} count={newCount} tone="primary" />
        <CountTile label={t('importing.preview.matched')} count={matchedCount} tone="male" />
        <CountTile label={t('importing.preview.toCheck')} count={countWarnedAnimals(warnings)} tone="warning" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  destination: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
});
