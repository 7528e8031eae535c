import { useEffect, useState } from 'react';

const PROGRESS_DELAY_MS = 300;

/** Returns true once `isPending` has lasted long enough that a progress screen would not just flash. */
export function useIsSlow(isPending: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), PROGRESS_DELAY_MS);
    return (): void => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isPending]);
  return isPending && hasDelayElapsed;
}
