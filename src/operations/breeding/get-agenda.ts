import { selectLittersById } from '../../database/litter-queries';
import { selectScheduledTasks } from '../../database/milestone-task-queries';
import { selectPlans } from '../../database/plan-queries';
import { type Agenda, type AgendaEntry, createAgenda, getAgendaRange } from '../../domain/breeding/agenda';
import type { ScheduledTask } from '../../domain/breeding/milestone';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { IsoDate } from '../../domain/dates/iso-date';
import type { Services } from '../../services/services';
import { attachPairs } from './read-pairs';

/** Returns the active plans of `treeId`, and those of its litters that have a task this week. */
export function getAgenda(services: Services, treeId: string, today: IsoDate): Promise<Agenda> {
  return services.database.runQuery(async (session) => {
    // A task stays visible on the day of its completion, so that a mistaken tick can be cleared.
    const taskQuery = { treeId, completedDate: today, ...getAgendaRange(today) };
    const matingTasks = await selectScheduledTasks(session, 'mating', taskQuery);
    const birthTasks = await selectScheduledTasks(session, 'birth', taskQuery);
    const litterIds = birthTasks.map(({ ownerId }) => ownerId);
    const plans = await attachPairs(session, await selectPlans(session, { treeId, statuses: ACTIVE_PLAN_STATUSES }));
    const litters = await attachPairs(session, await selectLittersById(session, litterIds));

    const planEntries = plans.map((record): AgendaEntry => ({
      kind: 'plan',
      record,
      tasks: filterTasks(matingTasks, record.id),
    }));
    const litterEntries = litters.map((record): AgendaEntry => ({
      kind: 'litter',
      record,
      tasks: filterTasks(birthTasks, record.id),
    }));
    return createAgenda([...planEntries, ...litterEntries], today);
  });
}

function filterTasks(tasks: readonly ScheduledTask[], ownerId: string): ScheduledTask[] {
  return tasks.filter((task) => task.ownerId === ownerId);
}
