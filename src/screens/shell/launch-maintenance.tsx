import { useEffect, useEffectEvent } from 'react';

import { useDialogs } from '../../hooks/use-dialogs';
import { useServices } from '../../hooks/use-services';
import { runLaunchMaintenance } from '../../operations/startup/run-launch-maintenance';

const DELETION_DELAY_MS = 2000;

/** Runs the launch maintenance once, when it mounts. */
export function LaunchMaintenance({ isDatabaseOpen }: { isDatabaseOpen: boolean }): null {
  const services = useServices();
  const { showError } = useDialogs();
  const startMaintenance = useEffectEvent(() => {
    runLaunchMaintenance(services, { isDatabaseOpen, deletionDelayMs: DELETION_DELAY_MS }).catch(showError);
  });
  useEffect(() => startMaintenance(), []);
  return null;
}
