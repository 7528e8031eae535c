import { deleteCompletion, insertCompletion, selectMilestone } from '../../database/milestone-queries';
import type { MilestoneTask } from '../../domain/breeding/milestone';
import { requireRecord } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';

export function setTaskCompletion(
  services: Services,
  { milestoneId, ownerId }: Pick<MilestoneTask, 'milestoneId' | 'ownerId'>,
  isCompleted: boolean,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const milestone = requireRecord(await selectMilestone(transaction, milestoneId));
    if (isCompleted) await insertCompletion(transaction, milestone, ownerId, getToday(services));
    else await deleteCompletion(transaction, milestone, ownerId);
  });
}
