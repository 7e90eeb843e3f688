import { getLocalShifts } from '../../app/src/features/patrol/local-shifts.ts';
import { recordScan, startShift } from '../../app/src/features/patrol/patrol-actions.ts';
import { createSessionManager } from '../../app/src/session/session-manager.ts';
import { getCacheSection } from '../../app/src/sync/cache.ts';
import { isUnsent, outboxTable } from '../../app/src/sync/outbox.ts';
import type { Device } from '../../app/test/support/device.ts';
import { PASSWORD } from '../../server/test/support/api-client.ts';

/** The app's real session, store and sync code on a device, without screens. */
export function createGuardApp(device: Device) {
  let sessionManager = createSessionManager(device);
  const getClient = () => sessionManager.getSession().guardClient;
  const getEntries = () => getClient().store.getRows(outboxTable);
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
    scanCheckpoint: ({ qrValue }, shift = getShifts()[0]) =>
      recordScan(getClient(), shift, { method: 'qr', tagValue: qrValue }, device.clock.getNow()),
  };
}
