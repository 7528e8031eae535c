import type { Clock } from '../../src/services/clock';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../../src/services/reminder-scheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: ReminderPermission = 'undetermined';
  /** The answer to the system prompt, which appears while `permission` is undetermined. */
  promptResponse: 'granted' | 'denied' = 'granted';
  scheduledReminders: readonly Reminder[] = [];
  private undeliveredRoute: string | null = null;
  private readonly tapListeners = new Set<(route: string) => void>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  getPermission = async (): Promise<ReminderPermission> => this.permission;

  requestPermission = async (): Promise<'granted' | 'denied'> => {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  };

  replaceSchedule = async (reminders: readonly Reminder[]): Promise<void> => {
    const currentTime = this.clock.getCurrentTime();
    this.scheduledReminders = reminders.filter(({ date, time }) => new Date(`${date}T${time}`) > currentTime);
  };

  subscribeToTaps = (listener: (route: string) => void): (() => void) => {
    this.tapListeners.add(listener);
    if (this.undeliveredRoute !== null) this.emitTap(this.undeliveredRoute);
    return () => {
      this.tapListeners.delete(listener);
    };
  };

  /** A tap before the first subscription is delivered on subscribing, like one that launches the app. */
  emitTap(route: string): void {
    this.undeliveredRoute = this.tapListeners.size === 0 ? route : null;
    for (const listener of this.tapListeners) listener(route);
  }
}
