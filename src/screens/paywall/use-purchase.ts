import { useState } from 'react';

import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { buyPremium } from '../../operations/purchases/buy-premium';
import { restorePurchases } from '../../operations/purchases/restore-purchases';
import type { PurchaseResult } from '../../services/purchase-service';

export type UnsuccessfulStatus = Exclude<PurchaseResult['status'], 'purchased'>;

export interface PurchaseControls {
  readonly startPurchase: () => void;
  readonly startRestore: () => void;
  readonly isBuying: boolean;
  readonly isRestoring: boolean;
  /** The status of the last attempt, if that has finished without granting premium. */
  readonly unsuccessfulStatus: UnsuccessfulStatus | null;
}

export function usePurchase(): PurchaseControls {
  const { haptics } = useServices();
  const [unsuccessfulStatus, setUnsuccessfulStatus] = useState<UnsuccessfulStatus | null>(null);

  function showResult({ status }: PurchaseResult): void {
    if (status === 'purchased') haptics.playFeedback('success');
    else setUnsuccessfulStatus(status);
  }

  function startAttempt(runOperation: () => void): void {
    setUnsuccessfulStatus(null);
    runOperation();
  }

  const buying = useOperation(buyPremium, { onSuccess: showResult });
  const restoring = useOperation(restorePurchases, { onSuccess: showResult });
  return {
    startPurchase: () => startAttempt(buying.run),
    startRestore: () => startAttempt(restoring.run),
    isBuying: buying.isPending,
    isRestoring: restoring.isPending,
    unsuccessfulStatus,
  };
}
