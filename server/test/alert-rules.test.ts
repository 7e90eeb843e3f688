import { describe, expect, test } from 'vitest';
import { createAlertScenario, getTimeAt, runJobsOnNewInstances } from './support/alerts.ts';
import { buildEnd, buildStart } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const HOURLY_ROUNDS = { route: { maxMinutes: 30, repeatEveryMinutes: 60 } };
const WELFARE_POST = { site: { welfareCheckMinutes: 30 }, shift: { routeId: null } };

describe('shift_start_overdue', () => {
  async function raiseStartAlert() {
    const scenario = await createAlertScenario(server, { isStarted: false });
    await scenario.runJobsAt(15);
    return scenario;
  }

  test('is not raised 14 min after plannedStart', async () => {
    const { runJobsAt, getAlerts } = await createAlertScenario(server, { isStarted: false });
    await runJobsAt(14);
    expect(await getAlerts()).toEqual([]);
  });

  test('is raised 15 min after plannedStart', async () => {
    const { shift, site, getAlerts } = await raiseStartAlert();
    expect(await getAlerts()).toMatchObject([
      { type: 'shift_start_overdue', status: 'open', shiftId: shift.id, siteId: site.id },
    ]);
  });

  test('is raised for a shift without a guard', async () => {
    const { runJobsAt, getAlerts } = await createAlertScenario(server, { isStarted: false, shift: { guardId: null } });
    await runJobsAt(15);
    expect(await getAlerts()).toMatchObject([{ type: 'shift_start_overdue', guardName: null }]);
  });

  test("is pushed to the site's supervisor", async () => {
    const { supervisor, runJobsAt, getAlerts } = await createAlertScenario(server, { isStarted: false });
    const getPushes = await registerPushDevice(server, supervisor);
    await runJobsAt(15);
    const [{ id: alertId }] = await getAlerts();
    await expect.poll(getPushes).toMatchObject([
      {
        title: 'Shift not started · Harbour depot',
        body: 'Gina Guard · Start was planned for 18:00',
        data: { alertId },
      },
    ]);
  });

  test('resolves when the Start arrives', async () => {
    const { guard, shift, getAlerts } = await raiseStartAlert();
    await guard.syncOperations(buildStart(shift));
    expect(await getAlerts()).toMatchObject([{ status: 'resolved', resolvedByName: null }]);
  });

  test('resolves when the shift is cancelled', async () => {
    const { admin, shift, getAlerts } = await raiseStartAlert();
    await admin.post(`/shifts/${shift.id}/cancel`, { reason: 'Site closed' });
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('resolves when the shift is rescheduled', async () => {
    const { admin, shift, getAlerts } = await raiseStartAlert();
    await admin.patch(`/shifts/${shift.id}`, { version: shift.version, plannedStart: getTimeAt(120) });
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('stays open when the shift becomes missed', async () => {
    const { runJobsAt, getAlerts } = await raiseStartAlert();
    await runJobsAt(61);
    expect(await getAlerts()).toMatchObject([{ status: 'open' }]);
  });
});

describe('round_overdue', () => {
  async function raiseRoundAlert() {
    const scenario = await createAlertScenario(server, HOURLY_ROUNDS);
    await scenario.runJobsAt(35);
    return scenario;
  }

  test('is not raised 4 min after dueAt', async () => {
    const { runJobsAt, getAlerts } = await createAlertScenario(server, HOURLY_ROUNDS);
    await runJobsAt(34);
    expect(await getAlerts()).toEqual([]);
  });

  test('is raised 5 min after dueAt if one checkpoint is unscanned', async () => {
    const { guard, buildRound, runJobsAt, getAlerts } = await createAlertScenario(server, HOURLY_ROUNDS);
    await guard.syncOperations(...buildRound(1).slice(1));
    await runJobsAt(35);
    expect(await getAlerts()).toMatchObject([{ type: 'round_overdue', roundIndex: 0, since: getTimeAt(30) }]);
  });

  test('is not raised for a complete round', async () => {
    const { guard, buildRound, runJobsAt, getAlerts } = await createAlertScenario(server, HOURLY_ROUNDS);
    await guard.syncOperations(...buildRound(1));
    await runJobsAt(35);
    expect(await getAlerts()).toEqual([]);
  });

  test('resolves when its passes arrive', async () => {
    const { guard, buildRound, getAlerts } = await raiseRoundAlert();
    await guard.syncOperations(...buildRound(35));
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('resolves when a later round is completed', async () => {
    const { guard, buildRound, runJobsAt, getAlerts } = await raiseRoundAlert();
    await runJobsAt(65);
    await guard.syncOperations(...buildRound(65));
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('resolves when the shift ends', async () => {
    const { guard, buildAction, getAlerts } = await raiseRoundAlert();
    await guard.syncOperations(buildAction('endShift'));
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('is not raised for a second round while the first alert is unresolved', async () => {
    const { runJobsAt, getAlerts } = await raiseRoundAlert();
    await runJobsAt(95);
    expect(await getAlerts()).toHaveLength(1);
  });

  test('is raised for the next round after a supervisor resolved the first alert', async () => {
    const { supervisor, runJobsAt, getAlerts } = await raiseRoundAlert();
    await supervisor.post(`/alerts/${(await getAlerts())[0].id}/resolve`);
    await runJobsAt(95);
    expect(await getAlerts()).toMatchObject([{ roundIndex: 1, status: 'open' }, { roundIndex: 0 }]);
  });
});

describe('welfare_check_overdue', () => {
  async function raiseWelfareAlert() {
    const scenario = await createAlertScenario(server, WELFARE_POST);
    await scenario.runJobsAt(35);
    return scenario;
  }

  test('is raised after the interval plus 5 min without a record', async () => {
    const { getAlerts } = await raiseWelfareAlert();
    expect(await getAlerts()).toMatchObject([{ type: 'welfare_check_overdue', since: getTimeAt(0) }]);
  });

  test('is not raised until the interval plus 5 min after the latest record', async () => {
    const { guard, buildAction, runJobsAt, getAlerts } = await createAlertScenario(server, WELFARE_POST);
    server.clock.setTime(getTimeAt(20));
    await guard.syncOperations(buildAction('createWelfareCheck'));
    await runJobsAt(54);
    expect(await getAlerts()).toEqual([]);
  });

  test('resolves when a newer record arrives', async () => {
    const { guard, buildAction, getAlerts } = await raiseWelfareAlert();
    await guard.syncOperations(buildAction('createWelfareCheck'));
    expect(await getAlerts()).toMatchObject([{ status: 'resolved' }]);
  });

  test('is raised again after another interval without a record', async () => {
    const { guard, buildAction, runJobsAt, getAlerts } = await raiseWelfareAlert();
    await guard.syncOperations(buildAction('createWelfareCheck'));
    await runJobsAt(70);
    expect(await getAlerts()).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
  });

  test('stays open when the shift is ended automatically', async () => {
    const { runJobsAt, getAlerts } = await raiseWelfareAlert();
    await runJobsAt(601);
    expect(await getAlerts()).toMatchObject([{ status: 'open' }]);
  });
});

describe.each([
  { type: 'shift_start_overdue', options: { isStarted: false } },
  { type: 'round_overdue', options: HOURLY_ROUNDS },
  { type: 'welfare_check_overdue', options: WELFARE_POST },
])('every cause: $type', ({ type, options }) => {
  test('is raised once by two instances that run the job at once', async () => {
    const { getAlerts } = await createAlertScenario(server, options);
    server.clock.setTime(getTimeAt(35));
    await runJobsOnNewInstances(server, 2);
    expect(await getAlerts()).toMatchObject([{ type }]);
  });

  test('is not raised again after a supervisor resolved it and the server restarted', async () => {
    const { supervisor, runJobsAt, getAlerts } = await createAlertScenario(server, options);
    await runJobsAt(35);
    await supervisor.post(`/alerts/${(await getAlerts())[0].id}/resolve`);
    server.clock.setTime(getTimeAt(80));
    await runJobsOnNewInstances(server, 1);
    expect(await getAlerts()).toMatchObject([{ type, status: 'resolved' }]);
  });

  test('is not raised after plannedEnd', async () => {
    const { runJobsAt, getAlerts } = await createAlertScenario(server, options);
    await runJobsAt(481);
    expect(await getAlerts()).toEqual([]);
  });
});

test('a guard who patrolled on time without signal ends with no open alert and full compliance', async () => {
  const options = { ...HOURLY_ROUNDS, site: { welfareCheckMinutes: 90 } };
  const { admin, guard, shift, buildRound, runJobsAt, getAlerts } = await createAlertScenario(server, options);
  for (let minutes = 60; minutes <= 480; minutes += 60) await runJobsAt(minutes);
  const passes = Array.from({ length: 8 }, (_, roundIndex) => buildRound(roundIndex * 60 + 10)).flat();

  await guard.syncOperations(...passes, buildEnd(shift));
  await runJobsAt(480);

  expect(await getAlerts()).toMatchObject([{ status: 'resolved' }, { status: 'resolved' }]);
  expect((await admin.get(`/shifts/${shift.id}`)).summary.compliancePercent).toBe(100);
});
