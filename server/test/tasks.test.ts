import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency, createUser, SITE_COORDINATES } from './support/agency.ts';
import { buildOperation, buildStart } from './support/operations.ts';
import { registerPushDevice } from './support/push.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

function buildTaskInput({ site, guard }, values = {}) {
  return { siteId: site.id, assigneeId: guard.user.id, title: 'Check the boiler', ...values };
}

async function assignTask() {
  const agency = await createAgency(server);
  const task = await agency.supervisor.post('/tasks', buildTaskInput(agency));
  const taskPath = `/tasks/${task.id}`;
  return { ...agency, task, taskPath, getTask: () => agency.supervisor.get(taskPath) };
}

function buildResult(type, task, values = {}) {
  return buildOperation(type, { taskId: task.id, taskVersion: task.version, occurredAt: task.createdAt, ...values });
}

test('a new task is pushed to its guard in their language', async () => {
  const agency = await createAgency(server);
  const guard = await createUser(server, agency.admin, { language: 'de' });
  const getPushes = await registerPushDevice(server, guard);

  const task = await agency.supervisor.post('/tasks', buildTaskInput({ ...agency, guard }));

  await expect.poll(getPushes).toMatchObject([{ title: 'Neue Aufgabe', data: { taskId: task.id } }]);
});

test('a task can be assigned only to a guard', async () => {
  const agency = await createAgency(server);

  const response = await agency.admin.request(
    'POST',
    '/tasks',
    buildTaskInput({ ...agency, guard: agency.supervisor }),
  );

  expect(response.body.fields).toEqual({ assigneeId: 'not_an_active_guard' });
});

test('a result keeps its note, shift, device time and location', async () => {
  const { guard, shift, task, getTask } = await assignTask();
  const occurredAt = addMinutes(shift.plannedStart, -3);
  const values = { note: 'Pressure is 1.8 bar', shiftId: shift.id, ...SITE_COORDINATES };

  await guard.syncOperations(buildResult('completeTask', task, { ...values, occurredAt }));

  expect(await getTask()).toMatchObject({
    ...values,
    status: 'done',
    completedAt: occurredAt,
    isResultOutdated: false,
  });
});

test("a result updates the guard's last position", async () => {
  const { guard, shift, task } = await assignTask();

  await guard.syncOperations(
    buildStart(shift),
    buildResult('completeTask', task, { shiftId: shift.id, lat: 52, lng: 13 }),
  );

  expect(await guard.get(`/shifts/${shift.id}`)).toMatchObject({ lastLat: 52, lastLng: 13 });
});

test('declining needs a reason', async () => {
  const { guard, task } = await assignTask();

  const results = await guard.syncOperations(buildResult('declineTask', task, { reason: ' ' }));

  expect(results).toMatchObject([{ status: 422, fields: { reason: 'reason_required' } }]);
});

test('a declined task is pushed to the supervisor with its reason', async () => {
  const { guard, supervisor, task } = await assignTask();
  const getPushes = await registerPushDevice(server, supervisor);

  await guard.syncOperations(buildResult('declineTask', task, { reason: 'No key' }));

  await expect.poll(getPushes).toMatchObject([{ body: 'Check the boiler – No key', data: { taskId: task.id } }]);
});

test('a result for an edited task is stored and marked as outdated', async () => {
  const { guard, supervisor, task, taskPath, getTask } = await assignTask();
  await supervisor.patch(taskPath, { version: task.version, title: 'Check both boilers' });

  await guard.syncOperations(buildResult('completeTask', task));

  expect(await getTask()).toMatchObject({ status: 'done', isResultOutdated: true });
});

test('a result restores a deleted task', async () => {
  const { guard, supervisor, task, taskPath, getTask } = await assignTask();
  await supervisor.delete(taskPath);

  await guard.syncOperations(buildResult('completeTask', task, { note: 'Done offline' }));

  expect(await getTask()).toMatchObject({ status: 'done', note: 'Done offline', isResultOutdated: true });
});

test('the assignee of a task cannot change', async () => {
  const { admin, task, taskPath } = await assignTask();
  const otherGuard = await createUser(server, admin);

  const response = await admin.request('PATCH', taskPath, { version: task.version, assigneeId: otherGuard.user.id });

  expect(response.body.fields).toEqual({ assigneeId: 'task_assignment_immutable' });
});

test.each([
  ['PATCH', { version: 2, title: 'Something else' }],
  ['DELETE', undefined],
])('%s is rejected for a task with a result', async (method, body) => {
  const { guard, supervisor, task, taskPath } = await assignTask();
  await guard.syncOperations(buildResult('completeTask', task));

  expect((await supervisor.request(method, taskPath, body)).body.code).toBe('task_has_result');
});

test('of two concurrent results one is stored and one is rejected', async () => {
  const { guard, task } = await assignTask();
  const operations = [buildResult('completeTask', task), buildResult('declineTask', task, { reason: 'No key' })];

  const results = await Promise.all(operations.map((operation) => guard.syncOperations(operation)));

  expect(results.map(([{ status }]) => status).sort()).toEqual([201, 422]);
});

test('a result cannot name the photo of another record', async () => {
  const { guard, task } = await assignTask();
  const photoKey = `org/${task.orgId}/tasks/another-task/1.jpg`;

  const results = await guard.syncOperations(buildResult('completeTask', task, { photoKey }));

  expect(results).toMatchObject([{ status: 422, fields: { photoKey: 'invalid_media_key' } }]);
});

test('the guard cache keeps an open task and drops a result that is a day old', async () => {
  const scenario = await assignTask();
  const openTask = await scenario.admin.post('/tasks', buildTaskInput(scenario));
  await scenario.guard.syncOperations(buildResult('completeTask', scenario.task));

  server.clock.advanceMinutes(24 * 60 + 1);

  expect((await scenario.guard.get('/guard-cache')).changedSections.tasks).toMatchObject([{ id: openTask.id }]);
});
