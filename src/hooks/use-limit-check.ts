import type { LimitKind } from '../domain/premium/limits';
import { checkAllowance } from '../operations/premium/allowance';
import { useOperation } from './use-operation';

/** Returns a handler that calls `onAllowed` if a record of `limitKind` can be created, at once or after a purchase. */
export function useLimitCheck(limitKind: LimitKind, onAllowed: () => void): () => void {
  const allowanceCheck = useOperation(checkAllowance, { isReadOnly: true, onSuccess: onAllowed });
  return () => allowanceCheck.run(limitKind);
}
