import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute, createUser, generateEmail } from './support/agency.ts';
import { requestLogin } from './support/api-client.ts';
import { buildEvent, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function patchUser(admin, { user }, values) {
  return admin.request('PATCH', `/users/${user.id}`, { version: user.version, ...values });
}

test('a change of sites applies to the next request', async () => {
  const { admin, supervisor, site } = await createAgency(server);

  await patchUser(admin, supervisor, { siteIds: [] });

  expect((await supervisor.request('GET', `/sites/${site.id}`)).status).toBe(404);
});

test('an edit leaves the fields that it omits unchanged', async () => {
  const { admin, supervisor, site } = await createAgency(server);

  const { body } = await patchUser(admin, supervisor, { name: 'Sam Senior' });

  expect(body).toMatchObject({ name: 'Sam Senior', role: 'supervisor', siteIds: [site.id], active: true, version: 2 });
});

test('a stale edit answers 412 and overwrites nothing', async () => {
  const { admin, guard } = await createAgency(server);
  await patchUser(admin, guard, { name: 'First' });

  expect((await patchUser(admin, guard, { name: 'Second' })).status).toBe(412);
  expect((await admin.get(`/users/${guard.user.id}`)).name).toBe('First');
});

test('a change to the client role drops the sites', async () => {
  const { admin, supervisor, client } = await createAgency(server);

  const { body } = await patchUser(admin, supervisor, { role: 'client', clientId: client.id });

  expect(body).toMatchObject({ siteIds: [], clientId: client.id });
});

test('a phone number without a digit is rejected', async () => {
  const admin = await createAdmin(server);

  expect((await patchUser(admin, admin, { phone: '---' })).body.fields).toEqual({ phone: 'invalid_phone' });
});

test('the client role needs a client', async () => {
  const { admin, supervisor } = await createAgency(server);

  expect((await patchUser(admin, supervisor, { role: 'client' })).body.fields).toEqual({ clientId: 'client_required' });
});

test('a deactivated user gets 401', async () => {
  const { admin, guard } = await createAgency(server);

  await patchUser(admin, guard, { active: false });

  expect(await guard.request('GET', '/profile')).toMatchObject({ status: 401, body: { code: 'user_deactivated' } });
});

test('a reactivated user can sign in again', async () => {
  const { admin, guard } = await createAgency(server);
  await patchUser(admin, guard, { active: false });

  await patchUser(admin, guard, { active: true, version: 2 });

  expect((await requestLogin(server.url, guard.user.email)).status).toBe(200);
});

test('reactivation does not restore an earlier session', async () => {
  const { admin, guard } = await createAgency(server);

  await patchUser(admin, guard, { active: false });
  await patchUser(admin, guard, { active: true, version: 2 });

  expect((await guard.request('GET', '/profile')).status).toBe(401);
});

test.each([{ active: false }, { role: 'guard' }])(
  'the change %j is rejected for the last active admin',
  async (values) => {
    const admin = await createAdmin(server);

    expect(await patchUser(admin, admin, values)).toMatchObject({ status: 422, body: { code: 'last_admin' } });
  },
);

test('the last active admin cannot be deleted', async () => {
  const admin = await createAdmin(server);

  expect(await admin.request('DELETE', `/users/${admin.user.id}`)).toMatchObject({
    status: 422,
    body: { code: 'last_admin' },
  });
});

test('of several admins who demote themselves concurrently, one stays', async () => {
  const admins = [await createAdmin(server)];
  while (admins.length < 5) admins.push(await createUser(server, admins[0], { role: 'admin' }));

  const responses = await Promise.all(admins.map((admin) => patchUser(admin, admin, { role: 'guard' })));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 422]);
});

test('a guard with a shift cannot be deleted', async () => {
  const { admin, guard } = await createAgency(server);

  expect((await admin.request('DELETE', `/users/${guard.user.id}`)).body.code).toBe('user_in_use');
});

test('a guard who may have started a deleted shift offline cannot be deleted', async () => {
  const { admin, guard, shift } = await createAgency(server);
  await admin.delete(`/shifts/${shift.id}`);

  expect((await admin.request('DELETE', `/users/${guard.user.id}`)).body.code).toBe('user_in_use');
});

test('a supervisor who handled an event cannot be deleted', async () => {
  const { admin, supervisor, guard, shift } = await createAgency(server);
  const event = buildEvent(shift);
  await guard.syncOperations(buildStart(shift), event);
  await supervisor.patch(`/events/${event.id}`, { status: 'acknowledged' });

  expect((await admin.request('DELETE', `/users/${supervisor.user.id}`)).body.code).toBe('user_in_use');
});

test('the account of a deleted profile signs in without an organisation', async () => {
  const { admin, supervisor } = await createAgency(server);

  await admin.delete(`/users/${supervisor.user.id}`);

  expect(await requestLogin(server.url, supervisor.user.email)).toMatchObject({
    status: 200,
    body: { user: null, organisation: null },
  });
});

test('the account of a deleted profile can be invited again', async () => {
  const { admin, supervisor } = await createAgency(server);
  await admin.delete(`/users/${supervisor.user.id}`);

  await admin.post('/users', { email: supervisor.user.email, name: 'Sam Again', role: 'guard' });

  expect((await requestLogin(server.url, supervisor.user.email)).body.user).toMatchObject({
    name: 'Sam Again',
    role: 'guard',
  });
});

test('signing in with the password of an earlier profile accepts the invitation', async () => {
  const { admin, supervisor } = await createAgency(server);
  await admin.delete(`/users/${supervisor.user.id}`);
  const { id, email } = await admin.post('/users', { email: supervisor.user.email, name: 'Sam Again', role: 'guard' });

  await requestLogin(server.url, email);

  expect((await admin.get(`/users/${id}`)).invitationStatus).toBe('accepted');
});

test('concurrent choices of a language all succeed', async () => {
  const admin = await createAdmin(server);

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => admin.request('PATCH', '/profile', { language: 'de' })),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(200));
});

test('the email cannot be changed after the invitation was accepted', async () => {
  const { admin, guard } = await createAgency(server);

  expect((await patchUser(admin, guard, { email: generateEmail() })).body.fields).toEqual({ email: 'email_fixed' });
});

test('siteId lists the guards of that site and those of no site', async () => {
  const { admin, site } = await createAgency(server);
  const other = await createSiteWithRoute(admin, { site: { name: 'Airport' } });
  await createUser(server, admin, { name: 'Here', siteIds: [site.id] });
  await createUser(server, admin, { name: 'Elsewhere', siteIds: [other.site.id] });

  const { items } = await admin.get(`/users?role=guard&siteId=${site.id}`);

  expect(items.map(({ name }) => name)).toEqual(['Gina Guard', 'Here']);
});
