import { expect, onTestFinished, test, vi } from 'vitest';
import { sendPushJob } from '../src/features/push/jobs.ts';
import { createAdmin, createAgency, createUser } from './support/agency.ts';
import { buildSos } from './support/operations.ts';
import { buildDeviceRegistration, registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

/** Runs the job directly, so that a test can assert that nothing was sent. */
function sendPush({ user }) {
  const message = { title: user.id, body: '', data: {}, isUrgent: false };
  return sendPushJob.run(server.context, { orgId: user.orgId, userIds: [user.id], message });
}

test.each([
  ['the same', (admin) => createUser(server, admin)],
  ['another', () => createAdmin(server)],
])(
  'scenario 23: a phone gets only the pushes of its next user, from %s organisation',
  async (_name, createNextUser) => {
    const firstUser = await createAdmin(server);
    const nextUser = await createNextUser(firstUser);
    const registration = buildDeviceRegistration();
    await firstUser.post('/devices', registration);
    await nextUser.post('/devices', registration);

    await sendPush(firstUser);
    await sendPush(nextUser);

    const pushes = server.pushMessages.filter(({ pushId }) => pushId === registration.pushId);
    expect(pushes).toMatchObject([{ title: nextUser.user.id }]);
  },
);

test('a phone gets no push after its user has signed out', async () => {
  const admin = await createAdmin(server);
  const getPushes = await registerPushDevice(server, admin);
  await admin.post('/auth/logout', { refreshToken: admin.tokens.refreshToken });

  await sendPush(admin);

  expect(getPushes()).toEqual([]);
});

test('a deactivated user gets no push that was queued earlier', async () => {
  const admin = await createAdmin(server);
  const guard = await createUser(server, admin);
  const getPushes = await registerPushDevice(server, guard);
  await admin.patch(`/users/${guard.user.id}`, { version: guard.user.version, active: false });

  await sendPush(guard);

  expect(getPushes()).toEqual([]);
});

test('an urgent push does not wait for an earlier ordinary one', async () => {
  const { supervisor, guard, shift, createTask } = await createAgency(server);
  await registerPushDevice(server, guard);
  const getSupervisorPushes = await registerPushDevice(server, supervisor);
  const { promise: pendingResult, resolve } = Promise.withResolvers();
  onTestFinished(() => resolve({ tickets: [], unregisteredPushIds: [] }));
  const sendPushMessages = vi.spyOn(server.context.pushSender, 'sendPushMessages').mockReturnValueOnce(pendingResult);
  await createTask();
  await expect.poll(() => sendPushMessages).toHaveBeenCalled();

  await guard.syncOperations(buildSos(shift));

  await expect.poll(getSupervisorPushes).toMatchObject([{ isUrgent: true }]);
});

test('a deleted device gets no push', async () => {
  const admin = await createAdmin(server);
  const getPushes = await registerPushDevice(server, admin);
  const [device] = (await admin.get('/devices')).items;
  await admin.delete(`/devices/${device.id}`);

  await sendPush(admin);

  expect(getPushes()).toEqual([]);
});
