import { DeviceSchema } from '@patrol/domain/schemas/devices';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { createRetryLoop } from '../../sync/retry-loop.ts';
import { useProfile, useUserSession } from '../auth/use-session.ts';
import { getPushPath } from './push-paths.ts';

/** Registers the phone once, as soon as it has the permission and a connection. */
function useDeviceRegistration(): void {
  const t = useTranslate();
  const { clock, connectivity, pushNotifications } = useAdapters();
  const { api } = useUserSession();
  const { role } = useProfile().user;

  useEffect(() => {
    if (pushNotifications === null) return;
    const abortController = new AbortController();
    const { runNow } = createRetryLoop({ clock, signal: abortController.signal }, async () => {
      if (role === 'client') {
        // A client viewer registers no device, so the token could still belong to a user who signed out offline.
        await pushNotifications.deleteRegistration();
      } else {
        await pushNotifications.createChannels({
          urgent: t('devices.push.urgentChannel'),
          updates: t('devices.push.updatesChannel'),
        });
        const registration = await pushNotifications.getRegistration();
        if (registration === null) return;
        await api.post('/devices', DeviceSchema, registration);
      }
      abortController.abort();
    });

    void runNow();
    const removeReconnectListener = connectivity.onReconnect(runNow);
    const removePermissionListener = pushNotifications.onPermissionRequestEnd(runNow);
    // The user may return from granting the permission in the system settings.
    const appStateSubscription = AppState.addEventListener('change', runNow);
    return () => {
      abortController.abort();
      removeReconnectListener();
      removePermissionListener();
      appStateSubscription.remove();
    };
  }, [api, clock, connectivity, pushNotifications, role, t]);
}

export function PushListener() {
  const { pushNotifications } = useAdapters();
  const { role } = useProfile().user;
  useDeviceRegistration();
  useEffect(
    () =>
      pushNotifications?.onTap((data) => {
        const path = getPushPath(data, role);
        if (path === null) return;
        // In the portal, navigate would reuse the screen of an open record and drop what was typed there.
        if (role !== 'guard') return router.push(path);
        // From a stacked screen, navigate would add another copy of the tabs with every reminder.
        const isTabPath = !path.startsWith('/guard/tasks/');
        if (isTabPath && router.canDismiss()) router.dismissTo(path);
        else router.navigate(path);
      }),
    [pushNotifications, role],
  );
  return null;
}
