import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoiTone } from '../../components/genetics/coi-tone';
import type { Completeness } from '../../domain/genetics/completeness';
import { useLocalizer } from '../../hooks/use-localizer';
import { type CoiSubject, describeCompleteness, explainCoi, formatPercent } from '../../i18n/coi-text';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { toneColorNames } from '../../ui/tokens';
import { CoiScale } from './coi-scale';

interface CoiCardProps {
  coefficient: number;
  completeness: Completeness;
  subject: CoiSubject;
}

export function CoiCard({ coefficient, completeness, subject }: CoiCardProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <Card>
      <View accessible>
        <Text variant="display" color={toneColorNames[getCoiTone(coefficient)].foreground} style={styles.value}>
          {formatPercent(localizer, coefficient)}
        </Text>
        <Text variant="bodyMedium">{explainCoi(localizer, coefficient)}</Text>
      </View>
      <CoiScale coefficient={coefficient} />
      <Text variant="caption" color="textMuted">
        {`${localizer.t(`genetics.detail.caption.${subject}`)}. ${describeCompleteness(localizer, completeness)}.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 52, lineHeight: 60 },
});
