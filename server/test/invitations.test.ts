import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runWrite } from '../src/database/write.ts';
import { inviteUsers } from '../src/features/users/invitations.ts';
import { createAdmin, generateEmail } from './support/agency.ts';
import { PASSWORD, sendRequest } from './support/api-client.ts';
import { waitForMail, waitForPasswordCode } from './support/mail.ts';
import { setUpServer } from './support/set-up-server.ts';

// One test makes the mail job fail, which is logged.
const server = await setUpServer({ logger: pino({ level: 'silent' }) });

async function inviteGuard(values = {}) {
  const admin = await createAdmin(server);
  const user = await admin.post('/users', { email: generateEmail(), name: 'Nina New', role: 'guard', ...values });
  return { admin, user, getStatus: async () => (await admin.get(`/users/${user.id}`)).invitationStatus };
}

async function setPassword(code) {
  return (await sendRequest(server.url, 'POST', '/auth/set-password', { code, password: PASSWORD })).status;
}

test('an invitation that the mail server accepts has the status sent', async () => {
  const { getStatus } = await inviteGuard();

  await expect.poll(getStatus).toBe('sent');
});

test('an invitation that the mail server rejects has the status failed', async () => {
  const sendMail = vi.spyOn(server.context.mailSender, 'sendMail').mockRejectedValue(new Error('550 no such user'));
  onTestFinished(() => sendMail.mockRestore());

  const { getStatus } = await inviteGuard();

  await expect.poll(getStatus).toBe('failed');
});

test('a password reset is sent before the invitations that are still queued', async () => {
  const { promise: pendingDelivery, resolve: finishDelivery } = Promise.withResolvers();
  const sendMail = vi.spyOn(server.context.mailSender, 'sendMail').mockReturnValueOnce(pendingDelivery);
  onTestFinished(() => sendMail.mockRestore());
  await inviteGuard();
  await expect.poll(() => sendMail).toHaveBeenCalled();
  const { admin, user } = await inviteGuard();

  await sendRequest(server.url, 'POST', '/auth/reset-password', { email: admin.user.email });
  finishDelivery();

  const resetMail = await waitForMail(server, admin.user.email);
  const invitationMail = await waitForMail(server, user.email);
  expect(server.mails.indexOf(resetMail)).toBeLessThan(server.mails.indexOf(invitationMail));
});

test('resending an invitation replaces its link', async () => {
  const { admin, user } = await inviteGuard();
  const firstCode = await waitForPasswordCode(server, user.email);

  await admin.post(`/users/${user.id}/invitation`);

  expect(await setPassword(firstCode)).toBe(422);
  expect(await setPassword(await waitForPasswordCode(server, user.email, 1))).toBe(204);
});

test('an accepted invitation cannot be resent', async () => {
  const admin = await createAdmin(server);

  expect((await admin.request('POST', `/users/${admin.user.id}/invitation`)).body.code).toBe('invitation_not_open');
});

test('correcting the email moves the invitation to the new email', async () => {
  const { admin, user } = await inviteGuard();
  const misdirectedCode = await waitForPasswordCode(server, user.email);
  const email = generateEmail();

  await admin.patch(`/users/${user.id}`, { email, version: user.version });

  expect(await setPassword(misdirectedCode)).toBe(422);
  expect(await setPassword(await waitForPasswordCode(server, email))).toBe(204);
});

test('deactivation invalidates an open invitation', async () => {
  const { admin, user } = await inviteGuard();
  const code = await waitForPasswordCode(server, user.email);

  await admin.patch(`/users/${user.id}`, { active: false, version: user.version });

  expect(await setPassword(code)).toBe(422);
});

test('an email that another organisation uses is rejected, whatever its case', async () => {
  const [admin, otherAdmin] = [await createAdmin(server), await createAdmin(server)];

  const { body } = await admin.request('POST', '/users', {
    email: otherAdmin.user.email.toUpperCase(),
    name: 'Copy',
    role: 'guard',
  });

  expect(body.fields).toEqual({ email: 'email_in_use' });
});

test('a bulk invitation links each profile to the account of its own email', async () => {
  const admin = await createAdmin(server);
  const inputs = Array.from({ length: 600 }, generateEmail).map((email) => ({
    email,
    name: email,
    role: 'guard',
    siteIds: [],
    clientId: null,
    phone: null,
  }));

  const users = await runWrite(server.context, { orgId: admin.user.orgId, userId: admin.user.id }, (write) =>
    inviteUsers(write, inputs),
  );

  expect(users).toMatchObject(inputs);
  expect(await admin.get(`/users/${users[599].id}`)).toMatchObject(inputs[599]);
});
