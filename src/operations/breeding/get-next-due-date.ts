import { getTargetDate } from '../../domain/breeding/gestation';
import type { IsoDate } from '../../domain/dates/iso-date';
import type { Services } from '../../services/services';
import { readExpectingPlans } from './expecting-plans';

/** Returns the earliest due date of the mated and pregnant plans whose dam is `animalId`, or null without any. */
export async function getNextDueDate(services: Services, animalId: string): Promise<IsoDate | null> {
  const plans = await services.database.runQuery((session) => readExpectingPlans(session, animalId));
  return plans.map(getTargetDate).sort()[0] ?? null;
}
