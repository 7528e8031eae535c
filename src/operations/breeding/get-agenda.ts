import { selectLittersById } from '../../database/litter-queries';
import { selectPendingTasks } from '../../database/milestone-task-queries';
import { selectPlans } from '../../database/plan-queries';
import { type Agenda, type AgendaEntry, createAgenda, getAgendaRange } from '../../domain/breeding/agenda';
import type { PendingTask } from '../../domain/breeding/milestone';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { IsoDate } from '../../domain/dates/iso-date';
import type { Services } from '../../services/services';
import { attachPairs } from './read-pairs';

/** Returns the active plans of `treeId`, and those of its litters that have a task this week. */
export function getAgenda(services: Services, treeId: string, today: IsoDate): Promise<Agenda> {
  return services.database.runQuery(async (session) => {
    const taskQuery = { treeId, ...getAgendaRange(today) };
    const matingTasks = await selectPendingTasks(session, 'mating', taskQuery);
    const birthTasks = await selectPendingTasks(session, 'birth', taskQuery);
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

function filterTasks(tasks: readonly PendingTask[], ownerId: string): PendingTask[] {
  return tasks.filter((task) => task.ownerId === ownerId);
}
