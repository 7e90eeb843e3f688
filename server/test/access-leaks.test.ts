import { describe, expect, test } from 'vitest';
import { createCallers, parseAccessTable } from './support/access-callers.ts';
import { ROUTE_ACCESS } from './support/access-tables.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { readPdfText } from './support/report-files.ts';
import { callRoute, loadApiDescription } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const callers = await createCallers(agency);
const api = await loadApiDescription(server);
const { admin, guard, client, site, checkpoints, route, shift, pass, incident, visit, message, task, alert } = agency;

/** The ids and texts by which the records would be recognised in a response. */
function getMarkers(...records) {
  const fields = ['id', 'name', 'email', 'title', 'label', 'code', 'body', 'text', 'visitorName', 'qrValue'];
  return records.flatMap((record) => fields.flatMap((field) => record[field] ?? []));
}

const guardMarkers = getMarkers(guard.user, shift, pass, incident, message, task, alert, agency.device, agency.chip);
const siteMarkers = getMarkers(client, site, route, ...checkpoints, visit, agency.asset, agency.share);
const organisationMarkers = [...guardMarkers, ...siteMarkers, site.orgId, admin.user.id, admin.user.email];

const HIDDEN_MARKERS = {
  otherGuard: guardMarkers,
  client: guardMarkers,
  otherSupervisor: [...guardMarkers, ...siteMarkers],
  otherClient: [...guardMarkers, ...siteMarkers],
  foreignAdmin: organisationMarkers,
  foreignGuard: organisationMarkers,
};

const ID_FILTERS = {
  assigneeId: guard.user.id,
  clientId: client.id,
  entityId: shift.id,
  guardId: guard.user.id,
  shiftId: shift.id,
  siteId: site.id,
  userId: guard.user.id,
};

const ROUTES_WITHOUT_RECORDS = [
  'GET /health',
  'GET /imports/{collection}/template',
  'GET /map-settings',
  'GET /message-threads/unread-count',
  'GET /organisation/setup',
  'GET /retention',
  'GET /retention/preview',
  'GET /stream',
  'GET /time-zones',
];

/** The reads that succeed in every organisation, and so rely on their filter alone. */
const listRows = parseAccessTable(ROUTE_ACCESS, callers)
  .filter(
    ([name, { foreignAdmin, foreignGuard }]) => name.startsWith('GET') && [foreignAdmin, foreignGuard].includes(200),
  )
  .filter(([name]) => !ROUTES_WITHOUT_RECORDS.includes(name));

/** An error may repeat an id from the request, so only successful responses are searched. */
async function findLeaks(routeName, request) {
  const leaks = [];
  for (const [name, markers] of Object.entries(HIDDEN_MARKERS)) {
    const { status, text } = await callRoute(server, callers[name], routeName, request);
    if (status === 200) {
      leaks.push(...markers.filter((marker) => text.includes(marker)).map((marker) => [name, marker]));
    }
  }
  return leaks;
}

describe.each(listRows)('%s', (routeName, statuses) => {
  const filterNames = (api.routes[routeName].parameters ?? [])
    .map(({ name }) => name)
    .filter((name) => name.endsWith('Id'));

  test("shows the agency's records to their owner", async () => {
    const owner = statuses.admin === 200 ? admin : guard;

    const { text } = await callRoute(server, owner, routeName, await buildValidRequest(agency, routeName, owner));

    expect(organisationMarkers.filter((marker) => text.includes(marker))).not.toEqual([]);
  });

  test('shows nobody a record outside their scope', async () => {
    expect(await findLeaks(routeName, await buildValidRequest(agency, routeName, null))).toEqual([]);
  });

  test.each(filterNames)('does not widen the scope for the filter %s', async (name) => {
    const request = await buildValidRequest(agency, routeName, null);
    expect(ID_FILTERS).toHaveProperty(name);

    expect(await findLeaks(routeName, { ...request, query: { ...request.query, [name]: ID_FILTERS[name] } })).toEqual(
      [],
    );
  });
});

describe.each(['compliance', 'attendance', 'incidents', 'visitors'])('the %s report', (type) => {
  test.each(['json', 'csv'])('as %s shows nobody a record outside their scope', async (format) => {
    const request = { params: { type }, query: { ...agency.period, format } };

    expect(await findLeaks('GET /reports/{type}', request)).toEqual([]);
  });

  test("as a PDF leaves out the sites that are not the supervisor's", async () => {
    const query = new URLSearchParams({ ...agency.period, format: 'pdf' });

    const text = await readPdfText(await callers.otherSupervisor.get(`/reports/${type}?${query}`));

    expect(['Other site', site.name].filter((name) => text.includes(name))).toEqual(['Other site']);
  });
});

describe.each([
  ['supervisor', 1],
  ['otherSupervisor', 0],
  ['foreignAdmin', 0],
])('the %s counts %i', (name, count) => {
  test('unread messages', async () => {
    expect(await callers[name].get('/message-threads/unread-count')).toEqual({ unreadCount: count });
  });

  test('alerts, urgent events and rejected operations on the Dashboard', async () => {
    const expected = { urgentAlertCount: count, urgentEventCount: count, rejectedOperationCount: count };

    expect(await callers[name].get('/dashboard')).toMatchObject(expected);
  });
});

test("another organisation's records complete no set-up step", async () => {
  expect(await callers.foreignAdmin.get('/organisation/setup')).toMatchObject({
    site: false,
    route: false,
    shift: false,
  });
});
