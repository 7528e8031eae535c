import * as Notifications from 'expo-notifications';

import { createDeviceReminderScheduler } from './device-reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'due', title: 'Hazel', body: 'Due today', date: '2027-02-01', time: '08:00', route: '/plan/1' };
const TAP = { notification: { date: 1, request: { identifier: 'due', content: { data: { route: '/plan/1' } } } } };
const scheduler = createDeviceReminderScheduler({ getCurrentTime: () => new Date(2027, 0, 8, 12) });

describe('permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('getPermission reports %j as %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.getPermission()).toBe(expected);
  });

  test('requestPermission reports a first refusal as denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await scheduler.requestPermission('Reminders')).toBe('denied');
  });
});

describe('replaceSchedule', () => {
  let requests;

  beforeEach(() => {
    requests = [];
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => requests.push(request));
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => requests.splice(0));
  });

  test('schedules a reminder at its local time', async () => {
    await scheduler.replaceSchedule([REMINDER], 'Reminders');

    expect(requests).toEqual([
      {
        identifier: 'due',
        content: { title: 'Hazel', body: 'Due today', sound: true, data: { route: '/plan/1' } },
        trigger: { type: 'date', date: new Date(2027, 1, 1, 8), channelId: 'reminders' },
      },
    ]);
  });

  test('omits a reminder from earlier today', async () => {
    await scheduler.replaceSchedule([{ ...REMINDER, date: '2027-01-08' }], 'Reminders');

    expect(requests).toEqual([]);
  });

  test('keeps only the later of two concurrent schedules', async () => {
    await Promise.all([
      scheduler.replaceSchedule([{ ...REMINDER, id: 'earlier' }], 'Reminders'),
      scheduler.replaceSchedule([{ ...REMINDER, id: 'later' }], 'Reminders'),
    ]);

    expect(requests.map(({ identifier }) => identifier)).toEqual(['later']);
  });
});

describe('subscribeToTaps', () => {
  let lastResponse;
  let listener;

  function emitTap() {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
  }

  beforeEach(() => {
    lastResponse = null;
    listener = jest.fn();
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  });

  test('delivers the route of a tap while the app is running', () => {
    scheduler.subscribeToTaps(listener);

    emitTap();

    expect(listener).toHaveBeenCalledWith('/plan/1');
  });

  test('delivers the route of the tap that launched the app', () => {
    lastResponse = TAP;

    scheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith('/plan/1');
  });

  test('delivers the launch tap once when it also arrives as an event', () => {
    lastResponse = TAP;
    scheduler.subscribeToTaps(listener);

    emitTap();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not deliver the launch tap to a later subscription', () => {
    lastResponse = TAP;
    scheduler.subscribeToTaps(jest.fn());

    scheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
