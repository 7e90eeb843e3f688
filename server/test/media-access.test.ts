import { expect, test } from 'vitest';
import { createAdmin, createUser } from './support/agency.ts';
import { sendRequest } from './support/api-client.ts';
import { createEventWithPhotoKeys, createImage } from './support/photos.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const photo = await createImage().toBuffer();

async function createStoredPhoto() {
  const scenario = await createEventWithPhotoKeys(server, 2);
  await scenario.guard.put(scenario.path, photo);
  return scenario;
}

async function getSignedUrl(user, key, method = 'GET') {
  return `${server.url}${(await user.get(`/media-links?key=${key}&method=${method}`)).url}`;
}

async function createReportShare() {
  const { admin, client, site } = await createEventWithPhotoKeys(server);
  const range = { from: '2026-07-01', to: '2026-07-31' };
  const share = await admin.post('/report-shares', {
    clientId: client.id,
    type: 'compliance',
    siteIds: [site.id],
    ...range,
  });
  return { admin, share, viewer: await createUser(server, admin, { role: 'client', clientId: client.id }) };
}

test('the supervisor of the site reads the photo', async () => {
  const { supervisor, path } = await createStoredPhoto();

  const { status, headers } = await supervisor.request('GET', path);

  expect([status, headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test.each(['GET', 'PUT'])('%s without a token or a signature answers 401', async (method) => {
  const { path } = await createStoredPhoto();

  expect((await sendRequest(server.url, method, path)).status).toBe(401);
});

test.each(['guard', 'supervisor', 'client'])('an unrelated %s gets neither the photo nor a link', async (role) => {
  const { admin, client, key, path } = await createStoredPhoto();
  const user = await createUser(server, admin, { role, clientId: role === 'client' ? client.id : null });

  expect((await user.request('GET', path)).status).toBe(404);
  expect((await user.request('GET', `/media-links?key=${key}`)).status).toBe(404);
});

test('the admin of another organisation does not get the photo', async () => {
  const { path } = await createStoredPhoto();
  const otherAdmin = await createAdmin(server);

  expect((await otherAdmin.request('GET', path)).status).toBe(404);
});

test('only the reporting guard uploads', async () => {
  const { admin, path } = await createEventWithPhotoKeys(server);
  const otherGuard = await createUser(server, admin);

  expect((await admin.request('PUT', path, photo)).status).toBe(403);
  expect((await otherGuard.request('PUT', path, photo)).status).toBe(404);
});

test.each([
  [9, 200],
  [10, 401],
])('after %i minutes a signed link answers %i', async (minutes, status) => {
  const { supervisor, key } = await createStoredPhoto();
  const url = await getSignedUrl(supervisor, key);

  server.clock.advanceMinutes(minutes);

  expect((await fetch(url)).status).toBe(status);
});

test('a signed link is valid only for its key and its method', async () => {
  const { guard, key } = await createStoredPhoto();
  const url = await getSignedUrl(guard, key);

  expect((await fetch(url.replace('/1.jpg', '/2.jpg'))).status).toBe(401);
  expect((await fetch(url, { method: 'PUT', body: photo })).status).toBe(401);
});

test('a signed link uploads a photo', async () => {
  const { guard, key } = await createEventWithPhotoKeys(server);

  const response = await fetch(await getSignedUrl(guard, key, 'PUT'), { method: 'PUT', body: photo });

  expect(response.status).toBe(201);
});

test('a signed link stops working when its user is deactivated', async () => {
  const { admin, supervisor, key } = await createStoredPhoto();
  const url = await getSignedUrl(supervisor, key);

  await admin.patch(`/users/${supervisor.user.id}`, { active: false, version: supervisor.user.version });

  expect((await fetch(url)).status).toBe(401);
});

test('a client viewer reads the files of a share and cannot write them', async () => {
  const { viewer, share } = await createReportShare();
  const getContentType = async (key) => (await viewer.request('GET', `/media/${key}`)).headers.get('content-type');

  expect(await getContentType(share.fileKey)).toBe('application/pdf');
  expect(await getContentType(share.fileKey.replace(/pdf$/, 'csv'))).toBe('text/csv; charset=utf-8');
  expect((await viewer.request('PUT', `/media/${share.fileKey}`, photo)).status).toBe(403);
});

test('revoking a share invalidates the links to its files', async () => {
  const { admin, viewer, share } = await createReportShare();
  const url = await getSignedUrl(viewer, share.fileKey);

  await admin.delete(`/report-shares/${share.id}`);

  expect((await fetch(url)).status).toBe(404);
});
