import { expect, test } from 'vitest';
import { createAgency, disableModules } from './support/agency.ts';
import { buildEvent, buildOperation, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function createShiftWithRecords() {
  const agency = await createAgency(server);
  const { guard, shift, createTask } = agency;
  const task = await createTask({ title: 'Lock gate' });
  const action = { shiftId: shift.id, occurredAt: server.clock.getNow() };
  await guard.syncOperations(
    buildStart(shift),
    buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' }),
    buildOperation('completeTask', { ...action, taskId: task.id }),
    buildOperation('createMessage', { shiftId: shift.id, body: 'All quiet', sentAt: action.occurredAt }),
    buildOperation('createWelfareCheck', action),
    buildOperation('triggerSos', action),
  );
  return agency;
}

test('the activity of a shift has every kind of record', async () => {
  const { supervisor, shift } = await createShiftWithRecords();

  expect(await supervisor.get(`/shift-activity/${shift.id}`)).toMatchObject({
    events: [{ visitorName: 'Vera Visitor' }],
    taskResults: [{ title: 'Lock gate', status: 'done' }],
    messages: [{ senderName: 'Gina Guard', body: 'All quiet' }],
    alerts: [{ type: 'sos' }],
    welfareChecks: [{ occurredAt: expect.any(String) }],
  });
});

test('records of disabled modules are left out', async () => {
  const { admin, supervisor, shift } = await createShiftWithRecords();

  await disableModules(admin);

  expect(await supervisor.get(`/shift-activity/${shift.id}`)).toMatchObject({
    events: [],
    taskResults: [],
    messages: [],
  });
});
