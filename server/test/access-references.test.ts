import { buildEventPhotoKey, buildTaskPhotoKey } from '@patrol/domain/rules/media-keys';
import { expect, test } from 'vitest';
import { createSiteWithRoute, createUser } from './support/agency.ts';
import { buildEvent, buildOperation, buildSos } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { callRoute, loadApiDescription } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { VALID_PAYLOADS } from './support/valid-payloads.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const api = await loadApiDescription(server);

/** A further client, site and guard in the organisation of `admin`, by the fields that can refer to them. */
async function createReferences({ admin, createShift }) {
  const client = await admin.post('/clients', { name: 'Other client' });
  const { site, route, checkpoints } = await createSiteWithRoute(admin, { site: { clientId: client.id } });
  const guard = await createUser(server, admin, { siteIds: [site.id] });
  const guardId = guard.user.id;
  const shift = await createShift({ siteId: site.id, routeId: route.id, guardId });
  const task = await admin.post('/tasks', { siteId: site.id, assigneeId: guardId, title: 'Other task' });
  const visit = buildEvent(shift, { type: 'visit', visitorName: 'Other Visitor' });
  const sos = buildSos(shift);
  await guard.syncOperations(visit, sos);
  return {
    assignedTo: guardId,
    assigneeId: guardId,
    checkpointId: checkpoints[0].id,
    checkpointIds: [checkpoints[0].id],
    clientId: client.id,
    eventId: visit.id,
    guardId,
    holderId: guardId,
    photoKey: buildTaskPhotoKey(site.orgId, task.id),
    photoKeys: [buildEventPhotoKey(site.orgId, visit.id, 1)],
    routeId: route.id,
    shiftId: shift.id,
    siteId: site.id,
    siteIds: [agency.site.id, site.id],
    sosId: sos.id,
    taskId: task.id,
  };
}

const otherSite = await createReferences(agency);
const otherOrganisation = await createReferences(await createPopulatedAgency(server));

/** `pushId` is no record's id. A read receipt skips unknown `messageIds`, which the access table covers. */
function listReferenceFields(schema) {
  const fields = Object.keys(schema?.properties ?? {});
  return fields.filter((field) => /(Ids?|Keys?|To)$/.test(field) && !['pushId', 'messageIds'].includes(field));
}

const bodyFields = Object.entries(api.routes)
  .filter(([route]) => route !== 'POST /passes')
  .flatMap(([route, { requestBody }]) =>
    listReferenceFields(requestBody?.content['application/json'].schema).map((field) => [route, field]),
  );

const SUPERVISOR_ROUTE = /^\w+ \/(messages|report-shares|shift-series|shifts|tasks)/;

/** These fields are rejected without a lookup, because they cannot change at all. Every other one answers 404. */
const IMMUTABLE_FIELDS = [
  'PATCH /checkpoints/{id} siteId',
  'PATCH /routes/{id} siteId',
  'PATCH /tasks/{id} assigneeId',
  'PATCH /tasks/{id} siteId',
];

function getExpectedStatus(route, field) {
  return IMMUTABLE_FIELDS.includes(`${route} ${field}`) ? 422 : 404;
}

async function sendReference(caller, route, field, references) {
  expect(references).toHaveProperty(field);
  const request = await buildValidRequest(agency, route, caller);
  const body = { ...request.body, [field]: references[field] };
  return (await callRoute(server, caller, route, { ...request, body })).status;
}

test.each(bodyFields)("%s rejects another organisation's %s", async (route, field) => {
  expect(await sendReference(agency.admin, route, field, otherOrganisation)).toBe(getExpectedStatus(route, field));
});

test.each(bodyFields.filter(([route]) => SUPERVISOR_ROUTE.test(route)))(
  "%s rejects a %s outside the supervisor's sites",
  async (route, field) => {
    expect(await sendReference(agency.supervisor, route, field, otherSite)).toBe(getExpectedStatus(route, field));
  },
);

/** Every other field answers not_found. */
const REJECTION_CODES = {
  checkpointId: 'checkpoint_not_on_route',
  photoKey: 'validation_failed',
  photoKeys: 'validation_failed',
  routeId: 'unknown_route_version',
};

const payloadFields = Object.entries(api.payloads).flatMap(([type, schema]) =>
  listReferenceFields(schema).flatMap((field) => [
    [type, field, 'site', otherSite],
    [type, field, 'organisation', otherOrganisation],
  ]),
);

test.each(payloadFields)('the operation %s rejects the %s of another %s', async (type, field, _owner, references) => {
  expect(references).toHaveProperty(field);
  const payload = { ...(await VALID_PAYLOADS[type](agency)), [field]: references[field] };

  const [result] = await agency.guard.syncOperations(buildOperation(type, payload));

  expect(result.code).toBe(REJECTION_CODES[field] ?? 'not_found');
});
