import { type } from 'arktype';

import { ValidationError } from '../../domain/failures/failure';
import { normalizeRecoveryCode, RECOVERY_CODE_PATTERN } from '../../domain/purchases/recovery-code';
import { parseInput, rejectValue } from '../../domain/validation/parse-input';
import type { Services } from '../../services/services';
import { saveEntitlement } from '../premium/entitlement';

const inputSchema = type({
  recoveryCode: type('string')
    .pipe(normalizeRecoveryCode)
    .narrow(
      (code, context) => RECOVERY_CODE_PATTERN.test(code) || rejectValue(context, { code: 'recoveryCodeInvalid' }),
    ),
});

const FAILURE_CODE_BY_STATUS = {
  notFound: 'recoveryCodeUnknown',
  cancelled: 'recoveryCodeUnknown',
  refused: 'recoveryCodeUnknown',
  pending: 'purchasePending',
  refunded: 'purchaseRefunded',
  unreachable: 'storeUnreachable',
} as const;

/** Grants premium for a purchase made on another phone, or throws a `ValidationError` for `recoveryCode`. */
export async function restoreWithCode(services: Services, input: { recoveryCode: string }): Promise<void> {
  const { recoveryCode } = parseInput(inputSchema, input);
  const { status } = await services.purchaseService.restore(recoveryCode);
  if (status !== 'purchased') {
    throw new ValidationError({ field: 'recoveryCode', failure: { code: FAILURE_CODE_BY_STATUS[status] } });
  }
  await saveEntitlement(services, true);
}
