import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute, SITE_COORDINATES } from './support/agency.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

/** Requests one row per page, so that the cursor has to continue after every row. */
async function listAllItems(client, path) {
  const pages = [await client.get(`${path}?limit=1`)];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await client.get(`${path}?limit=1&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages.flatMap(({ items }) => items);
}

test.each([
  ['numbers by their value', ['Hall 2', 'Hall 10', 'Hall 100']],
  ['each of several numbers by its value', ['B2 room 9', 'B2 room 10', 'B10 room 1']],
  ['numbers with leading zeros by their value', ['Gate 2', 'Gate 003', 'Gate 10']],
  ['letters without their case', ['Airport', 'depot', 'Zoo']],
])('a list sorts %s', async (_description, expectedNames) => {
  const admin = await createAdmin(server);
  for (const name of expectedNames.toReversed()) {
    await admin.post('/sites', { name, timezone: 'Europe/Berlin', ...SITE_COORDINATES });
  }

  const sites = await listAllItems(admin, '/sites');

  expect(sites.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(['/routes', '/checkpoints'])('%s sorts records of the same name by site', async (path) => {
  const admin = await createAdmin(server);
  for (const name of ['Site 10', 'Site 3', 'Site 1', 'Site 20', 'Site 2']) {
    await createSiteWithRoute(admin, { site: { name }, checkpointNames: ['Main gate'] });
  }

  const records = await listAllItems(admin, path);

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
