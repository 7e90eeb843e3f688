import path from 'node:path';
import { cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { type ApiClient, PASSWORD } from '../../../server/test/support/api-client.ts';
import { AppProviders } from '../../src/AppProviders.tsx';
import { createSessionManager, type SessionManager } from '../../src/session/session-manager.ts';
import { createFakeAlarmSignal } from '../fakes/alarm-signal.ts';
import { createFakeCamera } from '../fakes/camera.tsx';
import { createFakeCharts } from '../fakes/charts.tsx';
import { createFakeFiles } from '../fakes/files.ts';
import { createFakeMaps } from '../fakes/maps.tsx';
import { createFakeNfcReader } from '../fakes/nfc-reader.ts';
import { createFakePhotoCapture } from '../fakes/photo-capture.tsx';
import { createFakePushNotifications } from '../fakes/push-notifications.ts';
import { createFakeReminders } from '../fakes/reminders.ts';
import type { Backend } from './backend.ts';
import { createDevice } from './device.ts';

export type Phone = ReturnType<typeof createPhone>;

const routeContext = getMockContext(path.join(__dirname, '../../src/routes'));
let runningApp: { phone: Phone; sessionManager: SessionManager } | null = null;

/** Node's fetch accepts only Node's AbortSignal, and React Native installs its own. */
function fetchInNodeRealm(url: string, { signal, ...options }: RequestInit) {
  const abortController = new globalThis.nodeRealm.AbortController();
  signal?.addEventListener('abort', () => abortController.abort());
  return globalThis.nodeRealm.fetch(url, { ...options, signal: abortController.signal });
}

/** All adapters as fakes, each with its own controls: `phone.network.goOffline()`. */
export function createPhone({ server }: Backend) {
  return {
    ...createDevice(server, fetchInNodeRealm),
    alarmSignal: createFakeAlarmSignal(),
    camera: createFakeCamera(),
    charts: createFakeCharts(),
    files: createFakeFiles(),
    haptics: { playPattern: jest.fn() },
    maps: createFakeMaps(),
    nfcReader: createFakeNfcReader(),
    photoCapture: createFakePhotoCapture(),
    pushNotifications: createFakePushNotifications(),
    reminders: createFakeReminders(),
    system: { languageCodes: ['en'], openUrl: jest.fn(async () => undefined), openAppSettings: jest.fn() },
  };
}

/** Ends the running app as the operating system would: only what is in the phone's storage remains. */
export async function terminateApp() {
  if (runningApp === null) return;
  const { phone, sessionManager } = runningApp;
  runningApp = null;
  sessionManager.stopSyncing();
  await cleanup();
  phone.clock.cancelTimers();
}

/** A cold start, after terminating the running app. With `signedInAs`, that user is signed in first. */
export async function launchApp(
  phone: Phone,
  { url = '/', signedInAs }: { url?: string; signedInAs?: ApiClient } = {},
) {
  await terminateApp();
  const sessionManager = createSessionManager(phone);
  if (signedInAs !== undefined) {
    await sessionManager.signIn(signedInAs.user.email, PASSWORD);
    await sessionManager.resumeSession();
  }
  await render(
    <AppProviders adapters={phone} sessionManager={sessionManager}>
      <ExpoRoot context={routeContext} location={url} />
    </AppProviders>,
  );
  runningApp = { phone, sessionManager };
  return sessionManager;
}

afterEach(terminateApp);
