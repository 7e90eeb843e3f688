import { PUSH_CHANNEL_IDS } from '@patrol/domain/schemas/push';
import { modelName } from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionStatus } from '../permission.ts';
import type { PushNotifications } from '../push-notifications.ts';

const URGENT_VIBRATION_MS = [0, 600, 200, 600, 200, 600];

const permissionListeners = new Set<() => void>();

function setNotificationHandler(isOnScreen: (data: unknown) => boolean): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !isOnScreen(request.content.data);
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });
}

export const pushNotifications: PushNotifications = {
  permission: {
    getStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    async requestPermission() {
      const response = await Notifications.requestPermissionsAsync();
      for (const listener of permissionListeners) listener();
      return toPermissionStatus(response);
    },
  },

  onPermissionRequestEnd(listener) {
    permissionListeners.add(listener);
    return () => void permissionListeners.delete(listener);
  },

  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.urgent, {
      name: names.urgent,
      importance: Notifications.AndroidImportance.MAX,
      // The alarm stream is audible while the ringer is muted.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: URGENT_VIBRATION_MS,
    });
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.updates, {
      name: names.updates,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getRegistration() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { data: pushId } = await Notifications.getExpoPushTokenAsync();
    return { label: modelName ?? Platform.OS, platform: Platform.OS, pushId };
  },

  deleteRegistration: () => Notifications.unregisterForNotificationsAsync(),

  onTap(listener) {
    let lastIdentifier: string | undefined;
    function reportTap(response: Notifications.NotificationResponse | null): void {
      // The tap that starts the app can arrive both as the last response and as an event.
      if (response === null || response.notification.request.identifier === lastIdentifier) return;
      lastIdentifier = response.notification.request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  setForegroundFilter(isOnScreen) {
    setNotificationHandler(isOnScreen);
    return () => setNotificationHandler(() => false);
  },
};
