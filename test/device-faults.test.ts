import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { SITE_COORDINATES } from '../server/test/support/agency.ts';
import { setUpServer } from '../server/test/support/set-up-server.ts';
import { startPatrol } from './support/patrol.ts';

const server = await setUpServer();

test('scenario 8: scans around a clock change are sent in order of capture and flagged clock_skew', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  const sentOperations = [];
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  device.clock.setSkewMinutes(-120);
  await app.scanCheckpoint(checkpoints[1]);
  device.network.interceptRequests(({ url, options, forwardRequest }) => {
    if (url.endsWith('/sync')) sentOperations.push(...JSON.parse(options.body).operations);
    return forwardRequest();
  });

  device.network.goOnline();
  await app.syncNow();

  expect(sentOperations.map(({ payload }) => payload.checkpointId)).toEqual([checkpoints[0].id, checkpoints[1].id]);
  expect((await getPasses()).map(({ flags }) => flags.includes('clock_skew'))).toEqual([true, true]);
});

test('scenario 9: a location fix that is 5 min old gives no_location', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  server.clock.advanceMinutes(5);
  device.locationProvider.setLocation({ ...SITE_COORDINATES, measuredAt: addMinutes(device.clock.getNow(), -5) });

  await app.scanCheckpoint(checkpoints[1]);
  device.clock.fireTimers(3000);

  await expect.poll(getPasses).toMatchObject([{ lat: null, flags: ['no_location'] }]);
});

test('scenario 10: a scan is confirmed although the location request never settles', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  server.clock.advanceMinutes(5);
  device.locationProvider.permission.getStatus = () => new Promise(() => undefined);

  await app.scanCheckpoint(checkpoints[0]);
  expect(app.getEntries()).toMatchObject([{ state: 'awaitingLocation' }]);

  device.clock.fireTimers(3000);
  await expect.poll(getPasses).toMatchObject([{ flags: ['no_location'] }]);
});

test('a fix that arrives after the confirmation is added to the pass', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  server.clock.advanceMinutes(5);
  device.locationProvider.setLocation(null);
  await app.scanCheckpoint(checkpoints[0]);

  device.locationProvider.setLocation({ ...SITE_COORDINATES, accuracyM: 12 });

  await expect.poll(getPasses).toMatchObject([{ accuracyM: 12, flags: [] }]);
});

test('a scan that waits for a fix is sent once the waits are ended, without any timer', async () => {
  const { app, checkpoints, device, getPasses } = await startPatrol(server);
  server.clock.advanceMinutes(5);
  device.locationProvider.setLocation(null);
  await app.scanCheckpoint(checkpoints[0]);

  app.getClient().endLocationWaits();

  await expect.poll(getPasses).toMatchObject([{ flags: ['no_location'] }]);
});

test('the outbox keeps its order of capture across a restart', async () => {
  const { app, device, checkpoints } = await startPatrol(server);
  const expectedIds = ['operation-c', 'operation-b', 'operation-a'];
  const unusedIds = [...expectedIds];
  device.generateId = () => unusedIds.shift();
  device.network.goOffline();

  for (const checkpoint of checkpoints) {
    await app.scanCheckpoint(checkpoint);
    await app.restartApp();
  }

  expect(app.getEntries().map(({ id }) => id)).toEqual(expectedIds);
});

test('scenario 12: a scan survives termination right after its confirmation', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);

  await app.restartApp();
  expect(app.countUnsent()).toBe(1);

  device.network.goOnline();
  await app.syncNow();
  expect(await getPasses()).toHaveLength(1);
});

test('scenario 13: a scan on a full disk is not confirmed', async () => {
  const { app, device, checkpoints } = await startPatrol(server);
  device.sqlite.faults.isDiskFull = true;

  await expect(app.scanCheckpoint(checkpoints[0])).rejects.toMatchObject({ code: 'storage_failed' });
  expect(app.getEntries()).toEqual([]);
});

test('scenario 13: a failed load at start is an error and overwrites nothing', async () => {
  const { app, device, checkpoints } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  device.sqlite.faults.isUnreadable = true;

  await app.restartApp();
  expect(app.getSessionType()).toBe('storageFailed');

  device.sqlite.faults.isUnreadable = false;
  await app.syncNow();
  expect(app.countUnsent()).toBe(1);
});

test('synced data leaves a phone that has been offline for more than 7 days, and unsent records stay', async () => {
  const { app, device, checkpoints } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  server.clock.advanceMinutes(7 * 24 * 60 + 1);

  await app.restartApp();

  expect(app.getShifts()).toEqual([]);
  expect(app.countUnsent()).toBe(1);
});

test('after a failed load at start, the timed retry also flushes the outbox', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  device.sqlite.faults.isUnreadable = true;
  await app.restartApp();

  device.sqlite.faults.isUnreadable = false;
  device.network.goOnline({ firesEvent: false });
  device.clock.fireTimers(5000);

  await expect.poll(getPasses).toHaveLength(1);
});
