import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createDevice } from '../app/test/support/device.ts';
import { migrateDatabase } from '../server/src/database/migrate.ts';
import { createApiClient, requestLogin } from '../server/test/support/api-client.ts';
import { createInfrastructure } from '../server/test/support/infrastructure.ts';
import { startTestServer } from '../server/test/support/test-server.ts';
import { createGuardApp } from './support/guard-app.ts';

// format-1 is one agency as the first version stored it: its database, its media, its guard's phone, and what the
// API answered. These files never change. A later version has to open them, through migrations if need be.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'format-1');
const readFixture = (fileName) => readFile(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const { storedAt, adminEmail, phoneSession, itemsByCollection } = JSON.parse(await readFixture('expected.json'));

async function restoreInfrastructure() {
  const infrastructure = await createInfrastructure();
  const client = await new pg.Client(infrastructure.environment.DATABASE_URL).connect();
  await client.query(await readFixture('database.sql'));
  await client.end();
  await cp(path.join(FIXTURE_DIRECTORY, 'media'), infrastructure.environment.MEDIA_DIRECTORY, { recursive: true });
  return infrastructure;
}

const server = await startTestServer({}, restoreInfrastructure());
afterAll(() => server.close());
server.clock.setTime(storedAt);
const login = await requestLogin(server.url, adminEmail);
const admin = createApiClient(server, login.body);

/** Its outbox holds a pass that the server has already stored, and one that it has not. */
async function restorePhone() {
  const device = createDevice(server);
  device.sqlite.connection.exec(await readFixture('phone.sql'));
  await device.sessionStorage.writeSession(phoneSession);
  const app = createGuardApp(device);
  onTestFinished(app.terminateApp);
  return { app, device };
}

test.each(Object.entries(itemsByCollection))(
  'the %s of format 1 keep their values',
  async (collection, expectedItems) => {
    const { items } = await admin.get(`/${collection}`);

    expect(expectedItems.map(({ id }) => items.find((item) => item.id === id))).toMatchObject(expectedItems);
  },
);

test('the photos and shared reports of format 1 are served unchanged', async () => {
  const photoKeys = itemsByCollection.events.flatMap((event) => event.photoKeys);

  for (const key of [...photoKeys, itemsByCollection['report-shares'][0].fileKey]) {
    expect(await admin.get(`/media/${key}`)).toEqual(await readFile(path.join(FIXTURE_DIRECTORY, 'media', key)));
  }
});

test('a shared report of format 1 opens with its chart', async () => {
  const report = await admin.get(`/report-shares/${itemsByCollection['report-shares'][0].id}/report`);

  expect(report).toMatchObject({ rowCount: report.rows.length, dailyCounts: { '2027-01-07': { onTime: 1 } } });
});

test("a phone's store of format 1 opens offline with its shift and its outbox", async () => {
  const { app, device } = await restorePhone();
  device.network.goOffline();

  await app.restartApp();

  expect(app.getShifts()).toMatchObject([{ status: 'active', siteName: 'Harbour depot' }]);
  expect(app.countUnsent()).toBe(2);
});

test("a phone's outbox of format 1 is stored once", async () => {
  const { app } = await restorePhone();

  await app.restartApp();

  expect(app.getEntries()).toEqual([]);
  expect((await admin.get(`/passes?shiftId=${app.getShifts()[0].id}`)).items).toHaveLength(2);
});

test('a database from a later version is not opened', async () => {
  const { pool, database } = server.context;
  await pool.query("insert into kysely_migration values ('999-later', '9999-01-01T00:00:00.000Z')");

  await expect(migrateDatabase(database)).rejects.toThrow(/This version cannot migrate the database.*999-later/);
});

test("a phone's store from a later version is not opened", async () => {
  const { app, device } = await restorePhone();
  device.sqlite.connection.exec('pragma user_version = 999');

  await app.restartApp();

  expect(app.getSessionType()).toBe('storageFailed');
});
