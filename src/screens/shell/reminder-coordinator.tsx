import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useReminderPermission } from '../../hooks/use-reminder-permission';
import { useServices } from '../../hooks/use-services';
import { listReminderEvents } from '../../operations/reminders/list-reminder-events';
import { reconcileReminders } from '../../operations/reminders/reconcile-reminders';

/**
 * Keeps the scheduled notifications equal to the database. Like every mounted query, `events` reloads after each
 * write, and it keeps its identity unless the write changed a reminder. No operation has to call the scheduler.
 */
function useReminderReconciliation(): void {
  const services = useServices();
  const localizer = useLocalizer();
  const permission = useReminderPermission();
  const { data: events, isPending } = useOperationQuery(['reminderEvents'], listReminderEvents);
  const { showError } = useDialogs();
  const reportError = useEffectEvent(showError);

  useEffect(() => {
    if (isPending) return undefined;

    function startReconciliation(): void {
      reconcileReminders(services, localizer).catch((error: unknown) => reportError(error as Error));
    }

    startReconciliation();
    // The time zone can change while the app is in the background.
    return services.appEnvironment.subscribeToForeground(startReconciliation);
  }, [services, localizer, permission, events, isPending]);
}

/** Schedules the reminders, and opens the plan of one that is tapped. */
export function ReminderCoordinator(): null {
  const { reminderScheduler } = useServices();
  const router = useRouter();
  useReminderReconciliation();

  useEffect(() => reminderScheduler.subscribeToTaps((route) => router.push(route)), [reminderScheduler, router]);

  return null;
}
