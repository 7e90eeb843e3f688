import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createSiteWithRoute, createUser } from './support/agency.ts';
import { buildOperation, buildPass, buildStart } from './support/operations.ts';
import { buildTimes, createRosterAgency, formatTimes } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

test('a shift can be moved to times that overlap its own', async () => {
  const { shift, requestChange } = await createRosterAgency(server);
  const times = buildTimes('2027-03-01', '19:00', '03:00');

  expect((await requestChange(shift, times)).body).toMatchObject({ ...times, id: shift.id, version: 2 });
});

test('a stale edit answers 412 and overwrites nothing', async () => {
  const { shift, requestChange, getShift } = await createRosterAgency(server);
  await requestChange(shift, buildTimes('2027-03-01', '19:00', '03:00'));

  const { status } = await requestChange(shift, buildTimes('2027-03-01', '20:00', '04:00'));

  expect(status).toBe(412);
  expect(formatTimes(await getShift(shift))).toBe('2027-03-01 19:00–03:00');
});

test('an edit that changes nothing keeps the version', async () => {
  const { shift, requestChange } = await createRosterAgency(server);

  expect((await requestChange(shift, shift)).body.version).toBe(1);
});

test('a shift cannot move to another site', async () => {
  const { admin, shift } = await createRosterAgency(server);
  const { site } = await createSiteWithRoute(admin, { site: { name: 'Airport' } });

  const { body } = await admin.request('PATCH', `/shifts/${shift.id}`, { version: 1, siteId: site.id });

  expect(body.fields).toEqual({ siteId: 'site_immutable' });
});

test('reassigning cancels the shift and creates another for the new guard', async () => {
  const { admin, guard, shift, requestChange, getShift } = await createRosterAgency(server);
  const { user } = await createUser(server, admin);

  const { body } = await requestChange(shift, { guardId: user.id });

  expect(body).toMatchObject({ guardId: user.id, plannedStart: shift.plannedStart, cancelledAt: null });
  expect(await getShift(shift)).toMatchObject({ guardId: guard.user.id, cancelledAt: server.clock.getNow() });
});

test('assigning an unassigned shift keeps its id', async () => {
  const { guard, createShift, requestChange } = await createRosterAgency(server);
  const shift = await createShift({ ...buildTimes('2027-03-02', '08:00', '16:00'), guardId: null });

  const { body } = await requestChange(shift, { guardId: guard.user.id });

  expect(body).toMatchObject({ id: shift.id, guardId: guard.user.id });
});

test.each(['guardId', 'routeId'])('the %s of a started shift cannot change', async (field) => {
  const { guard, shift, requestChange } = await createRosterAgency(server);
  await guard.syncOperations(buildStart(shift));

  expect((await requestChange(shift, { [field]: null })).body.fields).toEqual({ [field]: 'shift_already_started' });
});

test('a started shift cannot be cancelled', async () => {
  const { guard, shift, requestCancellation } = await createRosterAgency(server);
  await guard.syncOperations(buildStart(shift));

  expect((await requestCancellation(shift)).body.code).toBe('shift_already_started');
});

test('cancelling a missed shift needs a reason', async () => {
  const { shift, missShift, requestCancellation } = await createRosterAgency(server);
  await missShift();

  expect((await requestCancellation(shift, { reason: ' ' })).body.fields).toEqual({ reason: 'reason_required' });
});

test('a cancellation stores its reason', async () => {
  const { shift, missShift, requestCancellation } = await createRosterAgency(server);
  await missShift();

  expect((await requestCancellation(shift, { reason: 'Site closed' })).body.cancelReason).toBe('Site closed');
});

test('reassigning a missed shift needs a reason', async () => {
  const { shift, missShift, requestChange } = await createRosterAgency(server);
  await missShift();

  expect((await requestChange(shift, { guardId: null })).body.fields).toEqual({ reason: 'reason_required' });
});

test('a cancelled shift cannot be changed', async () => {
  const { shift, requestCancellation, requestChange } = await createRosterAgency(server);
  const { body: cancelledShift } = await requestCancellation(shift);

  expect((await requestChange(cancelledShift, { routeId: null })).body.code).toBe('shift_cancelled');
});

test('a missed shift that moves to the future is planned again, against the current route version', async () => {
  const { admin, shift, route, missShift, requestChange } = await createRosterAgency(server);
  await missShift();
  await admin.patch(`/routes/${route.id}`, { version: 1, maxMinutes: 30 });

  const { body } = await requestChange(shift, buildTimes('2027-03-02', '18:00', '02:00'));

  expect(body).toMatchObject({ status: 'planned', routePlan: { version: 2 } });
});

test("a missed shift that gets another route is fixed to that route's version", async () => {
  const { admin, shift, route, checkpoints, missShift, requestChange, getShift } = await createRosterAgency(server);
  const shortRoute = await admin.post('/routes', { ...route, name: 'Gate only', checkpointIds: [checkpoints[0].id] });
  await missShift();

  await requestChange(shift, { routeId: shortRoute.id });
  await admin.patch(`/routes/${shortRoute.id}`, { version: 1, checkpointIds: route.checkpointIds });

  expect(await getShift(shift)).toMatchObject({ status: 'missed', summary: { missedCount: 1 } });
});

test('moving a started shift assigns its passes to the new rounds', async () => {
  const { admin, guard, shift, route, checkpoints, requestChange } = await createRosterAgency(server);
  await admin.patch(`/routes/${route.id}`, { version: 1, repeatEveryMinutes: 120 });
  await guard.syncOperations(buildStart(shift), buildPass(shift, checkpoints[0]));

  const { body } = await requestChange(shift, { plannedStart: addMinutes(shift.plannedStart, -120) });

  expect(body.passGrid).toBe('---P');
});

test('changing the rest of a series keeps wall-clock times across a daylight saving change', async () => {
  const { createSeries, requestChange, getShift } = await createRosterAgency(server);
  const shifts = await createSeries({ date: '2027-03-26', untilDate: '2027-03-28' });

  await requestChange(shifts[1], { ...buildTimes('2027-03-27', '22:00', '09:00'), scope: 'series' });

  expect((await Promise.all(shifts.map(getShift))).map(formatTimes)).toEqual([
    '2027-03-26 08:30–16:30',
    '2027-03-27 22:00–09:00',
    '2027-03-28 22:00–09:00',
  ]);
});

test('changing one shift of a series leaves the others', async () => {
  const { createSeries, requestChange, getShift } = await createRosterAgency(server);
  const shifts = await createSeries();

  await requestChange(shifts[1], { routeId: null });

  expect((await Promise.all(shifts.map(getShift))).map(({ version }) => version)).toEqual([1, 2, 1]);
});

test("moving the rest of a series keeps a later shift's substitute guard", async () => {
  const { admin, createSeries, requestChange, getShift } = await createRosterAgency(server);
  const { user } = await createUser(server, admin);
  const shifts = await createSeries();
  const { body: replacement } = await requestChange(shifts[2], { guardId: user.id });

  await requestChange(shifts[0], { ...buildTimes('2027-03-08', '09:00', '17:00'), scope: 'series' });

  expect(await getShift(replacement)).toMatchObject({
    ...buildTimes('2027-03-10', '09:00', '17:00'),
    guardId: user.id,
  });
});

test('reassigning the rest of a series keeps the replacements in that series', async () => {
  const { admin, createSeries, requestChange } = await createRosterAgency(server);
  const { user } = await createUser(server, admin);
  const shifts = await createSeries();

  await requestChange(shifts[1], { guardId: user.id, scope: 'series' });

  const { items } = await admin.get(`/shifts?guardId=${user.id}`);
  expect(items).toMatchObject([shifts[2], shifts[1]].map(({ seriesId, plannedStart }) => ({ seriesId, plannedStart })));
});

test('cancelling the rest of a series skips earlier and started shifts', async () => {
  const { guard, createSeries, requestCancellation, getShift } = await createRosterAgency(server);
  const shifts = await createSeries({ untilDate: '2027-03-11' });
  await guard.syncOperations(buildStart(shifts[2]));

  await requestCancellation(shifts[1], { scope: 'series' });

  const storedShifts = await Promise.all(shifts.map(getShift));
  expect(storedShifts.map(({ cancelledAt }) => cancelledAt !== null)).toEqual([false, true, false, true]);
});

test('a deleted shift is not found', async () => {
  const { supervisor, shift } = await createRosterAgency(server);

  await supervisor.delete(`/shifts/${shift.id}`);

  expect((await supervisor.request('GET', `/shifts/${shift.id}`)).status).toBe(404);
});

test('a shift with a pass cannot be deleted', async () => {
  const { supervisor, guard, shift, checkpoints } = await createRosterAgency(server);
  await guard.syncOperations(buildPass(shift, checkpoints[0]));

  expect((await supervisor.request('DELETE', `/shifts/${shift.id}`)).body.code).toBe('shift_has_records');
});

test('a missed shift cannot be deleted', async () => {
  const { supervisor, shift, missShift } = await createRosterAgency(server);
  await missShift();

  expect((await supervisor.request('DELETE', `/shifts/${shift.id}`)).body.code).toBe('shift_has_records');
});

test('a shift with a task result cannot be deleted', async () => {
  const { supervisor, guard, shift, createTask } = await createRosterAgency(server);
  const task = await createTask();
  const result = { taskId: task.id, shiftId: shift.id, occurredAt: task.createdAt };
  await guard.syncOperations(buildOperation('completeTask', result));

  expect((await supervisor.request('DELETE', `/shifts/${shift.id}`)).body.code).toBe('shift_has_records');
});
