import type { Instant } from '@patrol/domain/rules/time';
import type { Permission } from './permission.ts';

export interface Reminder {
  shiftId: string;
  at: Instant;
  title: string;
  body: string;
}

/** Local notifications, which the operating system shows without a network and with the screen locked. */
export interface Reminders {
  /** Without it, Android may deliver a reminder many minutes late. It is always granted on iOS. */
  exactAlarmPermission: Permission;
  /** Makes `reminders` the only pending ones. Android shows `channelName` in its notification settings. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  cancelReminders(): Promise<void>;
}
