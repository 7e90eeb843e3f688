import { createFakePermission } from './permission.ts';

/** The phone registers only if a test sets `pushId`. */
export function createFakePushNotifications() {
  const permission = createFakePermission();
  const { requestPermission } = permission;
  let permissionListener: (() => void) | null = null;
  let tapListener: ((data: unknown) => void) | null = null;
  const unreportedTaps: unknown[] = [];
  permission.requestPermission = () => requestPermission().finally(() => permissionListener?.());

  const notifications = {
    permission,
    pushId: null as string | null,
    isOnScreen: (_data: unknown) => false,
    /** While the app is not running, the tap is reported at the next launch. */
    tapNotification(data: unknown) {
      if (tapListener) tapListener(data);
      else unreportedTaps.push(data);
    },
    onPermissionRequestEnd(listener: () => void) {
      permissionListener = listener;
      return () => void (permissionListener = null);
    },
    createChannels: async () => undefined,
    async getRegistration() {
      const { pushId } = notifications;
      return permission.status === 'granted' && pushId ? { label: 'Pixel 9', platform: 'android', pushId } : null;
    },
    deleteRegistration: async () => void (notifications.pushId = null),
    onTap(listener: (data: unknown) => void) {
      tapListener = listener;
      for (const data of unreportedTaps.splice(0)) listener(data);
      return () => void (tapListener = null);
    },
    setForegroundFilter(isOnScreen: (data: unknown) => boolean) {
      notifications.isOnScreen = isOnScreen;
      return () => void (notifications.isOnScreen = () => false);
    },
  };
  return notifications;
}
