import { onTestFinished } from 'vitest';
import { getLocalShifts } from '../../app/src/features/patrol/local-shifts.ts';
import { recordScan, startShift } from '../../app/src/features/patrol/patrol-actions.ts';
import { createSessionManager } from '../../app/src/session/session-manager.ts';
import { getCacheSection } from '../../app/src/sync/cache.ts';
import { isUnsent, outboxTable, sortByCapture } from '../../app/src/sync/outbox.ts';
import { createDevice, type Device } from '../../app/test/support/device.ts';
import { createAgency, SITE_COORDINATES } from '../../server/test/support/agency.ts';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';

export type GuardApp = ReturnType<typeof createGuardApp>;

/** The app's real session, store and sync code on a device, without screens. */
export function createGuardApp(device: Device) {
  let sessionManager = createSessionManager(device);
  const getClient = () => sessionManager.getSession().guardClient;
  const getEntries = () => sortByCapture(getClient().store.getRows(outboxTable));
  const getShifts = () => getLocalShifts(getCacheSection(getClient().store, 'shifts') ?? [], getEntries());

  function terminateApp() {
    sessionManager.stopSyncing();
    device.clock.cancelTimers();
  }

  return {
    getClient,
    getEntries,
    getShifts,
    terminateApp,
    getSessionManager: () => sessionManager,
    getSessionType: () => sessionManager.state.getValue().type,
    countUnsent: () => getEntries().filter(isUnsent).length,
    syncNow: () => sessionManager.resumeSession(),
    signOut: () => sessionManager.signOut(),
    async signIn({ user }) {
      await sessionManager.signIn(user.email, PASSWORD);
      await sessionManager.resumeSession();
    },
    restartApp() {
      terminateApp();
      sessionManager = createSessionManager(device);
      return sessionManager.resumeSession();
    },
    startShift: () => startShift(getClient(), getShifts()[0], device.clock.getNow(), null),
    scanCheckpoint: ({ qrValue }) =>
      recordScan(getClient(), getShifts()[0], { method: 'qr', tagValue: qrValue }, device.clock.getNow()),
  };
}

/** A new agency whose guard is signed in on a device at the site, with the shift started and synced. */
export async function startPatrol(server: TestServer, agencyOptions = {}) {
  const agency = await createAgency(server, agencyOptions);
  const device = createDevice(server);
  const app = createGuardApp(device);
  onTestFinished(app.terminateApp);
  device.locationProvider.setLocation(SITE_COORDINATES);
  await app.signIn(agency.guard);
  await app.startShift();
  await app.syncNow();
  const getPasses = async () => (await agency.admin.get(`/passes?shiftId=${agency.shift.id}`)).items;
  return { ...agency, device, app, getPasses };
}
