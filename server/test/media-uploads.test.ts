import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sendDuringWrite } from './support/concurrency.ts';
import { createEventWithPhotoKeys, createImage } from './support/photos.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const photo = await createImage().toBuffer();

async function listUploadAuditEntries(admin, event) {
  return (await admin.get(`/audit-entries?entityId=${event.id}&action=upload`)).items;
}

test('photo_pending clears with the last upload', async () => {
  const { guard, event } = await createEventWithPhotoKeys(server, 2);
  const flagsAfterUpload = [];

  for (const key of event.photoKeys) {
    await guard.put(`/media/${key}`, photo);
    flagsAfterUpload.push((await guard.get(`/events/${event.id}`)).flags);
  }

  expect(flagsAfterUpload).toEqual([['photo_pending'], []]);
});

test('photo_pending clears after concurrent uploads', async () => {
  const { guard, event } = await createEventWithPhotoKeys(server, 5);

  await Promise.all(event.photoKeys.map((key) => guard.put(`/media/${key}`, photo)));

  expect((await guard.get(`/events/${event.id}`)).flags).toEqual([]);
});

test('concurrent uploads of one photo all succeed, with one audit entry', async () => {
  const { admin, guard, event, path } = await createEventWithPhotoKeys(server);

  const responses = await Promise.all([1, 2, 3].map(() => guard.request('PUT', path, photo)));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 200, 201]);
  expect(await listUploadAuditEntries(admin, event)).toHaveLength(1);
});

test('an upload completes after a crash that left only its file', async () => {
  const { admin, guard, event, key, path } = await createEventWithPhotoKeys(server);
  await server.context.mediaStorage.storeFile(key, photo);

  await guard.put(path, photo);

  expect((await guard.get(`/events/${event.id}`)).flags).toEqual([]);
  expect(await listUploadAuditEntries(admin, event)).toHaveLength(1);
});

test('an upload for an event that is being deleted leaves no file', async () => {
  const { admin, guard, event, key, path } = await createEventWithPhotoKeys(server);

  await sendDuringWrite(
    server,
    admin,
    ({ transaction }) => transaction.deleteFrom('events').where('id', '=', event.id).execute(),
    () => guard.request('PUT', path, photo),
  );

  expect(await server.context.mediaStorage.readFile(key)).toBeNull();
});

test('a stored photo is never replaced', async () => {
  const { guard, path } = await createEventWithPhotoKeys(server);
  await guard.put(path, photo);
  const storedPhoto = await guard.get(path);

  const response = await guard.request('PUT', path, await createImage({ background: 'red' }).toBuffer());

  expect(response).toMatchObject({ status: 422, body: { code: 'photo_conflict' } });
  expect(await guard.get(path)).toEqual(storedPhoto);
});

// The gravity is the corner of the stored pixels that each EXIF orientation displays at the top left.
test.each([
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
])('scenario 20: a photo with EXIF orientation %i is stored upright', async (orientation, gravity) => {
  const { guard, path } = await createEventWithPhotoKeys(server);
  const marker = await createImage({ width: 16, height: 16, background: 'white' }).toBuffer();
  const size = orientation <= 4 ? { width: 64, height: 48 } : { width: 48, height: 64 };
  const image = createImage({ ...size, background: 'black' }).composite([{ input: marker, gravity }]);

  await guard.put(path, await image.withMetadata({ orientation }).toBuffer());

  const { data, info } = await sharp(await guard.get(path))
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 64, height: 48 });
  expect(data[0]).toBeGreaterThan(200);
});

test('EXIF data is stripped', async () => {
  const { guard, path } = await createEventWithPhotoKeys(server);

  await guard.put(
    path,
    await createImage()
      .withExif({ IFD0: { Model: 'Pixel 9' } })
      .toBuffer(),
  );

  expect((await sharp(await guard.get(path)).metadata()).exif).toBeUndefined();
});

test.each([
  ['text', 'invalid_image', async () => Buffer.from('not an image')],
  ['an empty body', 'invalid_image', async () => Buffer.alloc(0)],
  ['a truncated JPEG', 'invalid_image', async () => photo.subarray(0, -20)],
  ['an SVG', 'invalid_image', async () => Buffer.from('<svg width="8" height="8"></svg>')],
  ['more than 25 megapixels', 'photo_too_large', () => createImage({ width: 5001, height: 5000 }).toBuffer()],
])('%s is rejected with %s and not stored', async (_description, code, createBody) => {
  const { guard, path } = await createEventWithPhotoKeys(server);

  const response = await guard.request('PUT', path, await createBody());

  expect(response.body.code).toBe(code);
  expect((await guard.request('GET', path)).status).toBe(404);
});

test.each([
  ['6.jpg', 422],
  ['1.png', 422],
  ['..%2F1.jpg', 422],
  ['2.jpg', 404],
])('an upload named %s, which the event does not list, answers %i', async (fileName, status) => {
  const { guard, path } = await createEventWithPhotoKeys(server);

  expect((await guard.request('PUT', path.replace(/1\.jpg$/, fileName), photo)).status).toBe(status);
});
