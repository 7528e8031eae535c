import { formatRecoveryCode } from '../domain/purchases/recovery-code';
import { useAppState } from './use-app-state';
import { useOperationQuery } from './use-operation-query';

/** Returns the formatted recovery code, or null in the free tier, where a stored code restores nothing. */
export function useRecoveryCode(): string | null {
  const { isPremium } = useAppState();
  const { data } = useOperationQuery(['recoveryCode'], ({ purchaseService }) => purchaseService.getRecoveryCode());
  return isPremium && data ? formatRecoveryCode(data) : null;
}
