import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairSummary } from '../../components/breeding/pair-summary';
import { PlanStatusBadge } from '../../components/breeding/plan-status-badge';
import { PairingCoiBadge } from '../../components/genetics/pairing-coi';
import { getGestation } from '../../domain/breeding/gestation';
import type { PlanSummary } from '../../domain/breeding/plan';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { describeDueDate, describeMating } from '../../i18n/breeding-text';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** An active plan: its pair, status and dates, and the progress of its gestation. */
export function PlanProgressRow({ plan }: { plan: PlanSummary }): ReactElement {
  const localizer = useLocalizer();
  const router = useRouter();
  const today = useToday();
  const gestation = getGestation(plan, today);

  return (
    <Touchable feedback="highlight" onPress={() => router.navigate(`/plan/${plan.id}`)} style={styles.row}>
      <PairSummary pair={plan} badge={<PlanStatusBadge plan={plan} />} />
      {gestation ? (
        <ProgressBar
          progress={gestation.progress}
          tone={gestation.isOverdue ? 'danger' : 'primary'}
          label={localizer.t('breeding.countdown.day', {
            elapsedDays: gestation.elapsedDays,
            gestationDays: plan.gestationDays,
          })}
        />
      ) : null}
      <View style={styles.dates}>
        <Text variant="caption" color="textMuted">
          {describeMating(localizer, plan, today)}
        </Text>
        {gestation ? (
          <Text variant="label" color={gestation.isOverdue ? 'danger' : 'text'}>
            {describeDueDate(localizer, gestation.dueDate, today)}
          </Text>
        ) : null}
        {!gestation && plan.dam && plan.sire ? <PairingCoiBadge damId={plan.dam.id} sireId={plan.sire.id} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
