import { addMinutes } from '@patrol/domain/rules/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createAgency, createSiteWithRoute, createUser } from './support/agency.ts';
import { buildEvent, buildPass, buildSos, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const REPEATED_ROUTE = { route: { maxMinutes: 40, repeatEveryMinutes: 120 } };

async function createAgencyOnDuty(options = {}) {
  const agency = await createAgency(server, options);
  await agency.guard.syncOperations(buildStart(agency.shift));
  const getLiveShift = async () => (await agency.supervisor.get('/dashboard')).liveShifts.items[0];
  return { ...agency, getLiveShift };
}

test('a live shift has its round, progress, flagged count and last position', async () => {
  const { guard, shift, checkpoints, getLiveShift } = await createAgencyOnDuty(REPEATED_ROUTE);

  await guard.syncOperations(buildPass(shift, checkpoints[0], { lat: 52.5218 }));

  expect(await getLiveShift()).toMatchObject({
    round: { number: 1, roundCount: 4, scannedCount: 1, checkpointCount: 3, dueAt: addMinutes(shift.plannedStart, 40) },
    progressPercent: 8,
    flaggedCount: 1,
    lastLat: 52.5218,
    attentionReason: null,
  });
});

test('a shift without a route has no round and no progress', async () => {
  const { getLiveShift } = await createAgencyOnDuty({ shift: { routeId: null } });

  expect(await getLiveShift()).toMatchObject({ round: null, progressPercent: null, attentionReason: null });
});

test('an incomplete round past its due time marks the shift and its site', async () => {
  const { supervisor } = await createAgencyOnDuty(REPEATED_ROUTE);

  server.clock.advanceMinutes(41);

  expect(await supervisor.get('/dashboard')).toMatchObject({
    behindCount: 1,
    liveShifts: { items: [{ attentionReason: 'round_overdue' }] },
    sites: { items: [{ state: 'behind' }] },
  });
});

test('checkpoints missed in the previous round need attention', async () => {
  const { getLiveShift } = await createAgencyOnDuty(REPEATED_ROUTE);

  server.clock.advanceMinutes(121);

  expect((await getLiveShift()).attentionReason).toBe('checkpoints_missed');
});

test('a complete round clears the attention for the previous one', async () => {
  const { guard, shift, checkpoints, getLiveShift } = await createAgencyOnDuty(REPEATED_ROUTE);
  server.clock.advanceMinutes(121);

  const scannedAt = server.clock.getNow();
  await guard.syncOperations(...checkpoints.map((checkpoint) => buildPass(shift, checkpoint, { scannedAt })));

  expect((await getLiveShift()).attentionReason).toBeNull();
});

test('a shift with an SOS comes first in a truncated list', async () => {
  const { guard, supervisor, shift } = await createAgencyOnDuty();
  await sql`
    insert into shifts (org_id, id, site_id, guard_id, planned_start, planned_end, actual_start, status, created_at)
    select org_id, '00000000' || copy_number, site_id, guard_id, planned_start, planned_end, actual_start, status, created_at
    from shifts, generate_series(1, 150) as copy_number where id = ${shift.id}`.execute(server.context.database);

  await guard.syncOperations(buildSos(shift), buildEvent(shift, { severity: 3 }));

  const { liveShifts } = await supervisor.get('/dashboard');
  expect(liveShifts.items[0]).toMatchObject({ id: shift.id, attentionReason: 'sos' });
  expect(liveShifts.items).toHaveLength(100);
  expect(liveShifts.totalCount).toBe(151);
});

test.each([
  [479, 1],
  [481, 0],
])('%i min into a missed 8 h shift, notStartedCount is %i', async (minutes, expectedCount) => {
  const { supervisor } = await createAgency(server);

  server.clock.advanceMinutes(minutes);
  await server.runScheduledJobs();

  expect((await supervisor.get('/dashboard')).notStartedCount).toBe(expectedCount);
});

test.each([
  [120, 1],
  [121, 0],
])('%i min before an assigned shift, the count of due shifts is %i', async (minutes, expectedCount) => {
  const plannedStart = addMinutes(server.clock.getNow(), minutes);

  const { supervisor } = await createAgency(server, { shift: { plannedStart } });

  expect((await supervisor.get('/dashboard')).dueShifts.totalCount).toBe(expectedCount);
});

test('unassigned shifts are listed 48 h ahead', async () => {
  const { supervisor, shift, createShift } = await createAgency(server);
  const nearShift = await createShift({ guardId: null, plannedStart: addMinutes(shift.plannedStart, 47 * 60) });
  await createShift({ guardId: null, plannedStart: addMinutes(shift.plannedStart, 49 * 60) });

  expect((await supervisor.get('/dashboard')).unassignedShifts.items).toMatchObject([{ id: nearShift.id }]);
});

test.each([
  [23, 1],
  [25, 0],
])('%i h after an operation was rejected, rejectedOperationCount is %i', async (hours, expectedCount) => {
  const { guard, supervisor, shift } = await createAgencyOnDuty();
  await guard.syncOperations(buildEvent(shift, { severity: 9 }));

  server.clock.advanceMinutes(hours * 60);

  expect((await supervisor.get('/dashboard')).rejectedOperationCount).toBe(expectedCount);
});

test('concurrent requests of different scopes each get their own sites and shifts', async () => {
  const { admin, supervisor, site } = await createAgencyOnDuty();
  const { site: otherSite } = await createSiteWithRoute(admin);
  const otherSupervisor = await createUser(server, admin, { role: 'supervisor', siteIds: [otherSite.id] });
  const otherAgency = await createAgency(server);

  const dashboards = await Promise.all(
    [admin, supervisor, otherSupervisor, otherAgency.admin].map((client) => client.get('/dashboard')),
  );

  expect(dashboards.map(({ liveShifts }) => liveShifts.totalCount)).toEqual([1, 1, 0, 0]);
  expect(dashboards.map(({ sites }) => sites.items.map(({ id }) => id))).toEqual([
    [site.id, otherSite.id],
    [site.id],
    [otherSite.id],
    [otherAgency.site.id],
  ]);
});

test('urgent records are the SOS first and then the urgent event, without minor events', async () => {
  const { guard, supervisor, shift } = await createAgencyOnDuty();

  await guard.storeOperations(buildSos(shift));
  await guard.storeOperations(buildEvent(shift), buildEvent(shift, { severity: 3 }));

  expect((await supervisor.get('/urgent-records')).items).toMatchObject([
    { reason: 'sos' },
    { reason: 'urgent_event' },
  ]);
});

test('a supervisor of another site gets no urgent records', async () => {
  const { admin, guard, shift } = await createAgencyOnDuty();
  const { site } = await createSiteWithRoute(admin);
  const otherSupervisor = await createUser(server, admin, { role: 'supervisor', siteIds: [site.id] });

  await guard.storeOperations(buildSos(shift), buildEvent(shift, { severity: 3 }));

  expect((await otherSupervisor.get('/urgent-records')).items).toEqual([]);
});
