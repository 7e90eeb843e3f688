import type { Permission } from './permission.ts';

interface DesktopNotification {
  /** Notifications with the same id replace each other, so several open tabs show one. */
  id: string;
  title: string;
  body: string;
  onPress(): void;
}

export interface DesktopNotifications {
  permission: Permission;
  /** Does nothing without the permission. */
  showNotification(notification: DesktopNotification): void;
}

export interface AlarmSignal {
  playSound(): Promise<void>;
  /** Null on a phone, which is sent a push instead. */
  desktopNotifications: DesktopNotifications | null;
}
