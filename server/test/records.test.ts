import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute, SITE_COORDINATES } from './support/agency.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const COLLECTIONS = [
  { path: '/clients', buildInput: () => ({}) },
  { path: '/sites', buildInput: () => ({ timezone: 'Europe/Berlin', ...SITE_COORDINATES }) },
  { path: '/checkpoints', buildInput: ({ site }) => ({ siteId: site.id, qrValue: randomUUID() }) },
  {
    path: '/routes',
    buildInput: ({ site, checkpoints }) => ({ siteId: site.id, checkpointIds: [checkpoints[0].id], maxMinutes: 30 }),
  },
  { path: '/assets', buildInput: ({ site }) => ({ siteId: site.id }) },
  { path: '/access-chips', nameField: 'code', buildInput: () => ({}) },
];
const ARCHIVABLE_COLLECTIONS = COLLECTIONS.filter(({ path }) => path !== '/access-chips');

async function createRecord({ path, nameField = 'name', buildInput }) {
  const agency = await createAgency(server);
  const record = await agency.admin.post(path, { ...buildInput(agency), [nameField]: 'Café 100%' });
  return { ...agency, record, recordPath: `${path}/${record.id}` };
}

async function listIds(client, url) {
  return (await client.get(url)).items.map(({ id }) => id);
}

describe.each(COLLECTIONS)('$path', (collection) => {
  const { path, nameField = 'name' } = collection;

  test('search treats % as text', async () => {
    const { admin, record } = await createRecord(collection);

    expect(await listIds(admin, `${path}?search=%25`)).toEqual([record.id]);
  });

  test('a PATCH leaves the fields that it does not name', async () => {
    const { admin, record, recordPath } = await createRecord(collection);

    await admin.patch(recordPath, { version: 1, [nameField]: 'Renamed' });

    expect(await admin.get(recordPath)).toEqual({ ...record, [nameField]: 'Renamed', version: 2 });
  });

  test('a stale edit answers 412 and overwrites nothing', async () => {
    const { admin, recordPath } = await createRecord(collection);
    const edited = await admin.patch(recordPath, { version: 1, [nameField]: 'First' });

    const { status } = await admin.request('PATCH', recordPath, { version: 1, [nameField]: 'Second' });

    expect(status).toBe(412);
    expect(await admin.get(recordPath)).toEqual(edited);
  });

  test('a deleted record is neither listed nor found', async () => {
    const { admin, record, recordPath } = await createRecord(collection);

    await admin.delete(recordPath);

    expect(await listIds(admin, path)).not.toContain(record.id);
    expect((await admin.request('GET', recordPath)).status).toBe(404);
  });

  test('create, edit and delete each write an audit entry', async () => {
    const { admin, record, recordPath } = await createRecord(collection);
    await admin.patch(recordPath, { version: 1, [nameField]: 'Renamed' });
    await admin.delete(recordPath);

    const entries = server.context.database
      .selectFrom('auditEntries')
      .select('action')
      .where('entityId', '=', record.id);

    expect((await entries.orderBy('id').execute()).map(({ action }) => action)).toEqual(['create', 'update', 'delete']);
  });

  test('another organisation cannot reach the record', async () => {
    const { recordPath } = await createRecord(collection);
    const otherAdmin = await createAdmin(server);

    const responses = await Promise.all([
      otherAdmin.request('GET', recordPath),
      otherAdmin.request('PATCH', recordPath, { version: 1 }),
      otherAdmin.request('DELETE', recordPath),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await listIds(otherAdmin, path)).toEqual([]);
  });
});

describe.each(ARCHIVABLE_COLLECTIONS)('$path', (collection) => {
  const { path, buildInput } = collection;

  test('an archived record is listed only with archived=true', async () => {
    const { admin, record, recordPath } = await createRecord(collection);

    await admin.patch(recordPath, { version: 1, archived: true });

    expect(await listIds(admin, path)).not.toContain(record.id);
    expect(await listIds(admin, `${path}?archived=true`)).toEqual([record.id]);
  });

  test('a restored record is listed again', async () => {
    const { admin, record, recordPath } = await createRecord(collection);
    await admin.patch(recordPath, { version: 1, archived: true });

    await admin.patch(recordPath, { version: 2, archived: false });

    expect(await listIds(admin, path)).toContain(record.id);
  });

  test('a supervisor lists the records of assigned sites only', async () => {
    const { admin, supervisor, site } = await createRecord(collection);
    await admin.post(path, { ...buildInput(await createSiteWithRoute(admin)), name: 'Elsewhere' });
    const expectedIds = await listIds(admin, `${path}?siteId=${site.id}`);

    expect(await listIds(supervisor, path)).toEqual(expectedIds);
    expect(expectedIds.length).toBeGreaterThan(0);
    expect(expectedIds.length).toBeLessThan((await listIds(admin, path)).length);
  });
});
