import { FailureError } from './failures/failure';

/** Connects a long operation to the screen that shows its progress and its Cancel button. */
export interface ProgressMonitor {
  readonly signal: { readonly aborted: boolean };
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

/** For callers that show no progress and never cancel. */
export const UNMONITORED: ProgressMonitor = { signal: { aborted: false }, onProgress: () => undefined };

/** Reports `fraction`, yields to the event loop so that the screen can react, and throws the `cancelled` failure if asked to. */
export async function reportProgress({ signal, onProgress }: ProgressMonitor, fraction: number): Promise<void> {
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new FailureError({ code: 'cancelled' });
}

/** Returns a monitor for one step, whose progress maps to the range from `startFraction` to `endFraction`. */
export function createStepMonitor(
  { signal, onProgress }: ProgressMonitor,
  startFraction: number,
  endFraction: number,
): ProgressMonitor {
  return { signal, onProgress: (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction)) };
}
