import { expect, test } from 'vitest';
import { createEventWithPhotoKeys, createImage } from './support/photos.ts';
import { createReportAgency } from './support/reports.ts';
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
  const { admin, viewer, createShare } = await createReportAgency(server);
  return { admin, viewer, share: await createShare() };
}

test('the supervisor of the site reads the photo', async () => {
  const { supervisor, path } = await createStoredPhoto();

  const { status, headers } = await supervisor.request('GET', path);

  expect([status, headers.get('content-type')]).toEqual([200, 'image/jpeg']);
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

test('a signed link is valid only for its key', async () => {
  const { guard, key } = await createStoredPhoto();
  const url = await getSignedUrl(guard, key);

  expect((await fetch(url.replace('/1.jpg', '/2.jpg'))).status).toBe(401);
});

test('a signed link is valid only for its method', async () => {
  const { guard, key } = await createStoredPhoto();
  const url = await getSignedUrl(guard, key);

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

test.each([
  ['fileKey', 'application/pdf'],
  ['csvFileKey', 'text/csv; charset=utf-8'],
])('a client viewer reads the %s of a share as %s', async (field, contentType) => {
  const { viewer, share } = await createReportShare();

  const { headers } = await viewer.request('GET', `/media/${share[field]}`);

  expect(headers.get('content-type')).toBe(contentType);
});

test('a client viewer cannot write the file of a share', async () => {
  const { viewer, share } = await createReportShare();

  expect((await viewer.request('PUT', `/media/${share.fileKey}`, photo)).status).toBe(403);
});

test('revoking a share invalidates the links to its files', async () => {
  const { admin, viewer, share } = await createReportShare();
  const url = await getSignedUrl(viewer, share.fileKey);

  await admin.delete(`/report-shares/${share.id}`);

  expect((await fetch(url)).status).toBe(404);
});
