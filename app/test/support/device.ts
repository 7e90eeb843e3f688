import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../../server/test/support/test-server.ts';
import { createSqliteRowStorage } from '../../src/store/sqlite-row-storage.ts';
import { createFakeDeviceClock } from '../fakes/clock.ts';
import { createFakeLocationProvider } from '../fakes/location-provider.ts';
import { createFakeNetwork } from '../fakes/network.ts';
import { createFakePhotoStorage } from '../fakes/photo-storage.ts';
import { createFakeSessionStorage } from '../fakes/session-storage.ts';
import { createFakeSqlite } from '../fakes/sqlite.ts';

export type Device = ReturnType<typeof createDevice>;

/** The adapters that sync needs, without React Native. What they store outlives a restart of the app. */
export function createDevice(server: Pick<TestServer, 'url' | 'clock'>, realFetch = fetch) {
  const network = createFakeNetwork(realFetch);
  const sqlite = createFakeSqlite();
  const clock = createFakeDeviceClock(server.clock.getNow);
  return {
    network,
    sqlite,
    clock,
    serverUrl: server.url,
    fetch: network.fetch,
    connectivity: network.connectivity,
    generateId: () => randomUUID(),
    rowStorage: createSqliteRowStorage(sqlite.openDatabase),
    sessionStorage: createFakeSessionStorage(),
    locationProvider: createFakeLocationProvider(clock.getNow),
    photoStorage: createFakePhotoStorage(),
  };
}
