import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getPushPath } from '../src/features/push/push-paths.ts';
import { fillField, fireTimer, launchOnDuty, launchRouteRun, openTab, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp, terminateApp } from './support/phone.tsx';

const backend = setUpBackend();

const FIRST_RETRY_DELAY_MS = 5000;

async function createPushPhone() {
  const agency = await backend.createAgency(backend.server);
  const phone = createPhone(backend);
  phone.pushNotifications.pushId = `ExponentPushToken[${randomUUID()}]`;
  const expectRegisteredFor = ({ user }) =>
    waitFor(async () =>
      expect((await agency.admin.get('/devices')).items).toMatchObject([{ assignedTo: user.id, receivesPush: true }]),
    );
  return { ...agency, phone, expectRegisteredFor };
}

async function launchByTap(phone, user, data) {
  await launchApp(phone, { signedInAs: user });
  await terminateApp();
  phone.pushNotifications.tapNotification(data);
  await launchApp(phone);
}

test('the phone registers once the user allows notifications', async () => {
  const { phone, guard, expectRegisteredFor } = await createPushPhone();
  phone.pushNotifications.permission.status = 'undetermined';
  await launchApp(phone, { signedInAs: guard });

  await pressButton('Allow notifications');

  await expectRegisteredFor(guard);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow notifications' })).not.toBeOnTheScreen());
});

test('a denied permission leads to the system settings', async () => {
  const { phone, guard } = await createPushPhone();
  phone.pushNotifications.permission.status = 'denied';
  await launchApp(phone, { signedInAs: guard });

  await pressButton('Open settings');

  expect(phone.system.openAppSettings).toHaveBeenCalled();
});

test('a failed registration is repeated without blocking the app', async () => {
  const { phone, guard, expectRegisteredFor } = await createPushPhone();
  jest.spyOn(phone.pushNotifications, 'getRegistration').mockRejectedValueOnce(new Error('no network'));
  await launchApp(phone, { signedInAs: guard });
  await screen.findByRole('button', { name: 'Start shift' });

  await fireTimer(phone, FIRST_RETRY_DELAY_MS);

  await expectRegisteredFor(guard);
});

test('scenario 23: the token passes to the next user after an offline sign-out', async () => {
  const { phone, guard, supervisor, expectRegisteredFor } = await createPushPhone();
  const sessionManager = await launchApp(phone, { signedInAs: guard });
  await expectRegisteredFor(guard);
  phone.network.goOffline();
  await sessionManager.signOut();
  phone.network.goOnline({ firesEvent: false });

  await launchApp(phone, { signedInAs: supervisor });

  await expectRegisteredFor(supervisor);
});

test("a client viewer's sign-in stops the pushes to the phone", async () => {
  const { phone, admin, client } = await createPushPhone();
  const viewer = await backend.createUser(backend.server, admin, { role: 'client', clientId: client.id });

  await launchApp(phone, { signedInAs: viewer, url: '/settings' });

  await waitFor(() => expect(phone.pushNotifications.pushId).toBeNull());
});

test("a tap that starts the guard's app opens the task", async () => {
  const { phone, guard, createTask } = await createPushPhone();
  const task = await createTask();

  await launchByTap(phone, guard, { taskId: task.id });

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test("a tap that starts the supervisor's app opens the thread", async () => {
  const { phone, supervisor, shift } = await createPushPhone();

  await launchByTap(phone, supervisor, { threadId: shift.id });

  expect(await screen.findByText('No messages in this shift yet')).toBeOnTheScreen();
});

test("a tap while the app runs opens the guard's thread", async () => {
  const { phone, guard, shift } = await createPushPhone();
  await launchApp(phone, { signedInAs: guard });
  await screen.findByRole('button', { name: 'Start shift' });

  phone.pushNotifications.tapNotification({ threadId: shift.id });

  expect(await screen.findByText('No messages in this shift yet')).toBeOnTheScreen();
});

test('a tap on a reminder during a round returns to Shift Home instead of stacking another', async () => {
  const { phone, shift } = await launchRouteRun(backend);

  phone.pushNotifications.tapNotification({ shiftId: shift.id });

  await screen.findByRole('button', { name: 'Scan checkpoints' });
  expect(router.canGoBack()).toBe(false);
});

test("a tap during a round opens the guard's thread", async () => {
  const { phone, shift } = await launchRouteRun(backend);

  phone.pushNotifications.tapNotification({ threadId: shift.id });

  expect(await screen.findByText('No messages in this shift yet')).toBeOnTheScreen();
});

test('going back from a task that a tap opened during a round returns to the round', async () => {
  const { phone, createTask } = await launchRouteRun(backend);
  const task = await createTask();

  phone.pushNotifications.tapNotification({ taskId: task.id });
  await screen.findByRole('button', { name: 'Mark done' });
  await act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Scan QR code' })).toBeOnTheScreen();
});

test('a tap while the QR scanner is open returns to Shift Home', async () => {
  const { phone, shift } = await launchRouteRun(backend);
  await pressButton('Scan QR code');
  await screen.findByTestId('qr-scanner');

  phone.pushNotifications.tapNotification({ shiftId: shift.id });

  expect(await screen.findByRole('button', { name: 'Scan checkpoints' })).toBeOnTheScreen();
});

test('a tap while a handover note is being typed asks before discarding it', async () => {
  const { phone, shift } = await launchOnDuty(backend);
  await pressButton('End shift');
  await fillField('Handover note', 'Gate 2 does not lock');

  phone.pushNotifications.tapNotification({ shiftId: shift.id });

  await pressButton('Cancel');
  expect(screen.getByDisplayValue('Gate 2 does not lock')).toBeOnTheScreen();
});

test('a tap on a stacked screen keeps the text in the composer', async () => {
  const { phone, shift } = await launchOnDuty(backend);
  await openTab('Messages');
  await fillField('Message', 'Gate 2 is stuck');
  await openTab('Shift');
  await pressButton('Report incident');
  await screen.findByRole('button', { name: 'Send report' });

  phone.pushNotifications.tapNotification({ threadId: shift.id });

  expect(await screen.findByDisplayValue('Gate 2 is stuck')).toBeOnTheScreen();
});

test.each([
  ['supervisor', { eventId: 'event-01' }, '/events/event-01'],
  ['admin', { alertId: 'alert-01', shiftId: 'shift-01' }, '/alerts/alert-01'],
  ['supervisor', { shiftId: 'shift-01' }, '/shifts/shift-01'],
  ['guard', { shiftId: 'shift-01' }, '/guard'],
  ['supervisor', { eventId: '../sign-in' }, null],
  ['client', { eventId: 'event-01' }, null],
])('for the role %s, the push data %j opens %s', (role, data, expectedPath) => {
  expect(getPushPath(data, role)).toBe(expectedPath);
});
