import { describe, expect, test } from 'vitest';
import { createAgency } from './support/agency.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { setUpServer } from './support/set-up-server.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const { admin, guard } = agency;

/** The fields that other programs rely on. A record may have more. */
const STABLE_FIELDS = {
  users: 'authId orgId name role siteIds clientId active',
  clients: 'orgId name contactNote',
  sites: 'orgId clientId name lat lng timezone archived',
  checkpoints: 'siteId name nfcUid qrValue lat lng toleranceM archived',
  routes: 'siteId name checkpointIds maxMinutes repeatEveryMinutes archived',
  shifts:
    'orgId siteId routeId guardId plannedStart plannedEnd actualStart actualEnd status startLat startLng flags summary',
  passes: 'shiftId checkpointId scannedAt method lat lng distanceM flags syncedAt',
  events: 'shiftId siteId type category severity text visitorName photoKeys lat lng createdAt status handledBy',
  tasks: 'siteId assigneeId title detail dueAt status note photoKey',
  messages: 'shiftId senderId body sentAt readAt',
  devices: 'orgId label platform pushId assignedTo',
  assets: 'siteId name serial condition',
  'access-chips': 'orgId code holderId siteIds status',
  'report-shares': 'clientId type from to fileKey createdBy createdAt',
  'audit-entries': 'orgId userId action entity entityId at',
  alerts: 'type status shiftId siteId',
};

describe.each(Object.entries(STABLE_FIELDS))('/%s', (collection, fields) => {
  test('answers a page whose ids have the documented form', async () => {
    expect(await admin.get(`/${collection}?limit=1`)).toEqual({
      items: [expect.objectContaining({ id: expect.stringMatching(/^[\w-]{8,64}$/) })],
      nextCursor: expect.toBeOneOf([null, expect.any(String)]),
    });
  });

  test('has the stable fields in its list and by id', async () => {
    const [item] = (await admin.get(`/${collection}`)).items;
    const stableValues = Object.fromEntries(fields.split(' ').map((field) => [field, item[field]]));

    expect(Object.values(stableValues)).not.toContain(undefined);
    expect(await admin.get(`/${collection}/${item.id}`)).toMatchObject(stableValues);
  });
});

const EDITABLE_COLLECTIONS = 'users clients sites checkpoints routes shifts tasks devices assets access-chips'.split(
  ' ',
);

describe.each(EDITABLE_COLLECTIONS)('/%s/{id}', (collection) => {
  async function createRecordPath() {
    const { params } = await buildValidRequest(agency, `DELETE /${collection}/{id}`, admin);
    return `/${collection}/${params.id}`;
  }

  test.each([
    [{ version: 2 }, 412],
    [{}, 422],
  ])('PATCH with %j answers %i', async (body, status) => {
    expect((await admin.request('PATCH', await createRecordPath(), body)).status).toBe(status);
  });

  test('PATCH accepts the record as GET answered it', async () => {
    const path = await createRecordPath();

    expect((await admin.request('PATCH', path, await admin.get(path))).status).toBe(200);
  });

  test('GET answers 404 after DELETE', async () => {
    const path = await createRecordPath();

    await admin.delete(path);

    expect((await admin.request('GET', path)).status).toBe(404);
  });
});

describe.each(['passes', 'audit-entries'])('a record of /%s', (collection) => {
  test.each(['PATCH', 'PUT', 'DELETE'])('has no %s route', async (method) => {
    const [{ id }] = (await admin.get(`/${collection}`)).items;

    expect((await admin.request(method, `/${collection}/${id}`, { version: 1 })).status).toBe(404);
  });
});

describe.each(['/passes', '/events', '/messages'])('a repeated POST %s', (path) => {
  test.each([
    ['the same content', 409, 'already_synced', {}],
    ['other content', 422, 'id_conflict', { lat: 1, lng: 1 }],
  ])('with %s answers %i %s', async (_description, status, code, changes) => {
    const { body } = await buildValidRequest(agency, `POST ${path}`, guard);
    await guard.post(path, body);

    expect(await guard.request('POST', path, { ...body, ...changes })).toMatchObject({ status, body: { code } });
  });
});

test('a duplicate tag answers 422 with a code, a message and its field', async () => {
  const { siteId, qrValue } = agency.checkpoints[0];

  expect(await admin.request('POST', '/checkpoints', { siteId, qrValue, name: 'Copy' })).toMatchObject({
    status: 422,
    body: { code: 'validation_failed', message: expect.any(String), fields: { qrValue: 'duplicate_tag' } },
  });
});

test('a request without a body may declare the content type JSON', async () => {
  const { id } = await admin.post('/clients', { name: 'New client' });

  const { status } = await admin.request('DELETE', `/clients/${id}`, undefined, { 'content-type': 'application/json' });

  expect(status).toBe(204);
});

test.each(['Asia/Calcutta', 'Europe/Kyiv'])('shifts in the time zone %s are listed by date', async (timezone) => {
  const { admin, shift } = await createAgency(server, {
    site: { timezone },
    shift: { plannedStart: '2027-06-30T22:30:00.000Z' },
  });

  expect((await admin.get('/shifts?date=2027-07-01')).items).toMatchObject([{ id: shift.id }]);
});

test('a site cannot have an abbreviation as its time zone', async () => {
  const { body } = await admin.request('POST', '/sites', { ...agency.site, timezone: 'CET' });

  expect(body.fields).toEqual({ timezone: 'invalid_timezone' });
});
