import { randomUUID } from 'node:crypto';
import { addDays } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import { buildStart } from '../../server/test/support/operations.ts';
import { fillField, launchGuardApp, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs, launchPortal } from './support/portal-actions.ts';

const backend = setUpBackend();

function postMessage(sender, shift, body) {
  return sender.post('/messages', { id: randomUUID(), shiftId: shift.id, body, sentAt: backend.server.clock.getNow() });
}

async function sendMessage(body) {
  await fillField('Message', body);
  await pressButton('Send');
}

async function openGuardThread() {
  const scenario = await launchGuardApp(backend);
  await openTab('Messages');
  await screen.findByText('No messages in this shift yet');
  return scenario;
}

test('a message written offline waits, and is sent on reconnect', async () => {
  const { phone, supervisor } = await openGuardThread();
  phone.network.goOffline();
  await sendMessage('Gate 2 is stuck');
  await screen.findByText('Waiting to send');

  phone.network.goOnline();

  await screen.findByText('Sent');
  expect((await supervisor.get('/messages')).items).toMatchObject([
    { body: 'Gate 2 is stuck', ...backend.SITE_COORDINATES },
  ]);
});

test('the guard sees that control has read a message', async () => {
  const { guard, supervisor, shift } = await openGuardThread();
  const message = await postMessage(guard, shift, 'Gate 2 is stuck');

  await supervisor.post('/messages/read', { messageIds: [message.id] });

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('a message counts as unread until the guard opens the tab', async () => {
  const { supervisor, shift } = await openGuardThread();
  await openTab('Shift');
  const message = await postMessage(supervisor, shift, 'Police are on their way');

  await openTab('Messages 1');

  await screen.findByRole('tab', { name: 'Messages' });
  await waitFor(async () => expect((await supervisor.get(`/messages/${message.id}`)).readAt).not.toBeNull());
});

async function openOtherThread() {
  const { supervisor, shift, createShift } = await openGuardThread();
  await postMessage(supervisor, await createShift({ plannedStart: addDays(shift.plannedStart, 20) }), 'Bring a torch');
  await pressButton('1 new message in another shift');
}

test('the guard is led to an unread message in another shift', async () => {
  await openOtherThread();

  expect(await screen.findByText('Bring a torch')).toBeOnTheScreen();
});

test("the tab opens on the current shift's thread again", async () => {
  await openOtherThread();
  await screen.findByText('Bring a torch');

  await openTab('Shift');
  await openTab('Messages');

  expect(await screen.findByText('No messages in this shift yet')).toBeOnTheScreen();
});

test('the composer keeps its text if the phone cannot store the message', async () => {
  const { phone } = await openGuardThread();
  phone.sqlite.faults.isDiskFull = true;

  await sendMessage('Gate 2 is stuck');

  await screen.findByText(/^Not saved/);
  expect(screen.getByDisplayValue('Gate 2 is stuck')).toBeOnTheScreen();
});

test("the composer keeps its text if the guard's only shift is cancelled", async () => {
  const { admin, shift } = await openGuardThread();
  await fillField('Message', 'I am ill');
  await openTab('Shift');

  await admin.post(`/shifts/${shift.id}/cancel`, {});
  await screen.findByText('No shifts in the next 7 days');
  await openTab('Messages');

  expect(await screen.findByDisplayValue('I am ill')).toBeOnTheScreen();
});

test('only the pushes of the thread on screen are hidden', async () => {
  const { phone, shift } = await openGuardThread();

  await waitFor(() => expect(phone.pushNotifications.isOnScreen({ threadId: shift.id })).toBe(true));
  expect(phone.pushNotifications.isOnScreen({ shiftId: shift.id })).toBe(false);
});

test('opening a thread from the inbox clears the unread badge', async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/messages');
  await postMessage(guard, shift, 'Gate 2 is stuck');
  await screen.findByRole('tab', { name: 'Messages 1' });

  await pressText('Gate 2 is stuck');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('a supervisor starts a thread with a guard on duty', async () => {
  const { guard, shift } = await launchPortal(backend, 'supervisor', '/messages');
  await guard.syncOperations(buildStart(shift));

  await pressButton('New message');
  await pressButton('Gina Guard · Harbour depot', 'radio');
  await sendMessage('Call me');

  await screen.findByText('Sent');
  expect((await guard.get('/messages')).items).toMatchObject([{ body: 'Call me' }]);
});

test("control's message whose response was lost is stored once after a retry", async () => {
  const { supervisor, guard, shift } = await backend.createAgency(backend.server);
  const phone = await launchAppAs(backend, supervisor, `/messages/${shift.id}`);
  await fillField('Message', 'Call me');
  phone.network.interceptRequests(async ({ options, forwardRequest }) => {
    const response = await forwardRequest();
    if (options.method === 'POST' && response.status === 201) throw new TypeError('Network request failed');
    return response;
  });
  await pressButton('Send');
  await screen.findByText(/^The server cannot be reached/);

  await pressButton('Send');

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  expect((await guard.get('/messages')).items).toHaveLength(1);
});
