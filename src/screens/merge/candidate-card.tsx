import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import type { MergeCandidate } from '../../operations/merge/compare-animals';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function CandidateCard({ candidate }: { candidate: MergeCandidate }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card accessible style={styles.card}>
      <AnimalAvatar animal={candidate} size={56} />
      <Text variant="name" numberOfLines={3} style={styles.text}>
        {candidate.name}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {joinDetails([
          t('merge.offspringCount', { count: candidate.offspringCount }),
          candidate.isExternal && t('animals.field.isExternal'),
          candidate.isDeceased && t('animals.field.isDeceased'),
        ])}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  text: { textAlign: 'center' },
});
