import type { IsoDate } from '../domain/dates/iso-date';

/** `undetermined` means that the system can still show its prompt. After `denied`, only the system settings can grant. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

export interface Reminder {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly date: IsoDate;
  /** `HH:mm` in the time zone that the device has when the reminder is scheduled. */
  readonly time: string;
  /** The route that a tap on the notification opens. */
  readonly route: string;
}

/** Local notifications. `channelName` is the translated name under which Android's settings list them. */
export interface ReminderScheduler {
  readonly getPermission: () => Promise<ReminderPermission>;
  readonly requestPermission: (channelName: string) => Promise<'granted' | 'denied'>;
  /** Cancels all scheduled reminders, then schedules those of `reminders` that are in the future. iOS keeps 64. */
  readonly replaceSchedule: (reminders: readonly Reminder[], channelName: string) => Promise<void>;
  /** Calls `listener` once for each tap, including one that launched the app. Returns the unsubscribe function. */
  readonly subscribeToTaps: (listener: (route: string) => void) => () => void;
}
