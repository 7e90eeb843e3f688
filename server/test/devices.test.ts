import { expect, test } from 'vitest';
import { createAdmin, createUser } from './support/agency.ts';
import { buildDeviceRegistration } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function registerGuardPhone() {
  const admin = await createAdmin(server);
  const guard = await createUser(server, admin);
  const registration = buildDeviceRegistration();
  const device = await guard.post('/devices', registration);
  return { admin, guard, registration, device, listDevices: async () => (await admin.get('/devices')).items };
}

test('a registered phone is assigned to the caller', async () => {
  const { guard, device, registration } = await registerGuardPhone();

  expect(device).toMatchObject({ ...registration, assignedTo: guard.user.id, receivesPush: true });
});

test("an admin does not see another user's push token", async () => {
  const { listDevices } = await registerGuardPhone();

  expect(await listDevices()).toMatchObject([{ assigneeName: 'Gina Guard', pushId: null, receivesPush: true }]);
});

test('a registration cannot name another user', async () => {
  const { admin, guard } = await registerGuardPhone();

  const device = await guard.post('/devices', buildDeviceRegistration({ assignedTo: admin.user.id }));

  expect(device.assignedTo).toBe(guard.user.id);
});

test('concurrent registrations of one token store one device', async () => {
  const admin = await createAdmin(server);
  const registration = buildDeviceRegistration();

  await Promise.all(Array.from({ length: 6 }, () => admin.post('/devices', registration)));

  expect((await admin.get('/devices')).items).toHaveLength(1);
});

test('the next user of a phone takes over its row and keeps the label that an admin gave it', async () => {
  const { admin, device, registration, listDevices } = await registerGuardPhone();
  await admin.patch(`/devices/${device.id}`, { version: device.version, label: 'Gatehouse phone' });
  const nextGuard = await createUser(server, admin);

  await nextGuard.post('/devices', registration);

  expect(await listDevices()).toMatchObject([{ label: 'Gatehouse phone', assignedTo: nextGuard.user.id }]);
});

test('a phone that returns from another organisation gets its old row', async () => {
  const { guard, device, registration, listDevices } = await registerGuardPhone();
  await (await createAdmin(server)).post('/devices', registration);

  await guard.post('/devices', registration);

  expect(await listDevices()).toMatchObject([{ id: device.id, receivesPush: true }]);
});

test('a deleted phone can register again', async () => {
  const { admin, guard, device, registration, listDevices } = await registerGuardPhone();
  await admin.delete(`/devices/${device.id}`);

  await guard.post('/devices', registration);

  expect(await listDevices()).toMatchObject([{ receivesPush: true }]);
});

test('an admin adds a device without a token', async () => {
  const admin = await createAdmin(server);

  const device = await admin.post('/devices', { label: 'Spare phone', platform: 'android' });

  expect(device).toMatchObject({ label: 'Spare phone', assignedTo: null, receivesPush: false });
});

test('a guard cannot add a device without a token', async () => {
  const { guard } = await registerGuardPhone();

  const response = await guard.request('POST', '/devices', { label: 'Spare phone', platform: 'android' });

  expect(response).toMatchObject({ status: 422, body: { fields: { pushId: 'required' } } });
});

test('a phone on which someone is signed in cannot be reassigned', async () => {
  const { admin, device } = await registerGuardPhone();

  const response = await admin.request('PATCH', `/devices/${device.id}`, { version: 1, assignedTo: admin.user.id });

  expect(response).toMatchObject({ status: 422, body: { fields: { assignedTo: 'device_in_use' } } });
});
