import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushNotifications } from '../../src/adapters/native/push-notifications.ts';

jest.mock('expo-device', () => ({ modelName: 'Pixel 9' }));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const notification = { request: { identifier: 'notification-1', content: { data: { taskId: 'task-001' } } } };

afterEach(() => jest.resetAllMocks());

function handleInForeground() {
  return nativeModule.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

test('a denied permission gives no registration', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await pushNotifications.getRegistration()).toBeNull();
});

test('a registration names the model, the platform and the token', async () => {
  const pushId = 'ExponentPushToken[phone]';
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.getExpoPushTokenAsync.mockResolvedValue({ data: pushId });

  expect(await pushNotifications.getRegistration()).toEqual({ label: 'Pixel 9', platform: Platform.OS, pushId });
});

test('the end of a permission request is reported', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const listener = jest.fn();
  pushNotifications.onPermissionRequestEnd(listener);

  await pushNotifications.permission.requestPermission();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('channels are created only on Android', async () => {
  await pushNotifications.createChannels({ urgent: 'Alarms', updates: 'Tasks' });

  const channelIds = nativeModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['urgent', 'updates'] : []);
});

test('a tap that starts the app and also arrives as an event is reported once', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue({ notification });
  const listener = jest.fn();

  pushNotifications.onTap(listener);
  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(listener.mock.calls).toEqual([[{ taskId: 'task-001' }]]);
});

test('a notification whose content is on screen is hidden', async () => {
  pushNotifications.setForegroundFilter(() => true);

  expect(await handleInForeground()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

test('notifications are shown again once the filter is removed', async () => {
  const removeFilter = pushNotifications.setForegroundFilter(() => true);

  removeFilter();

  expect(await handleInForeground()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});
