import { selectPlans } from '../../database/plan-queries';
import { getTargetDate } from '../../domain/breeding/gestation';
import { EXPECTING_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import type { IsoDate } from '../../domain/dates/iso-date';
import type { Services } from '../../services/services';

/** Returns the earliest due date of the mated and pregnant plans whose dam is `animalId`, or null without any. */
export async function getNextDueDate(services: Services, animalId: string): Promise<IsoDate | null> {
  const plans = await services.database.runQuery((session) =>
    selectPlans(session, { parentId: animalId, statuses: EXPECTING_PLAN_STATUSES }),
  );
  const dueDates = plans.filter(({ damId }) => damId === animalId).map(getTargetDate);
  return dueDates.sort()[0] ?? null;
}
