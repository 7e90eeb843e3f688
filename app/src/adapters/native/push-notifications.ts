import type { PushNotifications } from '../push-notifications.ts';

export const pushNotifications: PushNotifications = {};
