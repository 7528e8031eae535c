import { useRouter } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LitterRow, PlanRow } from '../../components/breeding/pair-rows';
import { StatisticTiles } from '../../components/breeding/statistic-tiles';
import { toParentParameters, usePlanCreation } from '../../components/breeding/use-plan-creation';
import { QueryContent } from '../../components/query-content';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { LitterTotals } from '../../domain/breeding/litter';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { type BreedingHistory, getBreedingHistory } from '../../operations/breeding/get-breeding-history';
import { Button } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-card';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';

const ROWS_PER_STEP = 10;

function LitterStatistics({ totals: { litterCount, bornCount, aliveCount } }: { totals: LitterTotals }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const aliveShare =
    bornCount === 0 ? '–' : t('genetics.percent', { percent: Math.round((100 * aliveCount) / bornCount) });

  return (
    <StatisticTiles
      statistics={[
        { label: t('litters.title'), value: formatNumber(litterCount) },
        { label: t('litters.history.meanBorn'), value: formatNumber(Math.round((10 * bornCount) / litterCount) / 10) },
        { label: t('litters.field.aliveCount'), value: aliveShare },
      ]}
    />
  );
}

function HistorySections({
  history: { birthLitter, litters, plans, totals },
}: {
  history: BreedingHistory;
}): ReactElement {
  const { t } = useLocalizer();
  if (!birthLitter && litters.length === 0 && plans.length === 0) {
    return (
      <EmptyCard
        icon={CalendarHeart}
        title={t('litters.history.emptyTitle')}
        message={t('litters.history.emptyMessage')}
      />
    );
  }

  return (
    <>
      {totals.litterCount > 0 ? <LitterStatistics totals={totals} /> : null}
      {birthLitter ? (
        <Section title={t('litters.history.birthLitter')}>
          <RowGroup>
            <LitterRow litter={birthLitter} />
          </RowGroup>
        </Section>
      ) : null}
      {litters.length > 0 ? (
        <Section title={t('litters.history.parentLitters')}>
          <RowGroup>
            {litters.map((litter) => (
              <LitterRow key={litter.id} litter={litter} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {plans.length > 0 ? (
        <Section title={t('litters.history.plans')}>
          <RowGroup>
            {plans.map((plan) => (
              <PlanRow key={plan.id} plan={plan} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}

export function AnimalHistoryTab({ animal }: { animal: AnimalSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const createPlan = usePlanCreation(animal);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_STEP);
  const query = useOperationQuery(
    ['breedingHistory', animal.id, rowLimit],
    (services) => getBreedingHistory(services, animal.id, rowLimit),
    { keepsPreviousData: true },
  );

  return (
    <QueryContent query={query}>
      {(history) => (
        <>
          <HistorySections history={history} />
          {history.isTruncated ? (
            <Button
              variant="plain"
              label={t('common.showMore')}
              onPress={() => setRowLimit(rowLimit + ROWS_PER_STEP)}
            />
          ) : null}
          <View style={styles.actions}>
            <Button variant="secondary" icon={CalendarHeart} label={t('breeding.action.add')} onPress={createPlan} />
            <Button
              variant="plain"
              label={t('litters.action.record')}
              onPress={() => router.navigate({ pathname: '/litter-edit', params: toParentParameters(animal) })}
            />
          </View>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
