import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoiTone } from '../../components/genetics/coi-tone';
import type { AnimalSummary } from '../../domain/animals/animal';
import { assignParentRoles } from '../../domain/genetics/mate-ranking';
import { useLocalizer } from '../../hooks/use-localizer';
import { describePair } from '../../i18n/breeding-text';
import { describeCoi, describeCompleteness, formatCoi } from '../../i18n/coi-text';
import type { Mate } from '../../operations/genetics/rank-mates';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing, toneColorNames } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { PairingActions } from './pairing-actions';
import { getNameVariant } from './subject-heading';

/** For a longer pair, the card names only the mate. The screen's title names the other animal. */
const MAX_PAIR_NAME_LENGTH = 40;

export function BestMateCard({ animal, mate }: { animal: AnimalSummary; mate: Mate }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isLargeText = useIsLargeText();
  const { coefficient, completeness } = mate;
  const pair = assignParentRoles(animal, mate.animal);
  const pairName = describePair(localizer, pair);
  const name = pairName.length > MAX_PAIR_NAME_LENGTH ? mate.animal.name : pairName;

  return (
    <Card>
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <View style={styles.names}>
          <Text variant="caption" color="textMuted">
            {t(mate.group === 'own' ? 'genetics.mates.best.own' : 'genetics.mates.best.external')}
          </Text>
          <Text variant={getNameVariant(name)}>{name}</Text>
        </View>
        <View
          accessible
          aria-label={describeCoi(localizer, coefficient, 'litter')}
          style={!isLargeText && styles.value}
        >
          <Text variant="display" color={toneColorNames[getCoiTone(coefficient)].foreground}>
            {formatCoi(localizer, coefficient)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('genetics.coi.litter.title')}
          </Text>
        </View>
      </View>
      <View style={styles.completeness}>
        <ProgressBar
          progress={completeness.knownCount / completeness.totalCount}
          label={t('genetics.detail.completeness')}
        />
        <Text variant="caption" color="textMuted">
          {describeCompleteness(localizer, completeness)}
        </Text>
      </View>
      <PairingActions sireId={pair.sire.id} damId={pair.dam.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  stackedSummary: { gap: spacing.sm },
  names: { flexShrink: 1 },
  value: { alignItems: 'flex-end' },
  completeness: { gap: spacing.sm },
});
