import * as Notifications from 'expo-notifications';
import { createSerialQueue } from '../../store/serial-queue.ts';
import { toPermissionStatus } from '../permission.ts';
import type { Reminder, Reminders } from '../reminders.ts';

/** Android fixes a channel's importance and sound when it is created, so changing either needs a new id. */
const CHANNEL_ID = 'reminders';

/** iOS truncates a date to whole seconds, and rejects one that is then in the past. */
const MIN_LEAD_TIME_MS = 2000;

// Interleaved updates would cancel each other's notifications.
const enqueueUpdate = createSerialQueue();

/** It includes `isExact`, because an alarm that was set without the permission stays inexact until it is replaced. */
function getIdentifier({ at, title, body }: Reminder, isExact: boolean): string {
  return `${at} ${isExact} ${title} ${body}`;
}

async function scheduleReminder(identifier: string, { shiftId, at, title, body }: Reminder): Promise<void> {
  const date = Date.parse(at);
  if (date <= Date.now() + MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data: { shiftId }, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
      delivery: 'alarmClock',
    },
  });
}

/** Changes only the difference, because every scan moves one or two of about fifty reminders. */
async function replaceReminders(nextReminders: Reminder[], channelName: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const pendingIdentifiers = (await Notifications.getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  const { granted: isExact } = await Notifications.getExactAlarmPermissionsAsync();
  const remindersByIdentifier = new Map(nextReminders.map((reminder) => [getIdentifier(reminder, isExact), reminder]));
  for (const identifier of pendingIdentifiers) {
    if (!remindersByIdentifier.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, reminder] of remindersByIdentifier) {
    if (!pendingIdentifiers.includes(identifier)) await scheduleReminder(identifier, reminder);
  }
}

export const reminders: Reminders = {
  exactAlarmPermission: {
    getStatus: () => Notifications.getExactAlarmPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestExactAlarmPermissionsAsync().then(toPermissionStatus),
  },
  replaceReminders: (nextReminders, channelName) => enqueueUpdate(() => replaceReminders(nextReminders, channelName)),
  cancelReminders: () => enqueueUpdate(Notifications.cancelAllScheduledNotificationsAsync),
};
