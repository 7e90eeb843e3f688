import { SHIFT_SCHEDULED_JOBS } from '../../server/src/features/shifts/jobs.ts';
import { SITE_COORDINATES } from '../../server/test/support/agency.ts';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import type { Phone } from './phone.ts';

export async function switchGuard({ sessionManager }: Phone, guard) {
  await sessionManager.signOut();
  await sessionManager.signIn(guard.email, PASSWORD);
}

export async function runShiftJobs({ server }) {
  for (const job of SHIFT_SCHEDULED_JOBS) await job.run(server.context);
}

/** Later steps run while a sign-in waits for the network. Under faults it may fail, which the app shows as an error. */
function startSessionChange(change: Promise<void>) {
  change.catch(() => undefined);
}

/** The steps that create no record. */
export const FAULT_STEPS = {
  runShiftJobs,
  advanceTime: ({ time }, _phone, { seconds }) => time.advanceSeconds(seconds),
  signOut: (_run, phone) => startSessionChange(phone.sessionManager.signOut()),
  switchGuard: ({ agency }, phone, { guardIndex }) => startSessionChange(switchGuard(phone, agency.guards[guardIndex])),
  restartApp: (_run, phone) => phone.restartApp(),
  lockSecureStorage({ time }, phone, { seconds }) {
    phone.isSecureStorageLocked = true;
    time.startTimer(() => (phone.isSecureStorageLocked = false), seconds * 1000);
  },
  receiveLocationFix(_run, phone) {
    phone.locationProvider.setLocation({ ...SITE_COORDINATES, measuredAt: phone.getNow() });
  },
  changeClock(_run, phone, { skewMinutes }) {
    phone.clockSkewMinutes = skewMinutes;
  },
  goOffline({ time }, phone, { seconds }) {
    phone.isOffline = true;
    time.startTimer(() => (phone.isOffline = false), seconds * 1000);
  },
  fillDisk({ time }, { sqlite }, { seconds }) {
    sqlite.faults.isDiskFull = true;
    time.startTimer(() => (sqlite.faults.isDiskFull = false), seconds * 1000);
  },
  restartWithUnreadableDisk({ time }, { sqlite, restartApp }, { seconds }) {
    sqlite.faults.isUnreadable = true;
    time.startTimer(() => (sqlite.faults.isUnreadable = false), seconds * 1000);
    restartApp();
  },
};
