import { expect, test } from 'vitest';
import { createUser } from './support/agency.ts';
import { createAlertScenario, getTimeAt } from './support/alerts.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function raiseSos(options = {}) {
  const scenario = await createAlertScenario(server, options);
  const getPushes = await registerPushDevice(server, scenario.supervisor);
  const sos = scenario.buildAction('triggerSos');
  await scenario.guard.syncOperations(sos);
  const [alert] = await scenario.getAlerts();
  const getCachedSignals = async () => (await scenario.guard.get('/guard-cache')).changedSections.sosSignals;
  server.clock.setTime(getTimeAt(1));
  return { ...scenario, sos, alert, path: `/alerts/${alert.id}`, getPushes, getCachedSignals };
}

test("an SOS is pushed to the site's supervisor as urgent", async () => {
  const { alert, getPushes } = await raiseSos();
  await expect
    .poll(getPushes)
    .toMatchObject([{ title: 'SOS · Harbour depot', isUrgent: true, data: { alertId: alert.id } }]);
});

test('an SOS is accepted before the Start has arrived', async () => {
  const { alert } = await raiseSos({ isStarted: false });
  expect(alert).toMatchObject({ type: 'sos', status: 'open' });
});

test('an SOS is accepted after the End and after plannedEnd', async () => {
  const { guard, buildAction, getAlerts } = await createAlertScenario(server);
  server.clock.setTime(getTimeAt(490));
  await guard.storeOperations(buildAction('endShift'), buildAction('triggerSos'));
  expect(await getAlerts()).toMatchObject([{ type: 'sos', status: 'open' }]);
});

test('an SOS is accepted for a shift that was deleted while the phone was offline', async () => {
  const { admin, guard, shift, buildAction, getAlerts } = await createAlertScenario(server, { isStarted: false });
  await admin.delete(`/shifts/${shift.id}`);
  await guard.syncOperations(buildAction('triggerSos'));
  expect(await getAlerts()).toMatchObject([{ type: 'sos', guardName: 'Gina Guard' }]);
});

test('an SOS does not resolve itself when the shift ends', async () => {
  const { guard, buildAction, runJobsAt, getAlerts } = await raiseSos();
  await guard.storeOperations(buildAction('endShift'));
  await runJobsAt(700);
  expect(await getAlerts()).toMatchObject([{ status: 'open' }]);
});

test('a replayed SOS is stored once', async () => {
  const { guard, sos, getAlerts } = await raiseSos();
  await guard.syncOperations(sos);
  expect(await getAlerts()).toMatchObject([{ sosCount: 1 }]);
});

test('concurrent SOS operations of one shift are all stored in one alert', async () => {
  const { guard, buildAction, getAlerts } = await createAlertScenario(server);
  await Promise.all(Array.from({ length: 4 }, () => guard.syncOperations(buildAction('triggerSos'))));
  expect(await getAlerts()).toMatchObject([{ sosCount: 4 }]);
});

test('a second SOS opens the acknowledged alert again', async () => {
  const { supervisor, guard, path, buildAction, getAlerts } = await raiseSos();
  await supervisor.post(`${path}/acknowledge`);
  await guard.syncOperations(buildAction('triggerSos'));
  expect(await getAlerts()).toMatchObject([{ status: 'open', sosCount: 2, acknowledgedByName: null }]);
});

test('a second SOS is pushed too', async () => {
  const { guard, buildAction, getPushes } = await raiseSos();
  await guard.syncOperations(buildAction('triggerSos'));
  await expect.poll(getPushes).toHaveLength(2);
});

test('the guard cache holds the acknowledgement of each SOS separately', async () => {
  const { supervisor, guard, path, buildAction, getCachedSignals } = await raiseSos();
  await supervisor.post(`${path}/acknowledge`);
  await guard.syncOperations(buildAction('triggerSos'));
  expect(await getCachedSignals()).toMatchObject([
    { acknowledgedByName: 'Sam Supervisor' },
    { acknowledgedByName: null },
  ]);
});

test('an SOS after the resolution raises a new alert', async () => {
  const { supervisor, guard, path, buildAction, getAlerts } = await raiseSos();
  await supervisor.post(`${path}/resolve`, { note: 'False alarm' });
  await guard.syncOperations(buildAction('triggerSos'));
  expect(await getAlerts()).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
});

test('a location that follows is added to its SOS', async () => {
  const { supervisor, guard, sos, path, buildAction } = await raiseSos();
  await guard.syncOperations(buildAction('addSosLocation', { sosId: sos.id, lat: 52.5, lng: 13.4, accuracyM: 9 }));
  expect((await supervisor.get(path)).sosSignals).toMatchObject([{ lat: 52.5, lng: 13.4, accuracyM: 9 }]);
});

test("a guard cannot add a location to another guard's SOS", async () => {
  const { admin, sos, createShift, buildAction } = await raiseSos();
  const otherGuard = await createUser(server, admin);
  const { id: shiftId } = await createShift({ guardId: otherGuard.user.id });
  const operation = buildAction('addSosLocation', { shiftId, sosId: sos.id, lat: 1, lng: 1 });
  expect(await otherGuard.syncOperations(operation)).toMatchObject([{ status: 404 }]);
});

test('resolving an SOS without a note is rejected', async () => {
  const { supervisor, path } = await raiseSos();
  const response = await supervisor.request('POST', `${path}/resolve`, { note: ' ' });
  expect(response).toMatchObject({ status: 422, body: { fields: { note: 'sos_note_required' } } });
});

test('resolving is rejected if another SOS arrived after the supervisor read the alert', async () => {
  const { supervisor, guard, path, buildAction } = await raiseSos();
  await guard.syncOperations(buildAction('triggerSos'));
  const response = await supervisor.request('POST', `${path}/resolve`, { note: 'False alarm', sosCount: 1 });
  expect(response.body.code).toBe('sos_repeated');
});

test('the history names who acknowledged and who resolved, with the note', async () => {
  const { admin, supervisor, path } = await raiseSos();
  await supervisor.post(`${path}/acknowledge`);
  const { history } = await admin.post(`${path}/resolve`, { note: 'Police attended' });
  expect(history).toMatchObject([
    { action: 'raised' },
    { action: 'acknowledged', userName: 'Sam Supervisor' },
    { action: 'resolved', userName: 'Ada Admin', note: 'Police attended' },
  ]);
});

test.each(['acknowledge', 'resolve'])(
  'of two users who %s concurrently, the second is rejected with the name of the first',
  async (action) => {
    const { admin, supervisor, path } = await raiseSos();
    const responses = await Promise.all(
      [admin, supervisor].map((client) => client.request('POST', `${path}/${action}`, { note: 'Guard is safe' })),
    );
    const [first, second] = responses.toSorted((left, right) => left.status - right.status);
    expect(second).toMatchObject({ status: 422, body: { handledByName: first.body.history.at(-1).userName } });
  },
);

test('a repeated acknowledgement by the same user changes nothing', async () => {
  const { supervisor, path } = await raiseSos();
  const alert = await supervisor.post(`${path}/acknowledge`);
  expect(await supervisor.post(`${path}/acknowledge`)).toEqual(alert);
});

test.each([
  ['status=unresolved', 1],
  ['status=resolved', 0],
  ['type=sos', 1],
  ['type=round_overdue', 0],
  ['siteId=another-site', 0],
  ['shiftId=another-shift', 0],
  ['search=gina', 1],
])('GET /alerts?%s lists %i of one open SOS', async (query, expectedCount) => {
  const { supervisor } = await raiseSos();
  expect((await supervisor.get(`/alerts?${query}`)).items).toHaveLength(expectedCount);
});
