import { expect, test } from 'vitest';
import { JPEG_BYTES } from '../../app/test/fakes/jpeg.ts';
import { normalisePhoto } from '../../server/src/features/media/images.ts';
import { registerPushDevice } from '../../server/test/support/push.ts';
import { setUpInfrastructure, startProductionPatrol } from './production-patrol.ts';
import { lockTable } from './table-lock.ts';

const infrastructure = await setUpInfrastructure();
const { DATABASE_URL } = infrastructure.environment;

test('after SIGKILL in the middle of a batch, each of its records is stored once', async () => {
  const { app, device, checkpoints, serverProcess, ...patrol } = await startProductionPatrol(infrastructure);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  await patrol.reportIncident();
  await app.scanCheckpoint(checkpoints[1]);
  const lock = await lockTable(DATABASE_URL, 'events');
  device.network.goOnline();
  void app.syncNow();
  await lock.waitForBlockedWrite();

  await serverProcess.killProcess();
  await lock.releaseLock();
  await serverProcess.restartProcess();
  await patrol.waitUntilFlushed();

  expect(await patrol.getPasses()).toHaveLength(2);
  expect(await patrol.getEvents()).toMatchObject([{ number: 1 }]);
});

test("after SIGKILL between a photo's file write and its commit, the retry completes the upload", async () => {
  const { admin, app, device, serverProcess, ...patrol } = await startProductionPatrol(infrastructure);
  const { promise: uploadPermission, resolve: permitUpload } = Promise.withResolvers();
  device.network.interceptRequests(({ options, forwardRequest }) =>
    options.method === 'PUT' ? uploadPermission.then(forwardRequest) : forwardRequest(),
  );
  await patrol.reportIncident({ photoIds: ['photo-1'] });
  await expect.poll(app.countUnsent).toBe(0);
  const lock = await lockTable(DATABASE_URL, 'audit_entries');
  permitUpload();
  await lock.waitForBlockedWrite();

  await serverProcess.killProcess();
  await lock.releaseLock();
  await serverProcess.restartProcess();
  await patrol.waitUntilFlushed();

  const [{ flags, photoKeys }] = await patrol.getEvents();
  expect(flags).not.toContain('photo_pending');
  expect(await admin.get(`/media/${photoKeys[0]}`)).toEqual(await normalisePhoto(Buffer.from(JPEG_BYTES)));
});

test('after SIGKILL, an open Dashboard shows the passes acknowledged before and after it', async () => {
  const { app, checkpoints, serverProcess, ...patrol } = await startProductionPatrol(infrastructure);
  const getShownPassCount = await patrol.openDashboard();
  await app.scanCheckpoint(checkpoints[0]);
  await patrol.waitUntilFlushed();

  await serverProcess.killProcess();
  await app.scanCheckpoint(checkpoints[1]);
  await serverProcess.restartProcess();
  await patrol.waitUntilFlushed();

  await expect.poll(getShownPassCount).toBe(2);
});

test('a push that was being sent at SIGKILL is sent by the restarted server', async () => {
  const { supervisor, serverProcess, reportIncident } = await startProductionPatrol(infrastructure);
  const { pushService } = infrastructure;
  await registerPushDevice(infrastructure, supervisor);
  pushService.faults.push('timeout');
  await reportIncident();
  await expect.poll(() => pushService.faults).toEqual([]);

  await serverProcess.killProcess();
  await serverProcess.restartProcess();

  await expect.poll(() => pushService.batches, { timeout: 120_000 }).toHaveLength(1);
});
