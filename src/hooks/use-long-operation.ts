import { useEffect, useRef, useState } from 'react';

import { hasFailureCode } from '../domain/failures/failure';
import type { ProgressMonitor } from '../domain/progress';
import type { Services } from '../services/services';
import { useDialogs } from './use-dialogs';
import { type OperationHandle, type OperationOptions, useOperation } from './use-operation';

interface LongOperationOptions<Result> extends OperationOptions<Result> {
  /** By default, closing the calling screen cancels the operation. */
  readonly continuesAfterClose?: boolean;
}

export interface LongOperationHandle<Arguments extends unknown[]> extends OperationHandle<Arguments> {
  /** The completed fraction, in whole percent steps so that rendering stays cheap. */
  readonly progress: number;
  readonly cancel: () => void;
}

/** `useOperation` for an operation that reports progress. Cancelling it, or closing the screen, shows no error. */
export function useLongOperation<Arguments extends unknown[], Result>(
  operation: (services: Services, monitor: ProgressMonitor, ...operationArguments: Arguments) => Promise<Result>,
  { continuesAfterClose = false, ...options }: LongOperationOptions<Result> = {},
): LongOperationHandle<Arguments> {
  const { showError } = useDialogs();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => {
    if (continuesAfterClose) return undefined;
    return (): void => controllerRef.current?.abort();
  }, [continuesAfterClose]);

  function startOperation(services: Services, ...operationArguments: Arguments): Promise<Result> {
    controllerRef.current = new AbortController();
    setProgress(0);
    const monitor: ProgressMonitor = {
      signal: controllerRef.current.signal,
      onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
    };
    return operation(services, monitor, ...operationArguments);
  }

  function handleError(error: Error): void {
    if (!hasFailureCode(error, 'cancelled')) (options.onError ?? showError)(error);
  }

  const handle = useOperation(startOperation, { ...options, onError: handleError });
  return { ...handle, progress, cancel: () => controllerRef.current?.abort() };
}
