import type { ReminderScheduler } from '../../../src/services/reminder-scheduler';
import type { PreviewOutput } from './preview-output';

/** A closed page cannot post a notification, so the preview only records the schedule. */
export function createBrowserReminderScheduler(output: PreviewOutput): ReminderScheduler {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    replaceSchedule: async (reminders) => {
      output.scheduledReminders = reminders;
    },
    subscribeToTaps: () => () => undefined,
  };
}
