import type { Reminders } from '../reminders.ts';

export const reminders: Reminders = {};
