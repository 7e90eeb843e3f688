import { addDays, addMinutes } from '@patrol/domain/rules/time';
import { FAULT_STEPS, runShiftJobs, switchGuard } from './fault-steps.ts';
import { GUARD_STEPS, runGuardStep } from './guard-steps.ts';
import {
  expectOneAuditEntryEach,
  expectOutboxFlushed,
  expectPhotosStored,
  expectRecordsStoredOnce,
  expectSummariesAgree,
  loadUnsentRows,
} from './invariants.ts';
import { createPhone } from './phone.ts';
import { PHONE_COUNT } from './schedule.ts';
import { createVirtualTime } from './virtual-time.ts';

const SHIFT_MINUTES = 120;

/** Covers a running timeout, and then the longest retry delay for the session, the records and the photos in turn. */
const RECOVERY_SECONDS = 600;

/** Gives each guard a new shift, so long after the previous schedule that its shifts have left the guard cache. */
async function planShifts({ server, agency: { admin, site, route, guards } }) {
  const plannedStart = addDays(server.clock.getNow(), 2);
  server.clock.setTime(plannedStart);
  await runShiftJobs({ server });
  const plan = {
    siteId: site.id,
    routeId: route.id,
    plannedStart,
    plannedEnd: addMinutes(plannedStart, SHIFT_MINUTES),
  };
  return Array.fromAsync(guards, ({ id }) => admin.post('/shifts', { ...plan, guardId: id }));
}

async function startRun({ server, agency }) {
  const shifts = await planShifts({ server, agency });
  const time = createVirtualTime(server.clock);
  const phones = Array.from({ length: PHONE_COUNT }, () => createPhone(server.url, time));
  await Promise.all(phones.map((phone, index) => switchGuard(phone, agency.guards[index])));
  await time.waitUntilIdle();
  return { server, agency, shifts, time, phones, confirmedRecords: [] };
}

/** On a full disk the app shows an error instead of a confirmation. */
function ignoreStorageFailure(error) {
  if (error.code !== 'storage_failed') throw error;
}

async function runStep(run, step) {
  const phone = run.phones[step.phoneIndex];
  if (step.type in GUARD_STEPS) await runGuardStep(run, phone, step).catch(ignoreStorageFailure);
  else await FAULT_STEPS[step.type](run, phone, step);
  await run.time.waitUntilIdle();
}

function stopFaults(phone) {
  Object.assign(phone, { isOffline: false, isSecureStorageLocked: false, requestFaults: [] });
  Object.assign(phone.sqlite.faults, { isDiskFull: false, isUnreadable: false });
}

/** The outbox of a guard who signed out is sent only when that guard signs in on the same phone again. */
async function signInOutboxOwners({ agency, time }, phone) {
  for (const guard of agency.guards) {
    if ((await loadUnsentRows(phone, guard.id)).length === 0) continue;
    await switchGuard(phone, guard);
    await time.waitUntilIdle();
    await expectOutboxFlushed(phone);
  }
}

/** Returns the records that the phones confirmed. */
export async function runSchedule(simulation, { steps, requestFaults }) {
  const run = await startRun(simulation);
  for (const [index, phone] of run.phones.entries()) phone.requestFaults = [...requestFaults[index]];
  for (const step of steps) await runStep(run, step);

  for (const phone of run.phones) stopFaults(phone);
  await run.time.advanceSeconds(RECOVERY_SECONDS);

  for (const phone of run.phones) await expectOutboxFlushed(phone);
  for (const phone of run.phones) await signInOutboxOwners(run, phone);
  await expectRecordsStoredOnce(run);
  await expectOneAuditEntryEach(run);
  await expectPhotosStored(run);
  await expectSummariesAgree(run);

  for (const phone of run.phones) phone.sqlite.connection.close();
  return run.confirmedRecords;
}
