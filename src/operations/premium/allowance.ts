import { countLimitedRecords } from '../../database/limit-queries';
import { FailureError } from '../../domain/failures/failure';
import { getFreeAllowance, type LimitKind } from '../../domain/premium/limits';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { hasPremium } from './entitlement';

/** Returns how many more records of `limitKind` can be created: Infinity with premium. */
export async function readAllowance(
  services: Services,
  session: DatabaseSession,
  limitKind: LimitKind,
): Promise<number> {
  if (await hasPremium(services)) return Infinity;
  return getFreeAllowance(limitKind, await countLimitedRecords(session, limitKind));
}

/** Throws the `limitReached` failure unless `newRecordCount` more records of `limitKind` can be created. */
export async function assertAllowance(
  services: Services,
  session: DatabaseSession,
  limitKind: LimitKind,
  newRecordCount = 1,
): Promise<void> {
  if ((await readAllowance(services, session, limitKind)) < newRecordCount)
    throw new FailureError({ code: 'limitReached', limitKind });
}

/** Checks the limit before a form opens, so that the keeper does not fill in a record that cannot be saved. */
export function checkAllowance(services: Services, limitKind: LimitKind): Promise<void> {
  return services.database.runQuery((session) => assertAllowance(services, session, limitKind));
}
