import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairAvatars } from '../../components/breeding/pair-avatars';
import { PlanStatusBadge } from '../../components/breeding/plan-status-badge';
import { PairingCoiBadge } from '../../components/genetics/pairing-coi';
import { type Gestation, getGestation } from '../../domain/breeding/gestation';
import type { PlanSummary } from '../../domain/breeding/plan';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { Badge } from '../../ui/badge';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

function Countdown({ gestation: { remainingDays, progress, isOverdue } }: { gestation: Gestation }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  if (remainingDays === 0) {
    return (
      <ProgressRing progress={progress} label={t('breeding.due.today')}>
        <Text variant="title" style={styles.centered}>
          {t('breeding.due.today')}
        </Text>
      </ProgressRing>
    );
  }

  const count = Math.abs(remainingDays);
  const caption = t(isOverdue ? 'breeding.countdown.overdue' : 'breeding.countdown.remaining', { count });
  return (
    <ProgressRing
      progress={progress}
      tone={isOverdue ? 'danger' : 'primary'}
      label={`${formatNumber(count)} ${caption}`}
    >
      <Text variant="display" color={isOverdue ? 'danger' : 'text'} style={styles.dayCount}>
        {formatNumber(count)}
      </Text>
      <Text color="textMuted" maxFontSizeMultiplier={1.5} style={styles.centered}>
        {caption}
      </Text>
    </ProgressRing>
  );
}

/** The countdown of an expecting plan or the pair of any other, above the plan's badges. */
export function PlanHeading({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useLocalizer();
  const gestation = getGestation(plan, useToday());

  return (
    <View style={styles.heading}>
      {gestation ? <Countdown gestation={gestation} /> : <PairAvatars pair={plan} size={96} />}
      <View style={styles.badges}>
        <PlanStatusBadge plan={plan} />
        {gestation ? (
          <Badge
            label={t('breeding.countdown.day', {
              elapsedDays: gestation.elapsedDays,
              gestationDays: plan.gestationDays,
            })}
          />
        ) : null}
        {plan.dam && plan.sire ? <PairingCoiBadge damId={plan.dam.id} sireId={plan.sire.id} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  dayCount: { fontSize: 56, lineHeight: 64 },
  centered: { textAlign: 'center' },
});
