import { useState } from 'react';

import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { buyPremium } from '../../operations/purchases/buy-premium';
import { restorePurchases } from '../../operations/purchases/restore-purchases';
import type { PurchaseResult } from '../../services/purchase-service';

export type UnsuccessfulStatus = Exclude<PurchaseResult['status'], 'purchased'>;

type PurchaseAction = 'buy' | 'restore';

export interface UnsuccessfulAttempt {
  readonly action: PurchaseAction;
  readonly status: UnsuccessfulStatus;
}

export interface PurchaseControls {
  readonly startPurchase: () => void;
  readonly startRestore: () => void;
  readonly isBuying: boolean;
  readonly isRestoring: boolean;
  /** The last attempt, if it has finished without granting premium. */
  readonly unsuccessfulAttempt: UnsuccessfulAttempt | null;
}

export function usePurchase(): PurchaseControls {
  const { haptics } = useServices();
  const [unsuccessfulAttempt, setUnsuccessfulAttempt] = useState<UnsuccessfulAttempt | null>(null);

  function showResult(action: PurchaseAction, { status }: PurchaseResult): void {
    if (status === 'purchased') haptics.playFeedback('success');
    else setUnsuccessfulAttempt({ action, status });
  }

  function startAttempt(runOperation: () => void): void {
    setUnsuccessfulAttempt(null);
    runOperation();
  }

  const buying = useOperation(buyPremium, { onSuccess: (result) => showResult('buy', result) });
  const restoring = useOperation(restorePurchases, { onSuccess: (result) => showResult('restore', result) });
  return {
    startPurchase: () => startAttempt(buying.run),
    startRestore: () => startAttempt(restoring.run),
    isBuying: buying.isPending,
    isRestoring: restoring.isPending,
    unsuccessfulAttempt,
  };
}
