import { addSeconds } from '@patrol/domain/rules/time';
import * as Notifications from 'expo-notifications';
import { reminders } from '../../src/adapters/native/reminders.ts';

jest.mock('expo-notifications', () => {
  const requests = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    requestExactAlarmPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    scheduleNotificationAsync: jest.fn(async (request) => requests.set(request.identifier, request)),
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
  };
});

const NOW = '2027-02-01T17:00:00.000Z';

jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));

function buildReminder(title, leadSeconds = 3600) {
  return { shiftId: 'shift-id', at: addSeconds(NOW, leadSeconds), title, body: 'Body' };
}

function replaceReminders(...titles) {
  return reminders.replaceReminders(
    titles.map((title) => buildReminder(title)),
    'Reminders',
  );
}

async function getPendingTitles() {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ content }) => content.title);
}

beforeEach(async () => {
  await reminders.cancelReminders();
  jest.clearAllMocks();
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

test('a reminder is time-sensitive and uses alarm clock delivery', async () => {
  await replaceReminders('First');

  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { interruptionLevel: 'timeSensitive' }, trigger: { channelId: 'reminders', delivery: 'alarmClock' } },
  ]);
});

test('of two concurrent replacements only the later one remains', async () => {
  await Promise.all([replaceReminders('First'), replaceReminders('Second')]);

  expect(await getPendingTitles()).toEqual(['Second']);
});

test('an unchanged reminder is not scheduled again', async () => {
  await replaceReminders('First');
  await replaceReminders('First');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a reminder is scheduled again once exact alarms are permitted', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await replaceReminders('First');
  await replaceReminders('First');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(await getPendingTitles()).toEqual(['First']);
});

test.each([-60, 0.5, 2])('a reminder with a lead time of %d s is skipped', async (leadSeconds) => {
  await reminders.replaceReminders([buildReminder('First', leadSeconds)], 'Reminders');

  expect(await getPendingTitles()).toEqual([]);
});

test('a reminder with a lead time of just over 2 s is scheduled', async () => {
  await reminders.replaceReminders([buildReminder('First', 2.1)], 'Reminders');

  expect(await getPendingTitles()).toEqual(['First']);
});

test('a reminder that failed is scheduled by the next replacement', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(replaceReminders('First')).rejects.toThrow('scheduling failed');

  await replaceReminders('First');

  expect(await getPendingTitles()).toEqual(['First']);
});

test('the permission can be requested again after the user left the settings without granting it', async () => {
  Notifications.requestExactAlarmPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await reminders.exactAlarmPermission.requestPermission()).toBe('undetermined');
});
