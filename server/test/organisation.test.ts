import { expect, test } from 'vitest';
import { createAdmin, createAgency, createUser, disableModules } from './support/agency.ts';
import { buildEvent, buildOperation, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function patchOrganisation(admin, values) {
  return admin.request('PATCH', '/organisation', { version: 1, ...values });
}

test('a stale edit answers 412 and overwrites nothing', async () => {
  const admin = await createAdmin(server);
  await patchOrganisation(admin, { name: 'First' });

  expect((await patchOrganisation(admin, { name: 'Second' })).status).toBe(412);
  expect((await admin.get('/organisation')).name).toBe('First');
});

test('a user whose language is removed falls back to the default', async () => {
  const admin = await createAdmin(server);
  const guard = await createUser(server, admin, { language: 'en' });

  await patchOrganisation(admin, { languages: ['de'] });

  expect((await guard.get('/profile')).user.language).toBe('de');
});

test('choosing a removed language succeeds without effect', async () => {
  const admin = await createAdmin(server);
  await patchOrganisation(admin, { languages: ['en'] });

  expect((await admin.patch('/profile', { language: 'de' })).user.language).toBe('en');
});

test.each([
  ['languages', [], 'language_required'],
  ['eventCategories', [], 'category_count'],
  ['eventCategories', ['Flood', 'flood'], 'duplicate_value'],
])('%s %j is rejected with %s', async (field, value, code) => {
  const { body } = await patchOrganisation(await createAdmin(server), { [field]: value });

  expect(body.fields).toEqual({ [field]: code });
});

test.each(['/tasks', '/messages', '/assets', '/access-chips'])(
  '%s is rejected while its module is disabled',
  async (path) => {
    const admin = await createAdmin(server);

    await disableModules(admin);

    expect(await admin.request('GET', path)).toMatchObject({ status: 403, body: { code: 'module_disabled' } });
  },
);

test('POST /events rejects a visit while its module is disabled', async () => {
  const { admin, guard, shift } = await createAgency(server);
  const { id, payload } = buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' });

  await disableModules(admin);

  expect((await guard.request('POST', '/events', { id, ...payload })).body.code).toBe('module_disabled');
});

test('/sync stores queued records of disabled modules', async () => {
  const { admin, guard, shift } = await createAgency(server);
  await disableModules(admin);

  const results = await guard.syncOperations(
    buildStart(shift),
    buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' }),
    buildOperation('createMessage', { shiftId: shift.id, body: 'On my way', sentAt: shift.plannedStart }),
  );

  expect(results.map(({ status }) => status)).toEqual([201, 201, 201]);
});

test('each kind of record completes its set-up step', async () => {
  const { admin } = await createAgency(server);

  expect(await admin.get('/organisation/setup')).toEqual({
    site: true,
    checkpoints: true,
    route: true,
    guard: true,
    shift: true,
    retention: false,
  });
});

test('a new organisation has completed no set-up step', async () => {
  await createAgency(server);
  const newAdmin = await createAdmin(server);

  expect(Object.values(await newAdmin.get('/organisation/setup'))).not.toContain(true);
});
