import { addSeconds } from '@patrol/domain/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAgency } from './support/agency.ts';
import { getTimeAt } from './support/alerts.ts';
import { buildEnd, buildOperation, buildPass, buildSos, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

beforeEach(() => server.clock.setTime(getTimeAt(0)));

async function createScenario() {
  const agency = await createAgency(server);
  return { ...agency, getShift: () => agency.admin.get(`/shifts/${agency.shift.id}`) };
}

async function runJobsAt(instant) {
  server.clock.setTime(instant);
  await server.runScheduledJobs();
}

describe('Start', () => {
  test('30 min early is allowed', async () => {
    const { guard, shift, getShift } = await createScenario();

    await guard.syncOperations(buildStart(shift, { occurredAt: getTimeAt(-30), lat: 52.5, lng: 13.4 }));

    expect(await getShift()).toMatchObject({
      status: 'active',
      actualStart: getTimeAt(-30),
      startLat: 52.5,
      flags: [],
    });
  });

  test.each([-31, 481])('%i min after plannedStart is outside the window', async (minutes) => {
    const { guard, shift } = await createScenario();

    const [result] = await guard.syncOperations(buildStart(shift, { occurredAt: getTimeAt(minutes), reason: 'Bus' }));

    expect(result).toMatchObject({ status: 422, code: 'start_outside_window' });
  });

  test('after 60 min needs a reason', async () => {
    const { guard, shift } = await createScenario();

    const [result] = await guard.syncOperations(buildStart(shift, { occurredAt: getTimeAt(61) }));

    expect(result).toMatchObject({ status: 422, fields: { reason: 'reason_required' } });
  });

  test('after 60 min with a reason is flagged late_start', async () => {
    const { guard, shift, getShift } = await createScenario();
    await runJobsAt(getTimeAt(61));

    await guard.syncOperations(buildStart(shift, { occurredAt: getTimeAt(61), reason: 'Flat tyre' }));

    expect(await getShift()).toMatchObject({ status: 'active', flags: ['late_start'], lateStartReason: 'Flat tyre' });
  });

  test('made offline takes precedence over missed', async () => {
    const { guard, shift, getShift } = await createScenario();
    await runJobsAt(getTimeAt(90));

    await guard.syncOperations(buildStart(shift));

    expect(await getShift()).toMatchObject({ status: 'active', flags: [] });
  });

  test('made offline takes precedence over a reschedule', async () => {
    const { admin, guard, shift, getShift } = await createScenario();
    await admin.patch(`/shifts/${shift.id}`, { version: shift.version, plannedStart: getTimeAt(300) });

    await guard.syncOperations(buildStart(shift, { shiftVersion: shift.version }));

    expect(await getShift()).toMatchObject({ status: 'active', flags: ['schedule_changed'] });
  });

  test('made offline restores a deleted shift', async () => {
    const { admin, guard, shift, getShift } = await createScenario();
    await admin.delete(`/shifts/${shift.id}`);

    await guard.syncOperations(buildStart(shift, { shiftVersion: shift.version }));

    expect(await getShift()).toMatchObject({ status: 'active', cancelledAt: null, flags: ['schedule_changed'] });
  });

  test('more than 5 min ahead of server time is flagged clock_skew', async () => {
    const { guard, shift, getShift } = await createScenario();

    await guard.syncOperations(buildStart(shift, { occurredAt: getTimeAt(6) }));

    expect((await getShift()).flags).toEqual(['clock_skew']);
  });

  test('the earliest of several counts', async () => {
    const { guard, shift, getShift } = await createScenario();

    await guard.storeOperations(
      ...[-5, -10, -1].map((minutes) => buildStart(shift, { occurredAt: getTimeAt(minutes) })),
    );

    expect((await getShift()).actualStart).toBe(getTimeAt(-10));
  });

  test('makes a pass count that arrived before it', async () => {
    const { guard, shift, checkpoints, getShift } = await createScenario();
    const pass = buildPass(shift, checkpoints[0]);

    await guard.syncOperations(pass, buildStart(shift));

    expect(await guard.get(`/passes/${pass.id}`)).toMatchObject({ state: 'passed', flags: [] });
    expect((await getShift()).summary.onTimeCount).toBe(1);
  });

  test('fixes the route version that the phone had', async () => {
    const { admin, guard, shift, route, getShift } = await createScenario();
    await admin.patch(`/routes/${route.id}`, {
      version: route.version,
      checkpointIds: route.checkpointIds.slice(0, 1),
    });

    await guard.syncOperations(buildStart(shift, { routeVersion: route.version }));

    expect((await getShift()).summary.expectedCount).toBe(3);
  });
});

describe('End', () => {
  test('without a Start is rejected', async () => {
    const { guard, shift } = await createScenario();

    expect(await guard.syncOperations(buildEnd(shift))).toMatchObject([{ status: 422, code: 'shift_not_started' }]);
  });

  test('the latest of several counts', async () => {
    const { guard, shift, getShift } = await createScenario();
    const ends = [100, 200, 150].map((minutes) => buildEnd(shift, { occurredAt: getTimeAt(minutes) }));

    await guard.storeOperations(buildStart(shift), ...ends);

    expect((await getShift()).actualEnd).toBe(getTimeAt(200));
  });
});

describe('the missed-shift job', () => {
  test.each([
    [getTimeAt(60), 'planned'],
    [addSeconds(getTimeAt(60), 1), 'missed'],
  ])('at %s leaves the status %s', async (instant, status) => {
    const { getShift } = await createScenario();

    await runJobsAt(instant);

    expect((await getShift()).status).toBe(status);
  });

  test('fixes the route version, so that a later edit does not change the KPI', async () => {
    const { admin, route, getShift } = await createScenario();
    await runJobsAt(getTimeAt(61));

    await admin.patch(`/routes/${route.id}`, {
      version: route.version,
      checkpointIds: route.checkpointIds.slice(0, 1),
    });

    expect((await getShift()).summary).toMatchObject({ expectedCount: 3, missedCount: 3 });
  });
});

describe('the auto-end job', () => {
  async function createShiftWithoutEnd(lastRecordMinutes = 400) {
    const scenario = await createScenario();
    const { guard, shift, checkpoints } = scenario;
    server.clock.setTime(getTimeAt(lastRecordMinutes));
    await guard.syncOperations(
      buildStart(shift),
      buildPass(shift, checkpoints[0], { scannedAt: getTimeAt(lastRecordMinutes) }),
    );
    return scenario;
  }

  test('ends a shift at its last record, 2 h after plannedEnd', async () => {
    const { getShift } = await createShiftWithoutEnd();

    await runJobsAt(getTimeAt(600));

    expect(await getShift()).toMatchObject({ status: 'ended', actualEnd: getTimeAt(400), flags: ['auto_ended'] });
  });

  test('waits while the last record is less than 2 h old', async () => {
    const { getShift } = await createShiftWithoutEnd(500);

    await runJobsAt(getTimeAt(619));

    expect((await getShift()).status).toBe('active');
  });

  test('moves the end to a later pass that waited offline', async () => {
    const { guard, shift, checkpoints, getShift } = await createShiftWithoutEnd(100);
    await runJobsAt(getTimeAt(600));
    await guard.syncOperations(buildPass(shift, checkpoints[1], { scannedAt: getTimeAt(450) }));

    await runJobsAt(getTimeAt(601));

    expect(await getShift()).toMatchObject({ actualEnd: getTimeAt(450), flags: ['auto_ended'] });
  });

  test('moves the end to a later message that waited offline', async () => {
    const { guard, shift, getShift } = await createShiftWithoutEnd(100);
    await runJobsAt(getTimeAt(600));
    const message = { shiftId: shift.id, body: 'All quiet', sentAt: getTimeAt(450) };
    await guard.storeOperations(buildOperation('createMessage', message));

    await runJobsAt(getTimeAt(601));

    expect((await getShift()).actualEnd).toBe(getTimeAt(450));
  });

  test('moves the end to a later task result that waited offline', async () => {
    const { guard, shift, createTask, getShift } = await createShiftWithoutEnd(100);
    const task = await createTask();
    await runJobsAt(getTimeAt(600));
    const result = { shiftId: shift.id, taskId: task.id, occurredAt: getTimeAt(450) };
    await guard.storeOperations(buildOperation('completeTask', result));

    await runJobsAt(getTimeAt(601));

    expect((await getShift()).actualEnd).toBe(getTimeAt(450));
  });

  test('does not count a message that was sent off duty as the last record', async () => {
    const { guard, shift, getShift } = await createShiftWithoutEnd();
    await runJobsAt(getTimeAt(700));
    const message = { shiftId: shift.id, body: 'I forgot to end my shift', sentAt: getTimeAt(700) };

    await guard.storeOperations(buildOperation('createMessage', message));

    expect((await getShift()).lastRecordAt).toBe(getTimeAt(400));
  });

  test('does not move the end to an SOS that was sent off duty', async () => {
    const { guard, shift, getShift } = await createShiftWithoutEnd();
    await runJobsAt(getTimeAt(700));
    await guard.syncOperations(buildSos(shift, { occurredAt: getTimeAt(700) }));

    await runJobsAt(getTimeAt(701));

    expect(await getShift()).toMatchObject({ lastRecordAt: getTimeAt(700), actualEnd: getTimeAt(400) });
  });

  test("is replaced by the guard's own End", async () => {
    const { guard, shift, getShift } = await createShiftWithoutEnd();
    await runJobsAt(getTimeAt(600));

    await guard.syncOperations(buildEnd(shift));

    expect(await getShift()).toMatchObject({ actualEnd: shift.plannedEnd, flags: [] });
  });
});
