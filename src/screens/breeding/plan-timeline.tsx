import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { EventRow, TaskRow } from '../../components/breeding/timeline-row';
import { InlineAddRow } from '../../components/inline-add-row';
import { getDueDate, getGestation } from '../../domain/breeding/gestation';
import type { MilestoneTask } from '../../domain/breeding/milestone';
import type { Plan } from '../../domain/breeding/plan';
import { ACTIVE_PLAN_STATUSES, EXPECTING_PLAN_STATUSES, MATED_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import type { PlanDetail } from '../../operations/breeding/get-plan-detail';
import { RowGroup } from '../../ui/row-group';

function MatingRow({ plan: { status, matingDate } }: { plan: Plan }): ReactElement {
  const { t, formatNearDate } = useLocalizer();
  const today = useToday();
  const hasMated = MATED_PLAN_STATUSES.includes(status);

  return (
    <EventRow
      icon={Heart}
      iconColor={hasMated ? 'primary' : 'textMuted'}
      label={t(hasMated ? 'breeding.status.mated' : 'breeding.field.matingDate')}
      dateText={matingDate === null ? t('breeding.timeline.noDate') : formatNearDate(matingDate, today)}
      isLate={status === 'planned' && matingDate !== null && matingDate < today}
    />
  );
}

function BirthRow({ plan }: { plan: PlanDetail }): ReactElement {
  const { t, formatNearDate } = useLocalizer();
  const today = useToday();
  const { litter, matingDate, gestationDays } = plan;
  const date = litter?.birthDate ?? (matingDate && getDueDate(matingDate, gestationDays));

  return (
    <EventRow
      icon={Flag}
      iconColor={litter ? 'primary' : 'textMuted'}
      label={t(litter ? 'litters.field.birthDate' : 'breeding.field.dueDate')}
      dateText={date ? formatNearDate(date, today) : t('breeding.milestones.day', { dayOffset: gestationDays })}
      isLate={getGestation(plan, today)?.isOverdue ?? false}
    />
  );
}

/** The mating, its milestones and the birth, in order. A failed or cancelled plan shows only what took place. */
export function PlanTimeline({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { dam } = plan;
  const lacksMilestones = ACTIVE_PLAN_STATUSES.includes(plan.status) && plan.matingTasks.length === 0;
  const isAborted = plan.status === 'failed' || plan.status === 'cancelled';
  const tasks = plan.matingTasks.filter(({ completedDate }) => !isAborted || completedDate !== null);

  function renderTask(task: MilestoneTask): ReactElement {
    return <TaskRow key={task.milestoneId} task={task} canBeLate={EXPECTING_PLAN_STATUSES.includes(plan.status)} />;
  }

  return (
    <RowGroup>
      <MatingRow plan={plan} />
      {tasks.filter(({ dayOffset }) => dayOffset <= plan.gestationDays).map(renderTask)}
      {isAborted ? null : <BirthRow plan={plan} />}
      {tasks.filter(({ dayOffset }) => dayOffset > plan.gestationDays).map(renderTask)}
      {dam && lacksMilestones ? (
        <InlineAddRow
          label={t('breeding.milestones.add')}
          onPress={() => router.navigate(`/milestones/${dam.speciesId}`)}
        />
      ) : null}
    </RowGroup>
  );
}
