import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute, createUser, disableModules } from './support/agency.ts';
import { readExport, sendImport } from './support/imports.ts';
import { buildEvent, buildStart } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { buildTimes, createRosterAgency } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function createSitesWithNotes() {
  const admin = await createAdmin(server);
  const values = { lat: 52.205, lng: -0.5, timezone: 'Europe/Berlin' };
  await admin.post('/sites', { ...values, name: 'Café', instructions: '-door open' });
  await admin.post('/sites', { ...values, name: 'Łódź', instructions: '=1+1' });
  return admin;
}

test('scenario 21: an export has a byte order mark, and marks notes that look like formulas as text', async () => {
  const admin = await createSitesWithNotes();

  expect(String(await admin.get('/exports/sites'))).toMatch(/^\uFEFFName,/);
  expect(await readExport(admin, 'sites')).toMatchObject([
    { Name: 'Café', Instructions: '\t-door open', Longitude: '-0.5' },
    { Name: 'Łódź', Instructions: '\t=1+1' },
  ]);
});

test('notes that look like formulas are unchanged by an export and an import', async () => {
  const admin = await createSitesWithNotes();

  expect((await sendImport(admin, 'sites', await admin.get('/exports/sites'))).unchangedCount).toBe(2);
});

test('a German export has translated headers, semicolons and decimal commas', async () => {
  const germanAdmin = await createUser(server, await createSitesWithNotes(), { role: 'admin', language: 'de' });

  expect(String(await germanAdmin.get('/exports/sites'))).toMatch(/Name;Kunde;Breitengrad;.*\r\nCafé;;"?52,205/);
});

test('scenario 14: exported hours are elapsed hours across daylight saving changes', async () => {
  const { admin, createShift } = await createRosterAgency(server);
  for (const date of ['2027-03-27', '2027-10-30']) await createShift(buildTimes(date, '22:00', '06:00'));

  expect(await readExport(admin, 'shifts?startsFrom=2027-03-02T00:00:00Z')).toMatchObject([
    { Date: '2027-10-30', Start: '22:00', End: '06:00', 'Planned hours': '9' },
    { Date: '2027-03-27', Start: '22:00', End: '06:00', 'Planned hours': '7' },
  ]);
});

test.each([
  ['sites', 1],
  ['checkpoints', 3],
  ['users', 4],
  ['shifts', 2],
])('importing the German export of %s changes none of its %i records', async (collection, unchangedCount) => {
  server.clock.setTime('2027-03-01T12:00:07.250Z');
  const { admin, createShift } = await createAgency(server, { site: { contractTargetPercent: 1 } });
  // This shift ends in the second occurrence of a repeated hour.
  await createShift({ plannedStart: '2027-10-30T20:00:00.000Z', plannedEnd: '2027-10-31T01:30:00.000Z' });
  const germanAdmin = await createUser(server, admin, { role: 'admin', language: 'de' });

  const result = await sendImport(admin, collection, await germanAdmin.get(`/exports/${collection}`));

  expect(result).toMatchObject({ createdCount: 0, updatedCount: unchangedCount, unchangedCount });
});

test('an export holds every page of its list', async () => {
  const admin = await createAdmin(server);
  const lines = Array.from({ length: 450 }, (_value, index) => `Site ${index},1,1,UTC`);
  await sendImport(admin, 'sites', ['name,lat,lng,timezone', ...lines]);

  const rows = await readExport(admin, 'sites?limit=10');

  expect(rows.map(({ Name }) => `${Name},1,1,UTC`).sort()).toEqual(lines.toSorted());
});

test("a supervisor's export holds only their sites", async () => {
  const { admin, supervisor } = await createAgency(server);
  await createSiteWithRoute(admin, { site: { name: 'Airport' } });

  expect(await readExport(supervisor, 'routes')).toMatchObject([{ Site: 'Harbour depot', Checkpoints: '3' }]);
});

test.each(['access-chips', 'assets', 'tasks', 'events?type=visit'])(
  'the export of %s is rejected while its module is disabled',
  async (path) => {
    const admin = await createAdmin(server);
    await disableModules(admin);

    expect((await admin.request('GET', `/exports/${path}`)).body.code).toBe('module_disabled');
  },
);

test.each([
  ['clients', { Name: 'Hanse Logistics', Sites: '1' }],
  ['devices', { Name: 'Pixel 9', 'Used by': 'Gina Guard' }],
  ['assets', { Site: 'Harbour depot', Name: 'Radio' }],
  ['access-chips', { Holder: 'Gina Guard', Sites: 'Harbour depot', Status: 'Active' }],
  ['events', { Reported: '2027-03-01 18:02', Type: 'Incident', 'Reported by': 'Gina Guard' }],
  ['tasks', { Task: 'Lock up', Guard: 'Gina Guard', Assigned: '2027-03-01 12:00' }],
  ['audit-entries?entity=asset', { Person: 'Ada Admin', 'What happened': expect.stringContaining('Radio') }],
])('the export of %s has names and words instead of ids', async (path, expectedRow) => {
  const { admin, guard, site, shift, createTask } = await createRosterAgency(server);
  await registerPushDevice(server, guard);
  await admin.post('/assets', { siteId: site.id, name: 'Radio' });
  await admin.post('/access-chips', { code: 'A1', holderId: guard.user.id, siteIds: [site.id] });
  await createTask({ title: 'Lock up' });
  await guard.syncOperations(buildStart(shift), buildEvent(shift));

  expect(await readExport(admin, path)).toMatchObject([expectedRow]);
});
