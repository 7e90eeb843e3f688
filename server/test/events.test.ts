import { randomUUID } from 'node:crypto';
import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency, createSiteWithRoute, SITE_COORDINATES } from './support/agency.ts';
import { buildEvent } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function buildPhonedInEvent(site, values = {}) {
  return { siteId: site.id, type: 'incident', category: 'other', severity: 1, text: 'A neighbour called', ...values };
}

test('an event is stored with its site, reporter and device time', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const operation = buildEvent(shift, SITE_COORDINATES);

  await guard.syncOperations(operation);

  expect(await supervisor.get(`/events/${operation.id}`)).toMatchObject({
    ...operation.payload,
    siteName: 'Harbour depot',
    reporterName: 'Gina Guard',
    status: 'open',
    flags: [],
  });
});

test('concurrent events of a site get consecutive numbers', async () => {
  const { admin, site } = await createAgency(server);

  const events = await Promise.all([1, 2, 3, 4].map(() => admin.post('/events', buildPhonedInEvent(site))));

  expect(events.map(({ number }) => number).toSorted()).toEqual([1, 2, 3, 4]);
});

test('each site numbers its events from 1', async () => {
  const { admin, site } = await createAgency(server);
  await admin.post('/events', buildPhonedInEvent(site));

  const event = await admin.post('/events', buildPhonedInEvent((await createSiteWithRoute(admin)).site));

  expect(event.number).toBe(1);
});

test.each([
  ['no_location', () => ({ lat: null, lng: null })],
  ['mock_location', () => ({ mocked: true })],
  ['clock_skew', () => ({ createdAt: addMinutes(server.clock.getNow(), 10) })],
])('an event is flagged %s', async (flag, getValues) => {
  const { guard, shift } = await createAgency(server);
  const { id, payload } = buildEvent(shift, { ...SITE_COORDINATES, ...getValues() });

  expect((await guard.post('/events', { id, ...payload })).flags).toEqual([flag]);
});

test.each([
  [{ severity: 4 }, { severity: 'invalid_severity' }],
  [{ photoKeys: ['org/other-org/events/other-event/1.jpg'] }, { 'photoKeys.0': 'invalid_media_key' }],
])('an event with %j is rejected with %j', async (values, fields) => {
  const { guard, shift } = await createAgency(server);

  expect(await guard.syncOperations(buildEvent(shift, values))).toMatchObject([{ status: 422, fields }]);
});

test('a severity 3 incident is pushed with the specified payload', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const getPushes = await registerPushDevice(server, supervisor);
  const operation = buildEvent(shift, { severity: 3, text: 'Forced entry' });

  await guard.syncOperations(operation);

  await expect
    .poll(getPushes)
    .toMatchObject([{ title: 'Incident S3', body: 'Harbour depot – Forced entry', data: { eventId: operation.id } }]);
});

test('type alarm and category alarm are pushed, and non-urgent events are not', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const getPushes = await registerPushDevice(server, supervisor);
  const nonUrgentEvents = [
    buildEvent(shift, { severity: 2 }),
    buildEvent(shift, { type: 'intervention', severity: 3 }),
  ];
  const alarms = [buildEvent(shift, { type: 'alarm' }), buildEvent(shift, { category: 'alarm' })];

  await guard.storeOperations(...nonUrgentEvents, ...alarms);

  await expect
    .poll(() => new Set(getPushes().map(({ data }) => data.eventId)))
    .toEqual(new Set(alarms.map(({ id }) => id)));
});

test('an urgent event at a site without a supervisor is pushed to the admins', async () => {
  const { admin, guard, supervisor, shift } = await createAgency(server);
  await admin.patch(`/users/${supervisor.user.id}`, { version: 1, siteIds: [] });
  const getPushes = await registerPushDevice(server, admin);

  const [{ id }] = await guard.syncOperations(buildEvent(shift, { severity: 3 }));

  await expect.poll(getPushes).toMatchObject([{ data: { eventId: id } }]);
});

test.each([
  ['the same content', 'already_synced', {}],
  ['other content', 'id_conflict', { text: 'A tenant called' }],
])('a repeated phoned-in event with %s answers %s', async (_description, code, changes) => {
  const { supervisor, site } = await createAgency(server);
  const event = buildPhonedInEvent(site, { id: randomUUID() });
  await supervisor.post('/events', event);

  expect((await supervisor.request('POST', '/events', { ...event, ...changes })).body.code).toBe(code);
});

test('a repeated phoned-in event allocates no number', async () => {
  const { supervisor, site } = await createAgency(server);
  const event = buildPhonedInEvent(site, { id: randomUUID() });
  await supervisor.post('/events', event);

  await supervisor.request('POST', '/events', event);

  expect((await supervisor.post('/events', buildPhonedInEvent(site))).number).toBe(2);
});

test('an operation with the id of a phoned-in event is rejected without failing its batch', async () => {
  const { guard, supervisor, site, shift } = await createAgency(server);
  const { id } = await supervisor.post('/events', buildPhonedInEvent(site));

  const results = await guard.syncOperations({ ...buildEvent(shift), id }, buildEvent(shift));

  expect(results).toMatchObject([{ status: 422, code: 'id_conflict' }, { status: 201 }]);
});

test('acknowledging, a note and closing form the timeline', async () => {
  const { admin, supervisor, site } = await createAgency(server);
  const { id } = await admin.post('/events', buildPhonedInEvent(site));

  await supervisor.patch(`/events/${id}`, { status: 'acknowledged' });
  await supervisor.post(`/events/${id}/notes`, { note: 'Police called' });
  const event = await admin.patch(`/events/${id}`, { status: 'closed', note: 'False alarm' });

  expect(event.timeline).toMatchObject([
    { action: 'acknowledge', userName: 'Sam Supervisor', note: null },
    { action: 'annotate', userName: 'Sam Supervisor', note: 'Police called' },
    { action: 'close', userName: 'Ada Admin', note: 'False alarm' },
  ]);
});

test("a guard reads the timeline without control's notes", async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const [{ id }] = await guard.syncOperations(buildEvent(shift));
  await supervisor.post(`/events/${id}/notes`, { note: 'Police called' });
  await supervisor.patch(`/events/${id}`, { status: 'closed', note: 'False alarm' });

  expect((await guard.get(`/events/${id}`)).timeline).toMatchObject([{ action: 'close', note: null }]);
});

test('a status change leaves the text unchanged', async () => {
  const { admin, site } = await createAgency(server);
  const { id, text } = await admin.post('/events', buildPhonedInEvent(site));

  expect(await admin.patch(`/events/${id}`, { status: 'closed', text: 'Nothing happened' })).toMatchObject({ text });
});

test('the second of two concurrent acknowledgements is rejected with the name of the first user', async () => {
  const { admin, supervisor, site } = await createAgency(server);
  const { id } = await admin.post('/events', buildPhonedInEvent(site));

  const responses = await Promise.all(
    [admin, supervisor].map((user) => user.request('PATCH', `/events/${id}`, { status: 'acknowledged' })),
  );

  const [first, second] = responses.toSorted((a, b) => a.status - b.status);
  expect(first.status).toBe(200);
  expect(second.body).toMatchObject({ code: 'event_already_acknowledged', handledByName: first.body.handledByName });
});

test('an acknowledgement that its author repeats is recorded once', async () => {
  const { admin, site } = await createAgency(server);
  const { id } = await admin.post('/events', buildPhonedInEvent(site));
  await admin.patch(`/events/${id}`, { status: 'acknowledged' });

  expect((await admin.patch(`/events/${id}`, { status: 'acknowledged' })).timeline).toHaveLength(1);
});

test('a closed event cannot return to acknowledged', async () => {
  const { admin, site } = await createAgency(server);
  const { id } = await admin.post('/events', buildPhonedInEvent(site));
  await admin.patch(`/events/${id}`, { status: 'closed' });

  const response = await admin.request('PATCH', `/events/${id}`, { status: 'acknowledged' });

  expect(response).toMatchObject({ status: 422, body: { code: 'event_already_closed' } });
});
