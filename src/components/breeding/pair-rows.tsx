import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LitterSummary } from '../../domain/breeding/litter';
import type { PairPreview } from '../../domain/breeding/pair';
import type { PlanSummary } from '../../domain/breeding/plan';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { joinDetails } from '../../i18n/animal-text';
import { describeLitterAge, describeLitterCounts, describeMating } from '../../i18n/breeding-text';
import { Badge } from '../../ui/badge';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PairSummary } from './pair-summary';
import { PlanStatusBadge } from './plan-status-badge';

interface PairRowProps {
  pair: PairPreview;
  subtitle: string;
  badge?: ReactNode;
  route: string;
}

function PairRow({ route, ...summaryProps }: PairRowProps): ReactElement {
  const router = useRouter();
  return (
    <Touchable feedback="highlight" onPress={() => router.navigate(route)} style={styles.row}>
      <PairSummary {...summaryProps} />
    </Touchable>
  );
}

export function PlanRow({ plan }: { plan: PlanSummary }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  return (
    <PairRow
      pair={plan}
      subtitle={describeMating(localizer, plan, today)}
      badge={<PlanStatusBadge plan={plan} />}
      route={`/plan/${plan.id}`}
    />
  );
}

export function LitterRow({ litter }: { litter: LitterSummary }): ReactElement {
  const localizer = useLocalizer();
  const age = describeLitterAge(localizer, litter, useToday());
  return (
    <PairRow
      pair={litter}
      subtitle={joinDetails([localizer.formatDate(litter.birthDate), describeLitterCounts(localizer, litter)])}
      badge={age ? <Badge label={age} /> : null}
      route={`/litter/${litter.id}`}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
