import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { buildEnd, buildPass, buildStart } from './support/operations.ts';
import { createRosterAgency } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function createAgencyAfterShift() {
  const agency = await createRosterAgency(server);
  server.clock.setTime(addMinutes(agency.shift.plannedEnd, 180));
  return agency;
}

test('a correction needs a reason', async () => {
  const { shift, requestCorrection } = await createAgencyAfterShift();

  const { body } = await requestCorrection(shift, { actualStart: shift.plannedStart, reason: ' ' });

  expect(body.fields).toEqual({ reason: 'reason_required' });
});

test('a shift without a guard cannot be corrected', async () => {
  const { createShift, requestCorrection } = await createAgencyAfterShift();
  const shift = await createShift({ guardId: null });

  const { body } = await requestCorrection(shift, { actualStart: shift.plannedStart });

  expect(body.fields).toEqual({ guardId: 'required' });
});

test('a corrected start recomputes the summary and sets the flag', async () => {
  const { guard, shift, checkpoints, requestCorrection } = await createAgencyAfterShift();
  const latePass = buildPass(shift, checkpoints[0], { scannedAt: addMinutes(shift.plannedStart, 70) });
  await guard.syncOperations(buildStart(shift), latePass);

  const { body } = await requestCorrection(shift, { actualStart: addMinutes(shift.plannedStart, 10) });

  expect(body).toMatchObject({ flags: ['corrected'], summary: { onTimeCount: 1, lateCount: 0 } });
});

test('a correction does not change the version of the plan', async () => {
  const { shift, requestCorrection } = await createAgencyAfterShift();

  expect((await requestCorrection(shift, { actualStart: shift.plannedStart })).body.version).toBe(shift.version);
});

test('the audit entry of a correction holds the original time and the reason', async () => {
  const { admin, guard, shift, requestCorrection } = await createAgencyAfterShift();
  const actualStart = addMinutes(shift.plannedStart, 10);
  await guard.syncOperations(buildStart(shift));

  await requestCorrection(shift, { actualStart, reason: 'Arrived later' });

  const { items } = await admin.get('/audit-entries?action=correct');
  expect(items[0].changes).toMatchObject({
    actualStart: { from: shift.plannedStart, to: actualStart },
    correctionReason: { to: 'Arrived later' },
  });
});

test('a Start and an End that arrive after a correction do not undo it', async () => {
  const { guard, shift, requestCorrection, getShift } = await createAgencyAfterShift();
  const times = { actualStart: addMinutes(shift.plannedStart, 10), actualEnd: addMinutes(shift.plannedEnd, -10) };
  await requestCorrection(shift, times);

  await guard.storeOperations(buildStart(shift), buildEnd(shift));

  expect(await getShift(shift)).toMatchObject({ ...times, status: 'ended' });
});

test.each([
  ['actualEnd', 'plannedEnd', ['corrected']],
  ['actualStart', 'plannedStart', ['auto_ended', 'corrected']],
])('correcting %s of an automatically ended shift to near %s gives the flags %j', async (field, source, flags) => {
  const { guard, shift, requestCorrection } = await createAgencyAfterShift();
  await guard.syncOperations(buildStart(shift));
  await server.runScheduledJobs();

  const { body } = await requestCorrection(shift, { [field]: addMinutes(shift[source], -5) });

  expect(body.flags).toEqual(flags);
});

test('a corrected start within the first hour clears late_start', async () => {
  const { guard, shift, requestCorrection } = await createAgencyAfterShift();
  await guard.storeOperations(buildStart(shift, { occurredAt: addMinutes(shift.plannedStart, 90), reason: 'Forgot' }));

  expect((await requestCorrection(shift, { actualStart: shift.plannedStart })).body.flags).toEqual(['corrected']);
});

test('a correction that starts a shift fixes its route version', async () => {
  const { admin, shift, route, requestCorrection, getShift } = await createAgencyAfterShift();
  await requestCorrection(shift, { actualStart: shift.plannedStart });

  await admin.patch(`/routes/${route.id}`, { version: 1, maxMinutes: 30 });

  expect(await getShift(shift)).toMatchObject({ status: 'active', routePlan: { version: 1 } });
});

test.each([
  [{}, { actualStart: 'correction_required' }],
  [{ actualEnd: '2027-03-01T20:00:00Z' }, { actualStart: 'required' }],
  [{ actualStart: '2027-03-09T17:00:00Z' }, { actualStart: 'time_in_future' }],
  [{ actualStart: '2026-03-01T17:00:00Z' }, { actualStart: 'time_far_from_plan' }],
  [{ actualStart: '2027-03-01T17:00:00Z', actualEnd: '2027-03-01T16:00:00Z' }, { actualEnd: 'shift_end_before_start' }],
])('the correction %j is rejected with %j', async (values, expectedFields) => {
  const { shift, requestCorrection } = await createAgencyAfterShift();

  expect((await requestCorrection(shift, values)).body.fields).toEqual(expectedFields);
});
