import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { LitterRow } from '../../components/breeding/pair-rows';
import { PairSection } from '../../components/breeding/pair-section';
import { TaskRow } from '../../components/breeding/timeline-row';
import { QueryContent } from '../../components/query-content';
import type { Plan } from '../../domain/breeding/plan';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import { usePlanDetail } from '../../hooks/use-breeding-records';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { describePair } from '../../i18n/breeding-text';
import type { PlanDetail } from '../../operations/breeding/get-plan-detail';
import { setPlanReminder } from '../../operations/reminders/set-plan-reminder';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { JournalSection } from './journal-section';
import { PlanHeading } from './plan-heading';
import { PlanMenuButton } from './plan-menu-button';
import { PlanNextAction } from './plan-next-action';
import { PlanTimeline } from './plan-timeline';
import { ReminderSwitch } from './reminder-switch';

function PlanContent({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useLocalizer();
  const hasUpcomingEvents =
    ACTIVE_PLAN_STATUSES.includes(plan.status) || plan.birthTasks.some(({ completedDate }) => completedDate === null);

  return (
    <ScrollContent>
      <PlanHeading plan={plan} />
      <PlanTimeline plan={plan} />
      {plan.litter ? (
        <Section title={t('litters.detailTitle')}>
          <RowGroup>
            <LitterRow litter={plan.litter} />
            {plan.birthTasks.map((task) => (
              <TaskRow key={task.milestoneId} task={task} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      <JournalSection plan={plan} />
      {hasUpcomingEvents ? <PlanReminderSwitch plan={plan} /> : null}
      <PairSection pair={plan} />
    </ScrollContent>
  );
}

function PlanReminderSwitch({ plan }: { plan: Plan }): ReactElement {
  const saving = useOperation(setPlanReminder);
  return <ReminderSwitch value={plan.hasReminder} onValueChange={(hasReminder) => saving.run(plan.id, hasReminder)} />;
}

export function PlanDetailScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const localizer = useLocalizer();
  const query = usePlanDetail(planId);
  const plan = query.isSuccess ? query.data : undefined;

  return (
    <Screen
      header={
        <BackHeader title={plan && describePair(localizer, plan)} trailing={plan && <PlanMenuButton plan={plan} />} />
      }
      footer={plan?.dam && !plan.litter ? <PlanNextAction plan={plan} /> : null}
    >
      <QueryContent query={query}>{(loadedPlan) => <PlanContent plan={loadedPlan} />}</QueryContent>
    </Screen>
  );
}
