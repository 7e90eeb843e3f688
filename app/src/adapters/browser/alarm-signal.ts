import type { AlarmSignal, DesktopNotifications } from '../alarm-signal.ts';
import type { PermissionStatus } from '../permission.ts';
import { playAlarmSound } from '../shared/alarm-sound.ts';

function toStatus(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}

const desktopNotifications: DesktopNotifications = {
  permission: {
    getStatus: async () => toStatus(Notification.permission),
    requestPermission: async () => toStatus(await Notification.requestPermission()),
  },
  showNotification({ id, title, body, onPress }) {
    if (Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      onPress();
    });
  },
};

// Safari on iOS has no Notification, and on Android its constructor throws.
const isSupported = 'Notification' in window && !navigator.userAgent.includes('Android');

export const alarmSignal: AlarmSignal = {
  playSound: playAlarmSound,
  desktopNotifications: isSupported ? desktopNotifications : null,
};
