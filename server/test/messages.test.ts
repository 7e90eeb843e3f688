import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency, createUser, SITE_COORDINATES } from './support/agency.ts';
import { buildOperation, buildStart } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function buildPayload(shift, values = {}) {
  return { shiftId: shift.id, body: 'Gate 2 is stuck', sentAt: server.clock.getNow(), ...values };
}

function sendMessage(sender, shift, values = {}) {
  return sender.post('/messages', { id: randomUUID(), ...buildPayload(shift, values) });
}

function buildReceipt(message) {
  return buildOperation('readMessages', { messageIds: [message.id], readAt: server.clock.getNow() });
}

test('a message keeps its device time and location', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const payload = buildPayload(shift, { sentAt: addDays(shift.plannedStart, -2), ...SITE_COORDINATES });

  await guard.syncOperations(buildOperation('createMessage', payload));

  expect((await supervisor.get(`/messages?shiftId=${shift.id}`)).items).toMatchObject([payload]);
});

test('POST /messages recognises a message that /sync has stored', async () => {
  const { guard, shift } = await createAgency(server);
  const operation = buildOperation('createMessage', buildPayload(shift));
  await guard.syncOperations(operation);

  const response = await guard.request('POST', '/messages', { id: operation.id, ...operation.payload });

  expect(response).toMatchObject({ status: 409, body: { code: 'already_synced' } });
});

test('a thread is ordered by arrival, not by sentAt', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  await sendMessage(supervisor, shift, { body: 'Question' });

  await sendMessage(guard, shift, { body: 'Answer', sentAt: addMinutes(shift.plannedStart, -120) });

  expect((await guard.get('/messages')).items).toMatchObject([{ body: 'Answer' }, { body: 'Question' }]);
});

test("a guard's message is pushed to the supervisor in their language", async () => {
  const { admin, guard, site, shift } = await createAgency(server);
  const supervisor = await createUser(server, admin, { role: 'supervisor', siteIds: [site.id], language: 'de' });
  const getPushes = await registerPushDevice(server, supervisor);

  await sendMessage(guard, shift);

  await expect.poll(getPushes).toMatchObject([{ title: 'Nachricht von Gina Guard', data: { threadId: shift.id } }]);
});

test("control's message is pushed to the guard", async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  const getPushes = await registerPushDevice(server, guard);

  await sendMessage(supervisor, shift);

  await expect.poll(getPushes).toMatchObject([{ body: 'Gate 2 is stuck' }]);
});

test('a shift without a guard rejects a message', async () => {
  const { supervisor, createShift } = await createAgency(server);

  await expect(sendMessage(supervisor, await createShift({ guardId: null }))).rejects.toThrow('thread_without_guard');
});

test.each(['guard', 'supervisor'])('a %s outside the shift cannot read its thread', async (role) => {
  const { admin, shift } = await createAgency(server);
  await sendMessage(admin, shift);

  const otherUser = await createUser(server, admin, { role });

  expect((await otherUser.get(`/messages?shiftId=${shift.id}`)).items).toEqual([]);
});

test("a guard's receipt does not mark their own message as read", async () => {
  const { guard, supervisor, shift } = await createAgency(server);

  await guard.storeOperations(buildReceipt(await sendMessage(guard, shift)));

  expect(await supervisor.get('/message-threads/unread-count')).toEqual({ unreadCount: 1 });
});

test("another guard's receipt marks nothing as read", async () => {
  const { admin, shift } = await createAgency(server);
  const message = await sendMessage(admin, shift);

  await (await createUser(server, admin)).storeOperations(buildReceipt(message));

  expect((await admin.get(`/messages/${message.id}`)).readAt).toBeNull();
});

test("neither control's message nor its receipt counts as activity of the guard", async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  await guard.storeOperations(buildStart(shift));
  server.clock.advanceMinutes(10);

  await guard.storeOperations(buildReceipt(await sendMessage(supervisor, shift)));

  expect((await supervisor.get(`/shifts/${shift.id}`)).lastRecordAt).toBe(shift.plannedStart);
});

test('the inbox pages through the threads, latest arrival first', async () => {
  const { guard, supervisor, shift, createShift } = await createAgency(server);
  const nextShift = await createShift({ plannedStart: addDays(shift.plannedStart, 1) });
  await sendMessage(guard, shift);
  await sendMessage(supervisor, nextShift, { body: 'Bring a torch' });
  await sendMessage(guard, shift, { body: 'It moves again' });

  const firstPage = await supervisor.get('/message-threads?limit=1');
  const secondPage = await supervisor.get(`/message-threads?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: shift.id, preview: 'It moves again', unreadCount: 2 },
    { id: nextShift.id, preview: 'Bring a torch', unreadCount: 0 },
  ]);
});

test('the unread filter leaves out a thread that control has read', async () => {
  const { guard, supervisor, shift, createShift } = await createAgency(server);
  const readMessage = await sendMessage(guard, await createShift({ plannedStart: addDays(shift.plannedStart, 1) }));
  await sendMessage(guard, shift);

  await supervisor.post('/messages/read', { messageIds: [readMessage.id] });

  expect((await supervisor.get('/message-threads?unread=true')).items).toMatchObject([{ id: shift.id }]);
});

test('a message that was queued before its shift was deleted reaches the inbox', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  await supervisor.delete(`/shifts/${shift.id}`);

  await guard.syncOperations(buildOperation('createMessage', buildPayload(shift)));

  expect((await supervisor.get('/message-threads')).items).toMatchObject([{ id: shift.id, unreadCount: 1 }]);
});

test('control can answer a message that arrived after its shift was deleted', async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  await supervisor.delete(`/shifts/${shift.id}`);
  await sendMessage(guard, shift, { body: 'Question' });

  await sendMessage(supervisor, shift, { body: 'Answer' });

  const { messages } = (await guard.get('/guard-cache')).changedSections;
  expect(messages).toMatchObject([{ body: 'Question' }, { body: 'Answer' }]);
});

test('the guard cache holds an unread message of a shift outside the cached days', async () => {
  const { guard, supervisor, shift, createShift } = await createAgency(server);
  const distantShift = await createShift({ plannedStart: addDays(shift.plannedStart, 20) });

  const message = await sendMessage(supervisor, distantShift);

  expect((await guard.get('/guard-cache')).changedSections).toMatchObject({
    messages: [{ id: message.id }],
    otherThreadShifts: [{ id: distantShift.id }],
  });
});

test.each([
  ['gina', 1],
  ['harbour', 1],
  ['airport', 0],
])('searching the inbox for %s finds %i threads', async (search, expectedCount) => {
  const { guard, supervisor, shift } = await createAgency(server);
  await sendMessage(guard, shift);

  expect((await supervisor.get(`/message-threads?search=${search}`)).items).toHaveLength(expectedCount);
});
