import type { Permission } from './permission.ts';

/** The body of POST /devices. */
interface PushRegistration {
  label: string;
  platform: string;
  pushId: string;
}

/** Each method that takes a function returns one that removes it again. */
export interface PushNotifications {
  permission: Permission;
  onPermissionRequestEnd(listener: () => void): () => void;
  /** Creates or renames the Android channels. Android asks for the permission only once one exists. */
  createChannels(names: { urgent: string; updates: string }): Promise<void>;
  /** Null without the permission. It needs the network, and rejects without one. */
  getRegistration(): Promise<PushRegistration | null>;
  /** Stops all pushes to this phone until the next getRegistration. */
  deleteRegistration(): Promise<void>;
  /** Reports each tap once, including the one that started the app. */
  onTap(listener: (data: unknown) => void): () => void;
  /** Hides the notifications that arrive in the foreground with content that is on screen already. */
  setForegroundFilter(isOnScreen: (data: unknown) => boolean): () => void;
}
