import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSite, createSiteWithRoute } from './support/agency.ts';
import { listItemsByCursor } from './support/lists.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

test.each([
  ['numbers by their value', ['Hall 2', 'Hall 10', 'Hall 100']],
  ['each of several numbers by its value', ['B2 room 9', 'B2 room 10', 'B10 room 1']],
  ['numbers with leading zeros by their value', ['Gate 2', 'Gate 003', 'Gate 10']],
  ['letters without their case', ['Airport', 'depot', 'Zoo']],
])('a list sorts %s', async (_description, expectedNames) => {
  const admin = await createAdmin(server);
  for (const name of expectedNames.toReversed()) await createSite(admin, { name });

  const sites = await listItemsByCursor(admin, '/sites');

  expect(sites.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['/routes', '/checkpoints'])('%s sorts records of the same name by site', async (path) => {
  const admin = await createAdmin(server);
  for (const name of ['Site 10', 'Site 3', 'Site 1', 'Site 20', 'Site 2']) {
    await createSiteWithRoute(admin, { site: { name }, checkpointNames: ['Main gate'] });
  }

  const records = await listItemsByCursor(admin, path);

  expect(records.map(({ siteName }) => siteName)).toEqual(['Site 1', 'Site 2', 'Site 3', 'Site 10', 'Site 20']);
});

test('a report sorts shifts of the same start by site', async () => {
  const { admin, shift, createShift } = await createAgency(server, { site: { name: 'Site 10' } });
  const { site } = await createSiteWithRoute(admin, { site: { name: 'Site 2' } });
  await createShift({ siteId: site.id, routeId: null, guardId: null, plannedStart: shift.plannedStart });
  const date = shift.plannedStart.slice(0, 10);

  const { rows } = await admin.get(`/reports/attendance?from=${date}&to=${date}`);

  expect(rows.map(({ siteName }) => siteName)).toEqual(['Site 2', 'Site 10']);
});
