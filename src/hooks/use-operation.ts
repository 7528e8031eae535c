import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { FailureError } from '../domain/failures/failure';
import type { Services } from '../services/services';
import { refreshQueries } from './query-client';
import { useDialogs } from './use-dialogs';
import { usePaywall } from './use-paywall';
import { useRouteCheck } from './use-route-check';
import { useServices } from './use-services';

export interface OperationOptions<Result> {
  /** Called after the mounted queries have reloaded, unless the calling screen has been closed by then. */
  readonly onSuccess?: (result: Result) => void;
  /** Calls `onSuccess` for a closed screen too. That callback must not go back, which would close another screen. */
  readonly reportsAfterClose?: boolean;
  /** Replaces the default alert. It is not called for `limitReached`. */
  readonly onError?: (error: Error) => void;
  /** Set for an operation that changes no record, so that no query reloads. */
  readonly isReadOnly?: boolean;
}

export interface OperationHandle<Arguments extends unknown[]> {
  /** Does nothing while a previous call is pending. */
  readonly run: (...operationArguments: Arguments) => void;
  readonly isPending: boolean;
}

/** Runs an operation for a user action. At a free limit it opens the paywall, and runs again after a purchase. */
export function useOperation<Arguments extends unknown[], Result>(
  operation: (services: Services, ...operationArguments: Arguments) => Promise<Result>,
  { onSuccess, onError, reportsAfterClose = false, isReadOnly = false }: OperationOptions<Result> = {},
): OperationHandle<Arguments> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isRouteOpen = useRouteCheck();
  const { showError } = useDialogs();
  const openPaywall = usePaywall();
  // `mutation.isPending` changes only with the next render, which a quick second tap can precede.
  const isPendingRef = useRef(false);

  const mutation = useMutation({
    mutationFn: (operationArguments: Arguments) => operation(services, ...operationArguments),
    onSuccess: async (result): Promise<void> => {
      if (!isReadOnly) await refreshQueries(queryClient);
      if (reportsAfterClose || isRouteOpen()) onSuccess?.(result);
    },
    onError: (error, operationArguments): void => {
      if (error instanceof FailureError && error.failure.code === 'limitReached') {
        openPaywall(error.failure.limitKind, () => runOperation(...operationArguments));
      } else {
        (onError ?? showError)(error);
      }
    },
    onSettled: (): void => {
      isPendingRef.current = false;
    },
  });

  function runOperation(...operationArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutation.mutate(operationArguments);
  }

  return { run: runOperation, isPending: mutation.isPending };
}
