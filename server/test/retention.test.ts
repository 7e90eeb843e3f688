import { expect, test } from 'vitest';
import { PRIVACY_SCHEDULED_JOBS } from '../src/features/privacy/jobs.ts';
import { createAdmin, createAgency } from './support/agency.ts';
import { buildEvent, buildOperation, buildPass, buildStart } from './support/operations.ts';
import { createWorkedShift, GUARD_LOCATION } from './support/personal-data.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const { mediaStorage } = server.context;
const UNLIMITED_PERIODS = { coordinateMonths: null, visitorNameMonths: null, eventMonths: null };

async function runRetentionJob({ afterDays = 40 } = {}) {
  server.clock.advanceMinutes(afterDays * 24 * 60);
  for (const job of PRIVACY_SCHEDULED_JOBS) await job.run(server.context);
  server.clock.resetTime();
}

async function applyPeriods(admin, periods, options = {}) {
  await admin.patch('/retention', { ...UNLIMITED_PERIODS, ...periods, version: 1 });
  await runRetentionJob(options);
}

test('an organisation without a policy is not affected by that of another', async () => {
  const { listTablesContaining } = await createWorkedShift(server);
  const locatedTables = await listTablesContaining(GUARD_LOCATION.lat);

  await applyPeriods(await createAdmin(server), { coordinateMonths: 1, visitorNameMonths: 1, eventMonths: 1 });

  expect(locatedTables).toContain('passes');
  expect(await listTablesContaining(GUARD_LOCATION.lat)).toEqual(locatedTables);
});

test('data younger than its period stays', async () => {
  const { admin, visit } = await createWorkedShift(server);

  await applyPeriods(admin, { coordinateMonths: 1, visitorNameMonths: 1, eventMonths: 1 }, { afterDays: 27 });

  expect(await admin.get(`/events/${visit.id}`)).toMatchObject({ visitorName: 'Vera Visitor', ...GUARD_LOCATION });
});

test('expired coordinates remain in no table', async () => {
  const { admin, listTablesContaining } = await createWorkedShift(server);

  await applyPeriods(admin, { coordinateMonths: 1 });

  expect(await listTablesContaining(GUARD_LOCATION.lat)).toEqual([]);
  expect(await listTablesContaining(GUARD_LOCATION.lng)).toEqual([]);
});

test('KPIs, distances and flags outlive the coordinates', async () => {
  const { admin, shift } = await createWorkedShift(server);

  await applyPeriods(admin, { coordinateMonths: 1 });

  expect((await admin.get(`/shifts/${shift.id}`)).summary.compliancePercent).toBe(33);
  expect((await admin.get(`/passes?shiftId=${shift.id}`)).items).toMatchObject([
    { lat: null, distanceM: expect.closeTo(205, 0), flags: ['off_location'] },
  ]);
});

test('a pass that arrives after its shift lost its coordinates loses its own at the next run', async () => {
  const { admin, guard, shift, checkpoints, listTablesContaining } = await createWorkedShift(server);
  await applyPeriods(admin, { coordinateMonths: 1 });

  await guard.storeOperations(buildPass(shift, checkpoints[1], GUARD_LOCATION));
  await runRetentionJob();

  expect(await listTablesContaining(GUARD_LOCATION.lat)).toEqual([]);
});

test('a message in a shift that never started loses its expired coordinates', async () => {
  const { admin, guard, shift } = await createAgency(server);
  const payload = { shiftId: shift.id, body: 'I am ill', sentAt: shift.plannedStart, ...GUARD_LOCATION };
  const [{ id }] = await guard.syncOperations(buildOperation('createMessage', payload));

  await applyPeriods(admin, { coordinateMonths: 1 });

  expect(await admin.get(`/messages/${id}`)).toMatchObject({ lat: null, lng: null });
});

test('an expired visit keeps its times and loses its name, text and photo', async () => {
  const { admin, visit, visitPhotoKey, listTablesContaining } = await createWorkedShift(server);

  await applyPeriods(admin, { visitorNameMonths: 1 });

  expect(await admin.get(`/events/${visit.id}`)).toMatchObject({
    visitorName: null,
    photoKeys: [],
    createdAt: visit.payload.createdAt,
  });
  expect(await listTablesContaining('HH-VV 77')).toEqual([]);
  expect(await mediaStorage.readFile(visitPhotoKey)).toBeNull();
});

test('expired events and messages remain neither in a table nor on disk', async () => {
  const { admin, incidentPhotoKey, listTablesContaining } = await createWorkedShift(server);

  await applyPeriods(admin, { eventMonths: 1 });

  for (const text of ['Vera Visitor', 'All quiet here', incidentPhotoKey]) {
    expect(await listTablesContaining(text)).toEqual([]);
  }
  expect(await mediaStorage.readFile(incidentPhotoKey)).toBeNull();
});

test('replayed operations do not restore what retention removed', async () => {
  const { admin, guard, operations, listTablesContaining } = await createWorkedShift(server);
  await applyPeriods(admin, { coordinateMonths: 1, eventMonths: 1 });

  const results = await guard.syncOperations(...operations);

  expect(results.map(({ code }) => code)).toEqual(operations.map(() => 'already_synced'));
  expect(await listTablesContaining(GUARD_LOCATION.lat)).toEqual([]);
});

test('the number of a deleted event is not reused', async () => {
  const { admin, guard, shift } = await createWorkedShift(server);
  await applyPeriods(admin, { eventMonths: 1 });

  await guard.syncOperations(buildEvent(shift));

  expect((await admin.get('/events')).items).toMatchObject([{ number: 3 }]);
});

test('a new event from a phone whose clock is years behind stays', async () => {
  const { admin, guard, shift } = await createAgency(server);
  await guard.syncOperations(buildStart(shift), buildEvent(shift, { createdAt: '2001-01-01T00:00:00Z' }));

  await applyPeriods(admin, { eventMonths: 1 }, { afterDays: 1 });

  expect((await admin.get('/events')).items).toHaveLength(1);
});

test('one run removes more rows than a batch holds', async () => {
  const { admin, guard, shift } = await createAgency(server);
  await guard.storeOperations(buildStart(shift), ...Array.from({ length: 201 }, () => buildEvent(shift)));

  await applyPeriods(admin, { eventMonths: 1 });

  expect((await admin.get('/events')).items).toEqual([]);
});

test('only a run that removes something is audited', async () => {
  const { admin } = await createWorkedShift(server);

  await applyPeriods(admin, { coordinateMonths: 1, visitorNameMonths: 1 });
  await runRetentionJob();

  expect((await admin.get('/audit-entries?action=erase')).items).toMatchObject([
    { entity: 'organisation', userId: null },
  ]);
});

test('the preview counts what the periods would remove', async () => {
  server.clock.setTime('2027-02-01T08:00:00Z');
  const { admin } = await createWorkedShift(server);
  server.clock.setTime('2027-03-02T08:00:00Z');

  const preview = await admin.get('/retention/preview?coordinateMonths=1&visitorNameMonths=1&eventMonths=1');

  expect(preview).toEqual({ shiftCount: 1, visitCount: 1, eventCount: 2, photoCount: 2, messageCount: 1 });
});

test('the preview saves nothing', async () => {
  const admin = await createAdmin(server);

  await admin.get('/retention/preview?coordinateMonths=1&visitorNameMonths=1&eventMonths=1');

  expect(await admin.get('/retention')).toMatchObject({ ...UNLIMITED_PERIODS, isChosen: false });
});

test('a stale edit of the periods answers 412', async () => {
  const admin = await createAdmin(server);
  await admin.patch('/retention', { ...UNLIMITED_PERIODS, version: 1 });

  expect(
    (await admin.request('PATCH', '/retention', { ...UNLIMITED_PERIODS, eventMonths: 1, version: 1 })).status,
  ).toBe(412);
});
