import type { TranslationKey } from '@patrol/domain/locales/translate';
import type { Task, TaskInput, TaskPatch } from '@patrol/domain/schemas/tasks';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { getChanges } from '../audit/entries.ts';
import { enqueuePush } from '../push/service.ts';
import { getAccessibleRecord, insertRecord, softDeleteRecord, updateRecord } from '../records/queries.ts';
import { assertUsableSite } from '../records/validation.ts';
import { getAccessibleTask, publishTaskChange } from './queries.ts';

/** A result is the guard's record, so nobody may change or delete its task afterwards. */
export function assertTaskOpen({ id, status }: Pick<Task, 'id' | 'status'>): void {
  if (status !== 'assigned') throw new ApiError('task_has_result', `task ${id} has status ${status}`);
}

async function notifyAssignee(write: Write, task: Task, titleKey: TranslationKey): Promise<void> {
  publishTaskChange(write, task);
  await enqueuePush(write, {
    userIds: [task.assigneeId],
    data: { taskId: task.id },
    isUrgent: false,
    buildText: (t) => ({ title: t(titleKey), body: `${task.siteName} – ${task.title}` }),
  });
}

export async function createTask(write: Write, caller: Caller, input: TaskInput): Promise<Task> {
  await assertUsableSite(write, caller, input.siteId);
  const assignee = await getAccessibleRecord(write.transaction, caller, 'users', input.assigneeId);
  if (assignee.role !== 'guard' || !assignee.active) throw createFieldError('assigneeId', 'not_an_active_guard');
  const { id } = await insertRecord(write, 'tasks', { ...input, status: 'assigned' });
  const task = await getAccessibleTask(write.transaction, caller, id);
  await notifyAssignee(write, task, 'tasks.push.created');
  return task;
}

export async function updateTask(write: Write, caller: Caller, id: string, patch: TaskPatch): Promise<Task> {
  const task = await getAccessibleTask(write.transaction, caller, id);
  assertTaskOpen(task);
  const changedFields = Object.keys(getChanges(task, patch));
  if (changedFields.length === 0) return task;
  // The assignee's phone may hold a result that it has not sent yet.
  const immutableField = changedFields.find((field) => field === 'assigneeId' || field === 'siteId');
  if (immutableField !== undefined) throw createFieldError(immutableField, 'task_assignment_immutable');
  const updatedTask = { ...task, ...(await updateRecord(write, 'tasks', task, patch)) };
  await notifyAssignee(write, updatedTask, 'tasks.push.updated');
  return updatedTask;
}

export async function deleteTask(write: Write, caller: Caller, id: string): Promise<void> {
  const task = await getAccessibleTask(write.transaction, caller, id);
  assertTaskOpen(task);
  await softDeleteRecord(write, 'tasks', task);
  publishTaskChange(write, task);
}
