import { Mutex } from 'async-mutex';
import { parseISO } from 'date-fns/parseISO';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../services/clock';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../services/reminder-scheduler';

const CHANNEL_ID = 'reminders';

/** Creates the Android notification channel, or renames it if it exists. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before its first prompt, so `status` does not tell whether a prompt is possible.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(channelName: string): Promise<'granted' | 'denied'> {
  await saveChannel(channelName);
  const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

async function scheduleReminder({ id, title, body, date, time, route }: Reminder, clock: Clock): Promise<void> {
  const triggerTime = parseISO(`${date}T${time}`);
  // iOS throws for a time in the past.
  if (triggerTime <= clock.getCurrentTime()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { route } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime, channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  let lastDeliveryKey: string | undefined;

  function deliverTap({ notification: { date, request } }: Notifications.NotificationResponse): void {
    // The last response is otherwise returned again to the next subscription.
    Notifications.clearLastNotificationResponse();
    // A tap that launches the app can arrive both as the last response and as an event.
    const deliveryKey = `${request.identifier}:${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    const route = request.content.data?.route;
    if (typeof route === 'string') listener(route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceReminderScheduler(clock: Clock): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const scheduleMutex = new Mutex();
  return {
    getPermission,
    requestPermission,
    replaceSchedule: (reminders, channelName) =>
      scheduleMutex.runExclusive(async () => {
        await saveChannel(channelName);
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const reminder of reminders) await scheduleReminder(reminder, clock);
      }),
    subscribeToTaps,
  };
}
