import { selectScheduledTasks } from '../../database/milestone-task-queries';
import { selectPlans } from '../../database/plan-queries';
import { getTargetDate } from '../../domain/breeding/gestation';
import type { ScheduledTask } from '../../domain/breeding/milestone';
import type { PairIds, PairPreview } from '../../domain/breeding/pair';
import type { Plan } from '../../domain/breeding/plan';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { IsoDate } from '../../domain/dates/iso-date';
import { sortByDate } from '../../domain/dates/sort-by-date';
import type { Services } from '../../services/services';
import { attachPairs } from '../breeding/read-pairs';
import { getToday } from '../current-time';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

type EventSubject =
  | { readonly kind: 'mating' | 'due' }
  | { readonly kind: 'milestone'; readonly milestoneId: string; readonly label: string };

type PlanEvent = EventSubject & PairIds & { readonly planId: string; readonly date: IsoDate };

export type ReminderEvent = PlanEvent & PairPreview;

function toTargetEvents(plan: Plan): PlanEvent[] {
  const { id: planId, damId, sireId, status } = plan;
  const date = getTargetDate(plan);
  return date === null ? [] : [{ kind: status === 'planned' ? 'mating' : 'due', planId, damId, sireId, date }];
}

function toMilestoneEvents({ planId, milestoneId, label, damId, sireId, date }: ScheduledTask): PlanEvent[] {
  return planId === null ? [] : [{ kind: 'milestone', milestoneId, label, planId, damId, sireId, date }];
}

/** Returns the nearest events, from today on, of the plans in all trees that have reminders switched on. */
export function listReminderEvents(services: Services): Promise<ReminderEvent[]> {
  return services.database.runQuery(async (session) => {
    const startDate = getToday(services);
    const plans = await selectPlans(session, { statuses: ACTIVE_PLAN_STATUSES, hasReminder: true });
    const matingTasks = await selectScheduledTasks(session, 'mating', { startDate, hasReminder: true });
    const birthTasks = await selectScheduledTasks(session, 'birth', { startDate, hasReminder: true });

    const events = [
      ...plans.flatMap(toTargetEvents).filter(({ date }) => date >= startDate),
      ...[...matingTasks, ...birthTasks].flatMap(toMilestoneEvents),
    ];
    return attachPairs(session, sortByDate(events).slice(0, MAX_REMINDER_COUNT));
  });
}
