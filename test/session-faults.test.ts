import { ProfileSchema } from '@patrol/domain/schemas/auth';
import { expect, test } from 'vitest';
import { dropResponse } from '../app/test/fakes/network.ts';
import { createUser, SITE_COORDINATES } from '../server/test/support/agency.ts';
import { setUpServer } from '../server/test/support/set-up-server.ts';
import { startPatrol } from './support/patrol.ts';

const server = await setUpServer();

test("scenario 6: the next user of a phone neither sees nor sends the previous guard's scans", async () => {
  const { admin, guard, app, device, checkpoints, getPasses } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);
  await app.signOut();
  device.network.goOnline();

  await app.signIn(await createUser(server, admin));
  expect(app.getEntries()).toEqual([]);
  expect(await getPasses()).toEqual([]);

  await app.signOut();
  await app.signIn(guard);
  expect(await getPasses()).toHaveLength(1);
});

test('sign-out leaves only unsent records on the phone', async () => {
  const { guard, app, device, checkpoints } = await startPatrol(server);
  device.network.goOffline();
  await app.scanCheckpoint(checkpoints[0]);

  await app.signOut();

  expect(await device.rowStorage.loadRows(guard.user.id)).toMatchObject([{ tableName: 'outbox' }]);
});

test('scenario 16: a cold start offline with an expired access token can scan', async () => {
  const { app, device, checkpoints } = await startPatrol(server);
  server.clock.advanceMinutes(30);
  device.network.goOffline();

  await app.restartApp();

  expect(await app.scanCheckpoint(checkpoints[0])).toMatchObject({ type: 'accepted' });
  expect(app.countUnsent()).toBe(1);
});

test('scenario 17: a refresh whose response was lost is repeated 30 min later', async () => {
  const { app, device, checkpoints, getPasses } = await startPatrol(server);
  device.network.interceptRequests(dropResponse);
  await app.restartApp();
  server.clock.advanceMinutes(30);
  device.network.interceptRequests(null);

  await app.scanCheckpoint(checkpoints[0]);
  await app.syncNow();

  expect(await getPasses()).toHaveLength(1);
});

test('scenario 18: a secure storage read that throws at start is retried', async () => {
  const { app, device } = await startPatrol(server);
  device.sessionStorage.failNextRead();
  await app.restartApp();

  device.clock.fireTimers(5000);

  await expect.poll(app.getSessionType).toBe('signedIn');
});

test('scenario 18: a secure storage read that throws during a token refresh does not sign out', async () => {
  const { app, device } = await startPatrol(server);
  server.clock.advanceMinutes(30);
  device.sessionStorage.failNextRead();

  await app.syncNow();
  await app.syncNow();

  expect(app.getClient().syncStatus.getValue().errorCode).toBeNull();
});

test('a 401 from something other than our server does not sign out', async () => {
  const { app, device } = await startPatrol(server);
  device.network.interceptRequests(async () => new Response('<html>Proxy login</html>', { status: 401 }));

  await app.syncNow();
  await app.restartApp();

  expect(app.getSessionType()).toBe('signedIn');
});

test('a refresh that the server rejects signs out', async () => {
  const { app } = await startPatrol(server);
  server.clock.advanceMinutes(31 * 24 * 60);

  await app.syncNow();

  await expect.poll(app.getSessionType).toBe('signedOut');
});

test('a fix that arrives after sign-out and sign-in does not change a scan that was sent', async () => {
  const { guard, app, device, checkpoints } = await startPatrol(server);
  device.locationProvider.setLocation(null);
  server.clock.advanceMinutes(5);
  await app.scanCheckpoint(checkpoints[0]);
  await app.signOut();
  await app.signIn(guard);

  device.locationProvider.setLocation(SITE_COORDINATES);
  await app.syncNow();
  await app.restartApp();

  expect(app.getEntries()).toEqual([]);
});

test('a cache response that arrives after sign-out is not stored', async () => {
  const { guard, app, device } = await startPatrol(server);
  device.network.interceptRequests(async ({ forwardRequest }) => {
    device.network.interceptRequests(null);
    const response = await forwardRequest();
    await app.signOut();
    return response;
  });

  await app.getClient().refreshCache();

  expect(await device.rowStorage.loadRows(guard.user.id)).toEqual([]);
});

test('concurrent requests with an expired access token share one refresh', async () => {
  const { app, device } = await startPatrol(server);
  const { api } = app.getSessionManager().getSession();
  let refreshCount = 0;
  device.network.interceptRequests(({ url, forwardRequest }) => {
    if (url.endsWith('/auth/refresh')) refreshCount += 1;
    return forwardRequest();
  });
  server.clock.advanceMinutes(16);

  await Promise.all([api.get('/profile', ProfileSchema), api.get('/profile', ProfileSchema)]);

  expect(refreshCount).toBe(1);
});
