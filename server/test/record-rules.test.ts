import { isTimeZone } from '@patrol/domain/rules/site-time';
import { describe, expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute } from './support/agency.ts';
import { buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

const server = await setUpServer();

async function getFieldErrors(client, method, path, values) {
  return (await client.request(method, path, { version: 1, ...values })).body.fields;
}

describe('sites', () => {
  test('the list names the client and counts checkpoints and routes', async () => {
    const { admin } = await createAgency(server);

    expect((await admin.get('/sites')).items).toMatchObject([
      { clientName: 'Hanse Logistics', checkpointCount: 3, routeCount: 1 },
    ]);
  });

  test("a client's siteCount has only the sites that the supervisor is assigned to", async () => {
    const { admin, supervisor, client } = await createAgency(server);
    await createSiteWithRoute(admin, { site: { clientId: client.id } });

    expect((await supervisor.get('/clients')).items).toMatchObject([{ siteCount: 1 }]);
  });

  test.each([
    [{ instructions: 'Lock the gate.' }, 2],
    [{ contacts: [{ name: 'Caretaker', phone: '030 123' }] }, 2],
    [{ name: 'Renamed', instructions: '', contacts: [] }, 1],
  ])('the edit %j gives instructionsVersion %i', async (values, instructionsVersion) => {
    const { admin, site } = await createAgency(server);

    expect(await admin.patch(`/sites/${site.id}`, { version: 1, ...values })).toMatchObject({
      ...values,
      instructionsVersion,
    });
  });

  test('a site stays editable after its client is archived', async () => {
    const { admin, site, client } = await createAgency(server);
    await admin.patch(`/clients/${client.id}`, { version: 1, archived: true });

    expect((await admin.patch(`/sites/${site.id}`, { ...site, name: 'Renamed' })).name).toBe('Renamed');
  });

  test('a new site cannot have an archived client', async () => {
    const { admin, site, client } = await createAgency(server);
    await admin.patch(`/clients/${client.id}`, { version: 1, archived: true });

    expect(await getFieldErrors(admin, 'POST', '/sites', site)).toEqual({ clientId: 'record_archived' });
  });

  test('every listed time zone is valid for a site', async () => {
    const timezones = await (await createAdmin(server)).get('/time-zones');

    expect(timezones).toContain('Europe/Berlin');
    expect(timezones.filter((timezone) => !isTimeZone(timezone))).toEqual([]);
  });
});

describe('checkpoints', () => {
  test.each([
    [{ nfcUid: null, qrValue: null }, { qrValue: 'tag_required' }],
    [{ nfcUid: '08:1a:2b:3c' }, { nfcUid: 'random_nfc_uid' }],
    [{ nfcUid: 'not hex' }, { nfcUid: 'invalid_nfc_uid' }],
    [{ lng: null }, { lng: 'incomplete_coordinates' }],
  ])('the edit %j is rejected with %j', async (values, expectedErrors) => {
    const { admin, checkpoints } = await createAgency(server);

    expect(await getFieldErrors(admin, 'PATCH', `/checkpoints/${checkpoints[0].id}`, values)).toEqual(expectedErrors);
  });

  test('two spellings of an NFC UID are the same tag', async () => {
    const { admin, site } = await createAgency(server);
    await admin.post('/checkpoints', { siteId: site.id, name: 'Roof', nfcUid: '04:a2:2b:1a' });

    const input = { siteId: site.id, name: 'Cellar', nfcUid: '04 A2 2B 1A' };

    expect(await getFieldErrors(admin, 'POST', '/checkpoints', input)).toEqual({ nfcUid: 'duplicate_tag' });
  });

  test('the tag of a deleted checkpoint can be used again', async () => {
    const { admin, site } = await createAgency(server);
    const input = { siteId: site.id, name: 'Roof', qrValue: 'roof' };
    await admin.delete(`/checkpoints/${(await admin.post('/checkpoints', input)).id}`);

    expect((await admin.request('POST', '/checkpoints', input)).status).toBe(201);
  });

  test('a checkpoint cannot move to another site', async () => {
    const { admin, checkpoints } = await createAgency(server);
    const { site } = await createSiteWithRoute(admin);

    const fieldErrors = await getFieldErrors(admin, 'PATCH', `/checkpoints/${checkpoints[0].id}`, { siteId: site.id });

    expect(fieldErrors).toEqual({ siteId: 'site_immutable' });
  });

  test('replacing a tag notifies the guard who has a shift at the site', async () => {
    const { admin, guard, site, checkpoints } = await createAgency(server);
    const stream = await openStream(server.url, guard);

    await admin.patch(`/checkpoints/${checkpoints[0].id}`, { version: 1, nfcUid: '04A22B1A' });

    await expect.poll(() => stream.events).toContainEqual({ topic: 'sites', ids: [site.id] });
  });
});

describe('routes', () => {
  test.each([
    [{ checkpointIds: [] }, { checkpointIds: 'route_checkpoint_count' }],
    [{ checkpointIds: ['checkpoint', 'checkpoint'] }, { checkpointIds: 'route_checkpoint_repeated' }],
    [{ repeatEveryMinutes: 59 }, { repeatEveryMinutes: 'invalid_repeat_interval' }],
  ])('the edit %j of a 60 min route is rejected with %j', async (values, expectedErrors) => {
    const { admin, route } = await createAgency(server);

    expect(await getFieldErrors(admin, 'PATCH', `/routes/${route.id}`, values)).toEqual(expectedErrors);
  });

  test('a route cannot have a checkpoint of another site', async () => {
    const { admin, route } = await createAgency(server);
    const { checkpointIds } = (await createSiteWithRoute(admin)).route;

    expect(await getFieldErrors(admin, 'PATCH', `/routes/${route.id}`, { checkpointIds })).toEqual({
      checkpointIds: 'other_site',
    });
  });

  test('editing a route does not change the expected count of a started shift', async () => {
    const { admin, guard, route, shift, checkpoints } = await createAgency(server);
    await guard.syncOperations(buildStart(shift));

    await admin.patch(`/routes/${route.id}`, { version: 1, checkpointIds: [checkpoints[0].id] });

    expect((await admin.get(`/shifts/${shift.id}`)).summary.expectedCount).toBe(3);
  });
});

describe('access chips', () => {
  test('a code is unique in its organisation, ignoring case', async () => {
    const admin = await createAdmin(server);
    await admin.post('/access-chips', { code: 'AB-1', status: 'lost' });

    expect(await getFieldErrors(admin, 'POST', '/access-chips', { code: ' ab-1 ' })).toEqual({
      code: 'duplicate_chip_code',
    });
  });

  test('another organisation can use the same code', async () => {
    await (await createAdmin(server)).post('/access-chips', { code: 'AB-2' });
    const otherAdmin = await createAdmin(server);

    expect((await otherAdmin.request('POST', '/access-chips', { code: 'AB-2' })).status).toBe(201);
  });

  test('the list for a site names the holder and the sites', async () => {
    const { admin, guard, site } = await createAgency(server);
    await admin.post('/access-chips', { code: 'A', holderId: guard.user.id, siteIds: [site.id] });
    await admin.post('/access-chips', { code: 'B' });

    const { items } = await admin.get(`/access-chips?siteId=${site.id}`);

    expect(items).toMatchObject([{ code: 'A', holderName: 'Gina Guard', siteNames: ['Harbour depot'] }]);
  });

  test('the list filters by status', async () => {
    const admin = await createAdmin(server);
    await admin.post('/access-chips', { code: 'A', status: 'lost' });
    await admin.post('/access-chips', { code: 'B' });

    expect((await admin.get('/access-chips?status=lost')).items).toMatchObject([{ code: 'A' }]);
  });
});
