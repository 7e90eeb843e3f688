import { expect, test } from 'vitest';
import { createAsset } from '../src/features/assets/service.ts';
import { deleteCheckpoint, updateCheckpoint } from '../src/features/checkpoints/service.ts';
import { createRoute } from '../src/features/patrol-routes/service.ts';
import { deleteSite } from '../src/features/sites/service.ts';
import { deleteUser } from '../src/features/users/service.ts';
import {
  createAdmin,
  createAgency,
  createSite,
  createSiteWithRoute,
  createUser,
  generateEmail,
} from './support/agency.ts';
import { sendDuringWrite } from './support/concurrency.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const IN_USE = { status: 422, body: { code: 'record_in_use' } };
const SHIFT_TIMES = { plannedStart: '2030-01-07T18:00:00Z', plannedEnd: '2030-01-08T02:00:00Z' };

async function createUnusedSite() {
  const admin = await createAdmin(server);
  const site = await createSite(admin);
  return { admin, site };
}

async function createUnusedCheckpoint() {
  const { admin, site } = await createUnusedSite();
  const checkpoint = await admin.post('/checkpoints', { siteId: site.id, name: 'Gate', qrValue: 'gate' });
  const routeInput = {
    siteId: site.id,
    name: 'Perimeter',
    checkpointIds: [checkpoint.id],
    maxMinutes: 30,
    repeatEveryMinutes: null,
    archived: false,
  };
  return { admin, checkpoint, routeInput };
}

const SITE_REFERENCES = [
  ['/checkpoints', (siteId) => ({ siteId, name: 'Gate', qrValue: 'gate' })],
  ['/assets', (siteId) => ({ siteId, name: 'Radio' })],
  ['/shifts', (siteId) => ({ siteId, ...SHIFT_TIMES })],
  ['/access-chips', (siteId) => ({ siteIds: [siteId], code: 'A1' })],
  ['/users', (siteId) => ({ siteIds: [siteId], name: 'Sam', role: 'supervisor', email: generateEmail() })],
];

test.each(SITE_REFERENCES)('a site that a record in %s refers to cannot be deleted', async (path, buildInput) => {
  const { admin, site } = await createUnusedSite();
  await admin.post(path, buildInput(site.id));

  expect(await admin.request('DELETE', `/sites/${site.id}`)).toMatchObject(IN_USE);
});

test.each(SITE_REFERENCES)('POST %s answers 404 for a site that is being deleted', async (path, buildInput) => {
  const { admin, site } = await createUnusedSite();

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => deleteSite(write, caller, site.id),
    () => admin.request('POST', path, buildInput(site.id)),
  );

  expect(response.status).toBe(404);
});

test.each([
  ['/tasks', (siteId, assigneeId) => ({ siteId, assigneeId, title: 'Lock up' })],
  ['/access-chips', (_siteId, holderId) => ({ holderId, code: 'A1' })],
  ['/devices', (_siteId, assignedTo) => ({ assignedTo, label: 'Spare phone', platform: 'ios' })],
])('POST %s answers 404 for a user who is being deleted', async (path, buildInput) => {
  const { admin, site } = await createUnusedSite();
  const { user } = await createUser(server, admin);

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => deleteUser(write, caller, user.id),
    () => admin.request('POST', path, buildInput(site.id, user.id)),
  );

  expect(response.status).toBe(404);
});

test('a site cannot be deleted while an asset is being added to it', async () => {
  const { admin, site } = await createUnusedSite();
  const assetInput = { siteId: site.id, name: 'Radio', serial: '', condition: '', archived: false };

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => createAsset(write, caller, assetInput),
    () => admin.request('DELETE', `/sites/${site.id}`),
  );

  expect(response).toMatchObject(IN_USE);
});

test('a checkpoint cannot be deleted while a route through it is being created', async () => {
  const { admin, checkpoint, routeInput } = await createUnusedCheckpoint();

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => createRoute(write, caller, routeInput),
    () => admin.request('DELETE', `/checkpoints/${checkpoint.id}`),
  );

  expect(response).toMatchObject(IN_USE);
});

test('a route cannot name a checkpoint that is being deleted', async () => {
  const { admin, checkpoint, routeInput } = await createUnusedCheckpoint();

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => deleteCheckpoint(write, caller, checkpoint.id),
    () => admin.request('POST', '/routes', routeInput),
  );

  expect(response.status).toBe(404);
});

test('a route cannot name a checkpoint that is being archived', async () => {
  const { admin, checkpoint, routeInput } = await createUnusedCheckpoint();

  const response = await sendDuringWrite(
    server,
    admin,
    (write, caller) => updateCheckpoint(write, caller, checkpoint.id, { version: 1, archived: true }),
    () => admin.request('POST', '/routes', routeInput),
  );

  expect(response.body.fields).toEqual({ checkpointIds: 'route_checkpoint_archived' });
});

test('a client with a site cannot be deleted', async () => {
  const { admin, client } = await createAgency(server);

  expect(await admin.request('DELETE', `/clients/${client.id}`)).toMatchObject(IN_USE);
});

test('a client with a viewer cannot be deleted', async () => {
  const admin = await createAdmin(server);
  const client = await admin.post('/clients', { name: 'Hanse' });
  await createUser(server, admin, { role: 'client', clientId: client.id });

  expect(await admin.request('DELETE', `/clients/${client.id}`)).toMatchObject(IN_USE);
});

test('a route with a shift cannot be deleted', async () => {
  const { admin, route } = await createAgency(server);

  expect(await admin.request('DELETE', `/routes/${route.id}`)).toMatchObject(IN_USE);
});

test('a checkpoint that only an earlier route version names cannot be deleted', async () => {
  const { admin, route, checkpoints } = await createAgency(server);
  await admin.patch(`/routes/${route.id}`, { version: 1, checkpointIds: [checkpoints[1].id] });

  expect(await admin.request('DELETE', `/checkpoints/${checkpoints[0].id}`)).toMatchObject(IN_USE);
});

test('a site without shifts can be deleted after its route and its checkpoints', async () => {
  const admin = await createAdmin(server);
  const { site, route, checkpoints } = await createSiteWithRoute(admin);
  await admin.delete(`/routes/${route.id}`);
  for (const { id } of checkpoints) await admin.delete(`/checkpoints/${id}`);

  expect((await admin.request('DELETE', `/sites/${site.id}`)).status).toBe(204);
});

test('a checkpoint on an active route cannot be archived', async () => {
  const { admin, checkpoints } = await createAgency(server);

  const response = await admin.request('PATCH', `/checkpoints/${checkpoints[0].id}`, { version: 1, archived: true });

  expect(response).toMatchObject({ status: 422, body: { code: 'checkpoint_on_route' } });
});

test('a route with an archived checkpoint cannot be restored', async () => {
  const { admin, route, checkpoints } = await createAgency(server);
  await admin.patch(`/routes/${route.id}`, { version: 1, archived: true });
  await admin.patch(`/checkpoints/${checkpoints[0].id}`, { version: 1, archived: true });

  const { body } = await admin.request('PATCH', `/routes/${route.id}`, { version: 2, archived: false });

  expect(body.fields).toEqual({ checkpointIds: 'route_checkpoint_archived' });
});

test('a route of an archived site cannot be restored', async () => {
  const { admin, route, site } = await createAgency(server);
  await admin.patch(`/routes/${route.id}`, { version: 1, archived: true });
  await admin.patch(`/sites/${site.id}`, { version: 1, archived: true });

  const { body } = await admin.request('PATCH', `/routes/${route.id}`, { version: 2, archived: false });

  expect(body.code).toBe('site_archived');
});

test('the checkpoints of an archived site are listed only with its siteId', async () => {
  const { admin, site } = await createAgency(server);

  await admin.patch(`/sites/${site.id}`, { version: 1, archived: true });

  expect((await admin.get('/checkpoints')).items).toHaveLength(0);
  expect((await admin.get(`/checkpoints?siteId=${site.id}`)).items).toHaveLength(3);
});
