import { randomUUID } from 'node:crypto';
import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { createPasswordLink } from '../../src/features/auth/password-links.ts';
import { createUser, generateEmail, SITE_COORDINATES } from './agency.ts';
import { type ApiClient, PASSWORD } from './api-client.ts';
import { buildOperation } from './operations.ts';
import type { PopulatedAgency } from './populated-agency.ts';
import { createPlannedShift, VALID_PAYLOADS } from './valid-payloads.ts';

type BuildRequest = (agency: PopulatedAgency, caller: ApiClient | null) => unknown;

/** The collections that have POST, PATCH and DELETE, each with the body of a new record. */
const NEW_RECORDS: Record<string, (agency: PopulatedAgency) => object> = {
  'access-chips': ({ site }) => ({ code: randomUUID(), siteIds: [site.id] }),
  assets: ({ site }) => ({ siteId: site.id, name: 'New asset' }),
  checkpoints: ({ site }) => ({ siteId: site.id, name: 'New checkpoint', qrValue: randomUUID() }),
  clients: () => ({ name: 'New client' }),
  devices: () => ({ label: 'New phone', platform: 'ios' }),
  routes: ({ site, route }) => ({ ...route, siteId: site.id, name: 'New route' }),
  shifts({ site, route, guard, getUnplannedInstant }) {
    const date = getUnplannedInstant().slice(0, 10);
    const times = { plannedStart: `${date}T08:00Z`, plannedEnd: `${date}T16:00Z` };
    return { siteId: site.id, routeId: route.id, guardId: guard.user.id, ...times };
  },
  sites: ({ client }) => ({ name: 'New site', clientId: client.id, timezone: 'Europe/Berlin', ...SITE_COORDINATES }),
  tasks: ({ site, guard }) => ({ siteId: site.id, assigneeId: guard.user.id, title: 'New task' }),
  users: ({ site }) => ({ email: generateEmail(), name: 'New user', role: 'guard', siteIds: [site.id] }),
};

/** Each collection has at least one of these fields, and ignores the others. */
const EDIT = { version: 1, name: 'Edited', title: 'Edited', label: 'Edited', status: 'lost', routeId: null };

function buildRecordRequest({ id }, body?: object) {
  return { params: { id }, body };
}

function createRecord(agency: PopulatedAgency, collection: string) {
  return agency.admin.post(`/${collection}`, NEW_RECORDS[collection](agency));
}

function createSiteGuard({ server, admin, site }: PopulatedAgency) {
  return createUser(server, admin, { name: 'New guard', siteIds: [site.id] });
}

/** A settings record has no id: each admin edits that of their own organisation. */
async function getOwnVersion(caller: ApiClient | null, path: string) {
  return (await caller?.request('GET', path))?.body.version ?? 1;
}

const COLLECTION_REQUESTS = Object.keys(NEW_RECORDS).flatMap((name): [string, BuildRequest][] => [
  [`POST /${name}`, (agency) => ({ body: NEW_RECORDS[name](agency) })],
  [`PATCH /${name}/{id}`, async (agency) => buildRecordRequest(await createRecord(agency, name), EDIT)],
  [`DELETE /${name}/{id}`, async (agency) => buildRecordRequest(await createRecord(agency, name))],
]);

const READ_REQUESTS: Record<string, BuildRequest> = {
  'GET /access-chips/{id}': ({ chip }) => buildRecordRequest(chip),
  'GET /alerts/{id}': ({ alert }) => buildRecordRequest(alert),
  'GET /assets/{id}': ({ asset }) => buildRecordRequest(asset),
  'GET /audit-entries/{id}': async ({ admin }) =>
    buildRecordRequest((await admin.get('/audit-entries?limit=1')).items[0]),
  'GET /checkpoints/{id}': ({ checkpoints }) => buildRecordRequest(checkpoints[0]),
  'GET /clients/{id}': ({ client }) => buildRecordRequest(client),
  'GET /data-subjects': () => ({ query: { search: 'a' } }),
  'GET /data-subjects/users/{id}': ({ guard }) => buildRecordRequest(guard.user),
  'GET /data-subjects/users/{id}/export': ({ guard }) => buildRecordRequest(guard.user),
  'GET /data-subjects/visitors/{id}': ({ visit }) => buildRecordRequest(visit),
  'GET /data-subjects/visitors/{id}/export': ({ visit }) => buildRecordRequest(visit),
  'GET /devices/{id}': ({ device }) => buildRecordRequest(device),
  'GET /events/{id}': ({ incident }) => buildRecordRequest(incident),
  'GET /imports/{collection}/template': () => ({ params: { collection: 'sites' } }),
  'GET /media-links': ({ incident }) => ({ query: { key: incident.photoKeys[0] } }),
  'GET /media/{*}': ({ incident }) => ({ params: { '*': incident.photoKeys[0] } }),
  'GET /message-threads/{id}': ({ shift }) => buildRecordRequest(shift),
  'GET /messages/{id}': ({ message }) => buildRecordRequest(message),
  'GET /passes/{id}': ({ pass }) => buildRecordRequest(pass),
  'GET /report-shares/{id}': ({ share }) => buildRecordRequest(share),
  'GET /report-shares/{id}/report': ({ share }) => buildRecordRequest(share),
  'GET /reports/{type}': ({ period }) => ({ params: { type: 'compliance' }, query: period }),
  'GET /reports/events/{id}': ({ incident }) => buildRecordRequest(incident),
  'GET /reports/shifts/{id}': ({ shift }) => buildRecordRequest(shift),
  'GET /roster': ({ now, site }) => ({ query: { week: toLocalDateTime(now, site.timezone).date } }),
  'GET /routes/{id}': ({ route }) => buildRecordRequest(route),
  'GET /shift-activity/{id}': ({ shift }) => buildRecordRequest(shift),
  'GET /shifts/{id}': ({ shift }) => buildRecordRequest(shift),
  'GET /sites/{id}': ({ site }) => buildRecordRequest(site),
  'GET /sites/{id}/instruction-confirmations': ({ site }) => buildRecordRequest(site),
  'GET /sites/{id}/labels': ({ site }) => buildRecordRequest(site),
  'GET /tasks/{id}': ({ task }) => buildRecordRequest(task),
  'GET /users/{id}': ({ guard }) => buildRecordRequest(guard.user),
};

const AUTH_REQUESTS: Record<string, BuildRequest> = {
  'POST /auth/login': ({ guard }) => ({ body: { email: guard.user.email, password: PASSWORD } }),
  'POST /auth/logout': async (agency) => ({ body: (await createSiteGuard(agency)).tokens }),
  'POST /auth/refresh': ({ guard }) => ({ body: guard.tokens }),
  'POST /auth/reset-password': () => ({ body: { email: generateEmail() } }),
  'POST /auth/set-password': async (agency) => {
    const { user } = await createSiteGuard(agency);
    const link = await createPasswordLink(agency.server.context, { accountId: user.authId, purpose: 'reset' });
    return { body: { code: new URL(link).searchParams.get('code'), password: PASSWORD } };
  },
};

const WRITE_REQUESTS: Record<string, BuildRequest> = {
  'POST /alerts/{id}/acknowledge': async ({ raiseSosAlert }) => buildRecordRequest(await raiseSosAlert()),
  'POST /alerts/{id}/resolve': async ({ raiseSosAlert }) => buildRecordRequest(await raiseSosAlert(), { note: 'Safe' }),
  'DELETE /data-subjects/users/{id}': async (agency) => {
    const { id } = await createRecord(agency, 'users');
    return buildRecordRequest(await agency.admin.patch(`/users/${id}`, { version: 1, active: false }));
  },
  'DELETE /data-subjects/visitors/{id}': async (agency) =>
    buildRecordRequest({ id: (await VALID_PAYLOADS.checkOutVisit(agency)).eventId }),
  // Only an admin may add a device without registering it for push.
  'POST /devices': (agency, caller) => ({
    body: { ...NEW_RECORDS.devices(agency), pushId: caller?.user.role === 'admin' ? null : randomUUID() },
  }),
  'POST /events': (agency) => ({
    body: { id: randomUUID(), siteId: agency.site.id, ...VALID_PAYLOADS.createEvent(agency) },
  }),
  'PATCH /events/{id}': async (agency) =>
    buildRecordRequest(await agency.storeEventWithPhotoKey(), { status: 'closed' }),
  'POST /events/{id}/notes': ({ incident }) => buildRecordRequest(incident, { note: 'Police called' }),
  'POST /imports/{collection}': ({ site }) => ({
    params: { collection: 'checkpoints' },
    query: { siteId: site.id },
    body: Buffer.from(`name\n${randomUUID()}`),
  }),
  'PUT /media/{*}': async ({ storeEventWithPhotoKey, photo }) => ({
    params: { '*': (await storeEventWithPhotoKey()).photoKeys[0] },
    body: photo,
  }),
  'POST /messages': (agency) => ({ body: { id: randomUUID(), ...VALID_PAYLOADS.createMessage(agency) } }),
  'POST /messages/read': async (agency) => {
    const { id } = await agency.storeOperation(buildOperation('createMessage', VALID_PAYLOADS.createMessage(agency)));
    return { body: { messageIds: [id] } };
  },
  'PATCH /organisation': async (_agency, caller) => ({
    body: { name: 'Edited', version: await getOwnVersion(caller, '/organisation') },
  }),
  'POST /passes': (agency) => ({ body: { id: randomUUID(), ...VALID_PAYLOADS.createPass(agency) } }),
  'PATCH /profile': () => ({ body: { language: 'en' } }),
  'POST /report-shares': ({ shareInput }) => ({ body: shareInput }),
  'DELETE /report-shares/{id}': async ({ admin, shareInput }) =>
    buildRecordRequest(await admin.post('/report-shares', shareInput)),
  'POST /report-shares/verify': async ({ admin, share }) => ({ body: await admin.get(`/media/${share.fileKey}`) }),
  'PATCH /retention': async (_agency, caller) => {
    const periods = { coordinateMonths: 12, visitorNameMonths: 12, eventMonths: 12 };
    return { body: { ...periods, version: await getOwnVersion(caller, '/retention') } };
  },
  'POST /shift-series': ({ site, guard, getUnplannedInstant }) => {
    const date = getUnplannedInstant().slice(0, 10);
    const pattern = { date, untilDate: date, startTime: '08:00', endTime: '16:00', weekdays: [1, 2, 3, 4, 5, 6, 7] };
    return { body: { siteId: site.id, guardId: guard.user.id, ...pattern } };
  },
  'POST /shifts/{id}/cancel': async (agency) => buildRecordRequest(await createPlannedShift(agency), {}),
  'POST /shifts/{id}/correct': ({ shift }) =>
    buildRecordRequest(shift, { actualStart: shift.plannedStart, reason: 'Phone was lost' }),
  'POST /users/{id}/invitation': async (agency) => buildRecordRequest(await createRecord(agency, 'users')),
  'POST /sync': ({ now }) => ({ body: { deviceSentAt: now, operations: [] } }),
};

const REQUESTS = { ...Object.fromEntries(COLLECTION_REQUESTS), ...READ_REQUESTS, ...AUTH_REQUESTS, ...WRITE_REQUESTS };

/**
 * The `params`, `query` and `body` of a request that names the agency's records and succeeds for a caller who may
 * make it. A write gets a record of its own. A route that is not listed above needs no input.
 */
export async function buildValidRequest(agency: PopulatedAgency, route: string, caller: ApiClient | null) {
  return { params: {}, query: {}, ...(await REQUESTS[route]?.(agency, caller)) };
}
