import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { formatPercent } from '../../i18n/coi-text';
import type { InbreedingDetail } from '../../operations/genetics/get-inbreeding-detail';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const COLUMN_HEIGHT = 64;

function GenerationColumn({ generation, knownFraction }: { generation: number; knownFraction: number }): ReactElement {
  const localizer = useLocalizer();
  const colors = useColors();
  const label = localizer.t('genetics.detail.generationKnown', {
    generation,
    share: formatPercent(localizer, knownFraction),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ height: Math.ceil(knownFraction * COLUMN_HEIGHT), backgroundColor: colors.primary }} />
      </View>
      <Text variant="badge" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.generation}>
        {localizer.formatNumber(generation)}
      </Text>
    </View>
  );
}

export function CompletenessSection({ detail }: { detail: InbreedingDetail }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const figures = [
    { title: t('genetics.detail.equivalentGenerations'), value: Math.round(detail.equivalentGenerations * 10) / 10 },
    { title: t('genetics.detail.ancestorCount'), value: detail.ancestorCount },
  ];
  return (
    <Section title={t('genetics.detail.completeness')} footnote={t('genetics.detail.completenessFootnote')}>
      <RowGroup>
        <View style={styles.chart}>
          <Text>{t('genetics.detail.knownByGeneration')}</Text>
          <View style={styles.columns}>
            {detail.knownFractions.map((knownFraction, index) => (
              <GenerationColumn key={index} generation={index + 1} knownFraction={knownFraction} />
            ))}
          </View>
        </View>
        {figures.map(({ title, value }) => (
          <ListRow key={title} title={title} trailing={<Text variant="bodyStrong">{formatNumber(value)}</Text>} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  track: { justifyContent: 'flex-end', height: COLUMN_HEIGHT, borderRadius: spacing.sm, overflow: 'hidden' },
  generation: { textAlign: 'center' },
});
