import { useEffect } from 'react';

import { getReminderPermission } from '../operations/reminders/reminder-permission';
import type { ReminderPermission } from '../services/reminder-scheduler';
import { useOperationQuery } from './use-operation-query';
import { useServices } from './use-services';

/** Reloads on each return to the foreground, because the keeper changes the permission in the system settings. */
export function useReminderPermission(): ReminderPermission | undefined {
  const { appEnvironment } = useServices();
  const { data: permission, refetch } = useOperationQuery(['reminderPermission'], getReminderPermission);

  useEffect(() => appEnvironment.subscribeToForeground(() => void refetch()), [appEnvironment, refetch]);

  return permission;
}
