import { describe, expect, test } from 'vitest';
import { createAlertScenario, getTimeAt, runJobsOnNewInstances } from './support/alerts.ts';
import { waitForMail } from './support/mail.ts';
import { buildEvent } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function countEscalations({ user }) {
  const { rowCount } = await server.context.pool.query(
    "select from audit_entries where org_id = $1 and action = 'escalate'",
    [user.orgId],
  );
  return rowCount;
}

async function addRaisedAlert(scenario) {
  const [{ id }] = await scenario.getAlerts();
  const acknowledgeCause = () => scenario.supervisor.post(`/alerts/${id}/acknowledge`);
  return { ...scenario, path: `/alerts/${id}`, data: { alertId: id }, acknowledgeCause };
}

// Each of these reaches the server 35 min after the planned start.

async function raiseSos() {
  const scenario = await createAlertScenario(server);
  server.clock.setTime(getTimeAt(35));
  await scenario.guard.syncOperations(scenario.buildAction('triggerSos', { occurredAt: getTimeAt(2) }));
  return addRaisedAlert(scenario);
}

async function raiseWelfareAlert() {
  const scenario = await createAlertScenario(server, { site: { welfareCheckMinutes: 30 } });
  await scenario.runJobsAt(35);
  return addRaisedAlert(scenario);
}

async function reportUrgentEvent() {
  const scenario = await createAlertScenario(server);
  server.clock.setTime(getTimeAt(35));
  const [{ id }] = await scenario.guard.syncOperations(buildEvent(scenario.shift, { severity: 3 }));
  const acknowledgeCause = () => scenario.supervisor.patch(`/events/${id}`, { status: 'acknowledged' });
  return { ...scenario, path: `/events/${id}`, data: { eventId: id }, acknowledgeCause };
}

describe.each([
  { title: 'SOS', createCause: raiseSos },
  { title: 'Welfare check overdue', createCause: raiseWelfareAlert },
  { title: 'Urgent event no. 1', createCause: reportUrgentEvent },
])('$title', ({ title, createCause }) => {
  const expectedTitle = `Not acknowledged: ${title} · Harbour depot`;

  test('does not escalate 4 min after it reached the server', async () => {
    const { admin, runJobsAt } = await createCause();
    await runJobsAt(39);
    expect(await countEscalations(admin)).toBe(0);
  });

  test('is pushed to the admins after 5 min', async () => {
    const { admin, data, runJobsAt } = await createCause();
    const getPushes = await registerPushDevice(server, admin);
    await runJobsAt(40);
    await expect.poll(getPushes).toMatchObject([{ title: expectedTitle, data, isUrgent: true }]);
  });

  test('is emailed to the admins with its link after 5 min', async () => {
    const { admin, path, runJobsAt } = await createCause();
    await runJobsAt(40);
    const mail = await waitForMail(server, admin.user.email);
    expect(mail).toMatchObject({ subject: expectedTitle, text: expect.stringContaining(`${server.url}${path}`) });
  });

  test('does not escalate once acknowledged', async () => {
    const { admin, acknowledgeCause, runJobsAt } = await createCause();
    await acknowledgeCause();
    await runJobsAt(40);
    expect(await countEscalations(admin)).toBe(0);
  });

  test('escalates once after a restart with two instances', async () => {
    const { admin } = await createCause();
    server.clock.setTime(getTimeAt(40));
    await runJobsOnNewInstances(server, 2);
    expect(await countEscalations(admin)).toBe(1);
  });
});

test('a second SOS does not postpone the escalation', async () => {
  const { admin, guard, buildAction, runJobsAt } = await raiseSos();
  server.clock.setTime(getTimeAt(39));
  await guard.storeOperations(buildAction('triggerSos'));
  await runJobsAt(40);
  expect(await countEscalations(admin)).toBe(1);
});

test('a second SOS escalates although the first was acknowledged', async () => {
  const { admin, guard, acknowledgeCause, buildAction, runJobsAt } = await raiseSos();
  await acknowledgeCause();
  await guard.syncOperations(buildAction('triggerSos'));
  await runJobsAt(40);
  expect(await countEscalations(admin)).toBe(1);
});

test('an overdue start does not escalate', async () => {
  const { admin, runJobsAt } = await createAlertScenario(server, { isStarted: false });
  await runJobsAt(15);
  await runJobsAt(30);
  expect(await countEscalations(admin)).toBe(0);
});

test('an event that is not urgent does not escalate', async () => {
  const { admin, guard, shift, runJobsAt } = await createAlertScenario(server);
  await guard.storeOperations(buildEvent(shift));
  await runJobsAt(30);
  expect(await countEscalations(admin)).toBe(0);
});
