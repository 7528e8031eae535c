import type { Localizer } from '../../i18n/localizer';
import type { ReminderPermission } from '../../services/reminder-scheduler';
import type { Services } from '../../services/services';

export function getReminderPermission(services: Services): Promise<ReminderPermission> {
  return services.reminderScheduler.getPermission();
}

/** Shows the system's prompt, unless the keeper has already answered it. */
export async function requestReminderPermission(services: Services, { t }: Localizer): Promise<void> {
  if ((await getReminderPermission(services)) !== 'undetermined') return;
  await services.reminderScheduler.requestPermission(t('breeding.reminders.channelName'));
}
