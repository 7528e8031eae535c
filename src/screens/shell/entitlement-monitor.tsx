import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refreshQueries } from '../../hooks/query-client';
import { useDialogs } from '../../hooks/use-dialogs';
import { useServices } from '../../hooks/use-services';
import { refreshEntitlement } from '../../operations/purchases/refresh-entitlement';

/** Refreshes the entitlement after launch and on each return to the foreground. Nothing waits for the result. */
export function EntitlementMonitor(): null {
  const services = useServices();
  const queryClient = useQueryClient();
  const { showError } = useDialogs();

  async function checkEntitlement(): Promise<void> {
    const { hasChanged } = await refreshEntitlement(services);
    if (hasChanged) await refreshQueries(queryClient);
  }

  const startCheck = useEffectEvent(() => void checkEntitlement().catch(showError));
  useEffect(() => {
    startCheck();
    return services.appEnvironment.subscribeToForeground(() => startCheck());
  }, [services]);

  return null;
}
