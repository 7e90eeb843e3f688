import type { Reminder } from '../../src/adapters/reminders.ts';
import { createFakePermission } from './permission.ts';

export function createFakeReminders() {
  let pendingReminders: Reminder[] = [];
  return {
    exactAlarmPermission: createFakePermission(),
    async replaceReminders(reminders: Reminder[]) {
      pendingReminders = reminders;
    },
    async cancelReminders() {
      pendingReminders = [];
    },
    getPendingReminders: () => pendingReminders,
  };
}
