import { addMinutes } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import { buildOperation } from '../../server/test/support/operations.ts';
import { fillField, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';
import { launchPortal, saveForm } from './support/portal-actions.ts';
import { takePhoto } from './support/report-actions.ts';

const backend = setUpBackend();

async function assignTask(values = {}) {
  const agency = await backend.createAgency(backend.server);
  const input = { siteId: agency.site.id, assigneeId: agency.guard.user.id, title: 'Check the boiler', ...values };
  const task = await agency.supervisor.post('/tasks', input);
  const phone = createPhone(backend);
  phone.locationProvider.setLocation(backend.SITE_COORDINATES);
  return { ...agency, task, phone, getTask: () => agency.supervisor.get(`/tasks/${task.id}`) };
}

async function openTaskAsGuard() {
  const scenario = await assignTask();
  await launchApp(scenario.phone, { signedInAs: scenario.guard });
  await openTab('Tasks 1');
  await pressText('Check the boiler');
  await screen.findByLabelText('Note');
  return scenario;
}

async function openTaskAsSupervisor() {
  const scenario = await assignTask();
  await launchApp(scenario.phone, { signedInAs: scenario.supervisor, url: '/tasks' });
  await pressText('Check the boiler');
  return scenario;
}

async function listStoredTableNames(phone, guard) {
  return (await phone.rowStorage.loadRows(guard.user.id)).map(({ tableName }) => tableName);
}

test('a task that was done offline reaches the server with its note, location and photo', async () => {
  const { phone, supervisor, getTask } = await openTaskAsGuard();
  phone.network.goOffline();
  await fillField('Note', 'Pressure is 1.8 bar');
  await takePhoto();
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressButton('Mark done');
  await screen.findByText('Nothing to do');

  phone.network.goOnline();

  await waitFor(() => expect(phone.photoStorage.photos.size).toBe(0));
  const task = await getTask();
  expect(task).toMatchObject({ status: 'done', note: 'Pressure is 1.8 bar', ...backend.SITE_COORDINATES });
  expect((await supervisor.request('GET', `/media/${task.photoKey}`)).status).toBe(200);
});

test('a guard declines a task with a reason', async () => {
  const { getTask } = await openTaskAsGuard();

  await pressButton('Decline');
  await fillField('Reason', 'No key');
  await pressButton('Decline task');

  await waitFor(async () => expect(await getTask()).toMatchObject({ status: 'declined', note: 'No key' }));
});

test('a note survives a restart of the app', async () => {
  const { phone, guard, task } = await openTaskAsGuard();
  await fillField('Note', 'Half done');
  await waitFor(async () => expect(await listStoredTableNames(phone, guard)).toContain('taskDrafts'));

  await launchApp(phone, { url: `/guard/tasks/${task.id}` });

  expect(await screen.findByDisplayValue('Half done')).toBeOnTheScreen();
});

test('an autocorrection that arrives after the result stores no draft', async () => {
  const { phone, guard, getTask } = await openTaskAsGuard();
  const { onChangeText } = screen.getByLabelText('Note').props;
  phone.network.goOffline();
  await pressButton('Mark done');
  await screen.findByText('Nothing to do');

  onChangeText('Corrected');
  phone.network.goOnline();

  await waitFor(async () => expect((await getTask()).status).toBe('done'));
  expect(await listStoredTableNames(phone, guard)).not.toContain('taskDrafts');
});

test('a guard can finish a task that control deletes while the note is being typed', async () => {
  const { supervisor, task, getTask } = await openTaskAsGuard();
  await fillField('Note', 'Already done');
  await supervisor.delete(`/tasks/${task.id}`);
  await screen.findByText('The control room has removed this task.');

  await pressButton('Mark done');

  await waitFor(async () => expect(await getTask()).toMatchObject({ status: 'done', note: 'Already done' }));
});

test('a decline reason stays on screen if control deletes the task while it is being typed', async () => {
  const { supervisor, task } = await openTaskAsGuard();
  await pressButton('Decline');
  await fillField('Reason', 'No key');

  await supervisor.delete(`/tasks/${task.id}`);

  await screen.findByText('The control room has removed this task.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No key');
});

test('a deleted task leaves the phone if its note was typed and erased', async () => {
  const { supervisor, task } = await openTaskAsGuard();
  await fillField('Note', 'Half done');
  await fillField('Note', '');

  await supervisor.delete(`/tasks/${task.id}`);

  expect(await screen.findByText('This task is not on your phone')).toBeOnTheScreen();
});

test('a result that the phone cannot store is not confirmed', async () => {
  const { phone } = await openTaskAsGuard();
  phone.sqlite.faults.isDiskFull = true;

  await pressButton('Mark done');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

test('an open task past its due time is shown as overdue', async () => {
  const { phone, guard } = await assignTask({ dueAt: addMinutes(backend.server.clock.getNow(), -1) });

  await launchApp(phone, { signedInAs: guard, url: '/guard/tasks' });

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('a supervisor assigns the first task', async () => {
  const { guard } = await launchPortal(backend, 'supervisor', '/tasks');

  await pressButton('Add first task');
  await fillField('What needs doing', 'Lock gate 2');
  await pressButton('Guard: Choose…');
  await pressButton('Gina Guard', 'radio');
  await pressButton('Set a due time', 'checkbox');
  await pressButton('Assign task');

  await screen.findByRole('button', { name: 'Edit' });
  expect((await guard.get('/tasks')).items).toMatchObject([{ title: 'Lock gate 2', dueAt: expect.any(String) }]);
});

test("a new task is at a supervisor's only site", async () => {
  await launchPortal(backend, 'supervisor', '/tasks/new');

  expect(await screen.findByRole('button', { name: 'Site: Harbour depot' })).toBeOnTheScreen();
});

test('a supervisor edits a task', async () => {
  await openTaskAsSupervisor();

  await pressButton('Edit');
  await fillField('Details', 'The key is in the gatehouse');
  await pressButton('Save');

  expect(await screen.findByText('The key is in the gatehouse')).toBeOnTheScreen();
});

test("after a stale edit, Reload keeps the supervisor's change and the other user's", async () => {
  const { admin, task, getTask } = await openTaskAsSupervisor();
  await pressButton('Edit');
  await fillField('Details', 'The key is in the gatehouse');
  await admin.patch(`/tasks/${task.id}`, { version: task.version, title: 'Check both boilers' });
  await pressButton('Save');

  await pressButton('Reload');
  await screen.findByDisplayValue('Check both boilers');
  await saveForm();

  expect(await getTask()).toMatchObject({ title: 'Check both boilers', detail: 'The key is in the gatehouse' });
});

test('a supervisor deletes a task after confirming', async () => {
  await openTaskAsSupervisor();

  await pressButton('Delete');
  await pressButton('Delete task');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});

test("a supervisor sees the guard's result arrive", async () => {
  const { guard, task } = await openTaskAsSupervisor();
  await screen.findByRole('button', { name: 'Edit' });
  const payload = { taskId: task.id, occurredAt: task.createdAt, reason: 'No key' };

  await guard.syncOperations(buildOperation('declineTask', payload));

  expect(await screen.findByText('No key')).toBeOnTheScreen();
});
