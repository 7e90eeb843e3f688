import { randomUUID } from 'node:crypto';
import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test, vi } from 'vitest';
import { buildEmptyValues, draftTable, saveDraft, submitDraft } from '../app/src/features/events/drafts.ts';
import { photoUploadTable, removeRejectedEntry } from '../app/src/sync/photo-uploads.ts';
import { JPEG_BYTES } from '../app/test/fakes/jpeg.ts';
import { dropResponse } from '../app/test/fakes/network.ts';
import { buildEvent } from '../server/test/support/operations.ts';
import { registerPushDevice } from '../server/test/support/push.ts';
import { setUpServer } from '../server/test/support/set-up-server.ts';
import { startPatrol } from './support/patrol.ts';

const server = await setUpServer();

/** A guard on duty with a saved draft of a severity 3 incident. */
async function startReport({ photos = [JPEG_BYTES], ...draftOverrides } = {}) {
  const patrol = await startPatrol(server);
  const { admin, app, device, shift } = patrol;
  const photoIds = photos.map(() => randomUUID());
  for (const [index, bytes] of photos.entries()) await device.photoStorage.storePhoto(photoIds[index], bytes);
  const values = { ...buildEmptyValues('incident'), category: 'intrusion', severity: 3, text: 'Fence cut', photoIds };
  const draft = { id: randomUUID(), shiftId: shift.id, updatedAt: device.clock.getNow(), values, ...draftOverrides };
  await saveDraft(app.getClient().store, draft);
  return {
    ...patrol,
    draft,
    submitReport: (activeShiftId = shift.id) =>
      submitDraft(app.getClient(), draft, { orgId: shift.orgId, activeShiftId, now: device.clock.getNow() }),
    getEvents: async () => (await admin.get('/events')).items,
    getRows: (table) => app.getClient().store.getRows(table),
    interceptUploads: (interceptor) =>
      device.network.interceptRequests((request) =>
        request.options.method === 'PUT' ? interceptor(request) : request.forwardRequest(),
      ),
  };
}

test('scenario 1: after lost responses there is one record each, one push and an empty outbox', async () => {
  const { app, device, guard, supervisor, shift, checkpoints, draft, ...report } = await startReport({ photos: [] });
  const getPushes = await registerPushDevice(server, supervisor);
  device.network.interceptRequests(dropResponse);
  await app.scanCheckpoint(checkpoints[0]);
  await report.submitReport();
  await app.syncNow();

  device.network.interceptRequests(null);
  await app.syncNow();

  expect(await report.getPasses()).toHaveLength(1);
  expect(await report.getEvents()).toHaveLength(1);
  expect(app.getEntries()).toEqual([]);
  // A duplicate push would be queued before the push of this later alarm.
  const [laterAlarm] = await guard.syncOperations(buildEvent(shift, { type: 'alarm' }));
  await expect
    .poll(() =>
      getPushes()
        .map(({ data }) => data.eventId)
        .toSorted(),
    )
    .toEqual([draft.id, laterAlarm.id].toSorted());
});

test('a submit that cannot be written keeps the draft and queues nothing', async () => {
  const { app, device, draft, submitReport, getRows } = await startReport();
  device.sqlite.faults.isDiskFull = true;

  await expect(submitReport()).rejects.toMatchObject({ code: 'storage_failed' });

  expect([getRows(draftTable), app.getEntries(), getRows(photoUploadTable)]).toEqual([[draft], [], []]);
});

test('a change that arrives after the submit does not restore the draft', async () => {
  const { app, draft, submitReport, getRows } = await startReport();
  await submitReport();

  await saveDraft(app.getClient().store, draft);

  expect(getRows(draftTable)).toEqual([]);
});

test('a second submit of a draft does not change its queued operation', async () => {
  const { app, device, submitReport } = await startReport();
  device.network.goOffline();
  await submitReport();
  const expectedEntries = app.getEntries();

  await submitReport();

  expect(app.getEntries()).toEqual(expectedEntries);
});

test('a draft of an earlier shift keeps its own time and gets no location', async () => {
  const updatedAt = addMinutes(server.clock.getNow(), -600);
  const { app, submitReport, getEvents } = await startReport({ updatedAt });

  await submitReport('later-shift-id');
  await app.syncNow();

  expect(await getEvents()).toMatchObject([{ createdAt: updatedAt, lat: null }]);
});

test('a photo whose response was lost is sent again and then deleted from the phone', async () => {
  const { app, device, submitReport, interceptUploads, getRows } = await startReport();
  interceptUploads(dropResponse);
  await submitReport();
  await app.syncNow();
  expect(device.photoStorage.photos.size).toBe(1);

  device.network.interceptRequests(null);
  await app.syncNow();

  expect([device.photoStorage.photos.size, getRows(photoUploadTable)]).toEqual([0, []]);
});

test.each([
  ['the page of a captive portal', () => new Response('<html>Accept the terms</html>')],
  ['a 404 page of a proxy', () => new Response('<html>Not found</html>', { status: 404 })],
  ['a server failure', () => Response.json({ code: 'internal_error', message: '' }, { status: 500 })],
])('a photo that is answered with %s uploads on a later retry', async (_description, createResponse) => {
  const { app, device, submitReport, interceptUploads, getEvents } = await startReport();
  interceptUploads(async () => createResponse());
  await submitReport();
  await app.syncNow();
  expect(await getEvents()).toMatchObject([{ flags: ['photo_pending'] }]);

  device.network.interceptRequests(null);
  await app.syncNow();

  expect(await getEvents()).toMatchObject([{ flags: [] }]);
});

test('a photo uploads after its access token has expired', async () => {
  const { app, device, submitReport, interceptUploads, getEvents } = await startReport();
  interceptUploads(({ forwardRequest }) => {
    device.network.interceptRequests(null);
    server.clock.advanceMinutes(16);
    return forwardRequest();
  });

  await submitReport();
  await app.syncNow();

  expect(await getEvents()).toMatchObject([{ flags: [] }]);
});

test('the timeout of a 2 MB upload allows for 100 kbit/s', async () => {
  const photo = new Uint8Array(2 * 1024 * 1024);
  const { device, submitReport, interceptUploads } = await startReport({ photos: [photo] });
  const { promise: timerDelaysMs, resolve } = Promise.withResolvers();
  interceptUploads(() => new Promise(() => resolve(device.clock.getPendingDelaysMs())));

  await submitReport();

  expect(Math.max(...(await timerDelaysMs))).toBeGreaterThan(168_000);
});

test('a stalled upload does not delay a later scan', async () => {
  const { app, checkpoints, submitReport, interceptUploads, getPasses } = await startReport();
  const { promise: uploadStart, resolve } = Promise.withResolvers();
  interceptUploads(() => new Promise(() => resolve()));
  await submitReport();
  await uploadStart;

  await app.scanCheckpoint(checkpoints[0]);

  await expect.poll(getPasses).toHaveLength(1);
});

test('a rejected photo is kept with its reason, and the next one uploads', async () => {
  const { app, admin, device, draft, submitReport, getEvents, getRows } = await startReport({
    photos: [new Uint8Array([1, 2, 3]), JPEG_BYTES],
  });
  const [photoId] = draft.values.photoIds;

  await submitReport();
  await app.syncNow();

  expect(getRows(photoUploadTable)).toMatchObject([{ photoId, errorCode: 'invalid_image' }]);
  expect([...device.photoStorage.photos.keys()]).toEqual([photoId]);
  const [{ photoKeys }] = await getEvents();
  expect((await admin.request('GET', `/media/${photoKeys[1]}`)).status).toBe(200);
});

test('a photo that keeps failing does not block the next one', async () => {
  const largePhoto = new Uint8Array(1_500_000);
  const { app, device, submitReport, interceptUploads } = await startReport({ photos: [largePhoto, JPEG_BYTES] });
  interceptUploads(async ({ options, forwardRequest }) =>
    options.body === largePhoto ? new Response('<html>Too large</html>', { status: 413 }) : forwardRequest(),
  );

  await submitReport();
  await app.syncNow();

  expect([...device.photoStorage.photos.values()].map(({ length }) => length)).toEqual([largePhoto.length]);
});

test('the photo of a rejected report is not sent', async () => {
  const { app, submitReport, interceptUploads } = await startReport({ shiftId: 'unknown-shift' });
  const sendUpload = vi.fn();
  interceptUploads(sendUpload);

  await submitReport();
  await app.syncNow();

  expect(app.getEntries()).toMatchObject([{ state: 'rejected' }]);
  expect(sendUpload).not.toHaveBeenCalled();
});

test('removing a rejected report deletes its photos and uploads', async () => {
  const { app, device, draft, submitReport, getRows } = await startReport({ shiftId: 'unknown-shift' });
  await submitReport();
  await app.syncNow();

  await removeRejectedEntry(app.getClient().store, device.photoStorage, draft.id);

  expect([app.getEntries(), getRows(photoUploadTable), device.photoStorage.photos.size]).toEqual([[], [], 0]);
});

test('an uploaded photo whose deletion failed is deleted after a restart', async () => {
  const { app, device, submitReport } = await startReport();
  const deletePhoto = vi.spyOn(device.photoStorage, 'deletePhoto').mockRejectedValue(new Error('EBUSY'));
  await submitReport();
  await app.syncNow();
  deletePhoto.mockRestore();

  await app.restartApp();

  expect(device.photoStorage.photos.size).toBe(0);
});

test('an upload run that outlasts its session does not report a photo that the next session sent', async () => {
  const { app, device, guard, ...report } = await startReport({ photos: [JPEG_BYTES, JPEG_BYTES] });
  const [uploadStart, uploadResponse] = [Promise.withResolvers(), Promise.withResolvers()];
  report.interceptUploads(() => {
    uploadStart.resolve();
    return uploadResponse.promise;
  });
  await report.submitReport();
  await uploadStart.promise;
  const { syncStatus: firstSyncStatus } = app.getClient();
  device.network.interceptRequests(null);
  await app.signOut();
  await app.signIn(guard);

  uploadResponse.reject(new TypeError('Network request failed'));

  await expect.poll(() => firstSyncStatus.getValue().errorCode).toBe('network_error');
  expect(report.getRows(photoUploadTable)).toEqual([]);
});
