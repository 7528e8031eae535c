import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../hooks/use-services';
import { TodayContext } from '../../hooks/use-today';
import { getToday } from '../../operations/current-time';

/** Polling also follows changes of the time zone and the system clock, which a timer for midnight would miss. */
const POLL_INTERVAL_MS = 10_000;

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [today, setToday] = useState(() => getToday(services));

  useEffect(() => {
    function updateToday(): void {
      setToday(getToday(services));
    }
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    const unsubscribe = services.appEnvironment.subscribeToForeground(updateToday);
    return (): void => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [services]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
