import { describePair } from '../../i18n/breeding-text';
import type { Localizer } from '../../i18n/localizer';
import type { Reminder } from '../../services/reminder-scheduler';
import type { Services } from '../../services/services';
import { listReminderEvents, type ReminderEvent } from './list-reminder-events';

const REMINDER_TIME = '08:00';

function toReminder(localizer: Localizer, event: ReminderEvent): Reminder {
  const isMilestone = event.kind === 'milestone';
  return {
    id: `${event.planId}:${isMilestone ? event.milestoneId : event.kind}`,
    title: describePair(localizer, event),
    body: localizer.t(`breeding.reminders.body.${event.kind}`, isMilestone ? { label: event.label } : {}),
    date: event.date,
    time: REMINDER_TIME,
    route: `/plan/${event.planId}`,
  };
}

/** Replaces all scheduled notifications with those that the database calls for. */
export async function reconcileReminders(services: Services, localizer: Localizer): Promise<void> {
  const isPermitted = (await services.reminderScheduler.getPermission()) === 'granted';
  const events = isPermitted ? await listReminderEvents(services) : [];
  const reminders = events.map((event) => toReminder(localizer, event));
  await services.reminderScheduler.replaceSchedule(reminders, localizer.t('breeding.reminders.channelName'));
}
