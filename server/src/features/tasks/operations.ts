import { buildTaskPhotoKey } from '@patrol/domain/rules/media-keys';
import { isOnDuty } from '@patrol/domain/rules/shift-status';
import { getTaskResult, type TaskResultOperation } from '@patrol/domain/rules/tasks';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { enqueuePush, getControlUserIds } from '../push/service.ts';
import { lockAccessibleShift, recordShiftActivity } from '../shifts/state.ts';
import type { OperationSource } from '../sync/operation.ts';
import { getAccessibleTask, publishTaskChange } from './queries.ts';
import { assertTaskOpen } from './service.ts';

/** Finds a deleted task too, because a phone may have finished it offline. */
async function lockAccessibleTask({ transaction }: Write, caller: Caller, id: string) {
  const task = await transaction
    .selectFrom('tasks')
    .selectAll()
    .where(matchScope(caller, 'tasks'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (task === undefined) throw createNotFoundError('task', id);
  return task;
}

async function notifyControlOfDecline(write: Write, caller: Caller, taskId: string): Promise<void> {
  const { siteId, assigneeName, title, note } = await getAccessibleTask(write.transaction, caller, taskId);
  await enqueuePush(write, {
    userIds: await getControlUserIds(write, siteId),
    data: { taskId },
    isUrgent: false,
    buildText: (t) => ({ title: t('tasks.push.declined', { name: assigneeName }), body: `${title} – ${note}` }),
  });
}

async function storeTaskResult(
  write: Write,
  { caller }: OperationSource,
  operation: TaskResultOperation,
): Promise<void> {
  const { payload } = operation;
  const shift = payload.shiftId === null ? null : await lockAccessibleShift(write, caller, payload.shiftId);
  const task = await lockAccessibleTask(write, caller, payload.taskId);
  assertTaskOpen(task);
  const result = getTaskResult(operation);
  if (result.photoKey !== null && result.photoKey !== buildTaskPhotoKey(task.orgId, task.id)) {
    throw createFieldError('photoKey', 'invalid_media_key');
  }

  // updateRecord would copy the note and the location into the audit log.
  await write.transaction
    .updateTable('tasks')
    .set({
      ...result,
      // The supervisors of a shift at another site have no access to this task.
      shiftId: shift?.siteId === task.siteId ? shift.id : null,
      isResultOutdated: task.deletedAt !== null || (payload.taskVersion ?? task.version) !== task.version,
      version: task.version + 1,
      deletedAt: null,
    })
    .where('orgId', '=', write.orgId)
    .where('id', '=', task.id)
    .execute();
  if (shift !== null && isOnDuty(shift, payload.occurredAt)) await recordShiftActivity(write, shift, payload);
  const isDeclined = result.status === 'declined';
  await insertAuditEntry(write, { action: isDeclined ? 'decline' : 'complete', entity: 'task', entityId: task.id });
  publishTaskChange(write, task);
  if (isDeclined) await notifyControlOfDecline(write, caller, task.id);
}

export const TASK_OPERATION_HANDLERS = { completeTask: storeTaskResult, declineTask: storeTaskResult };
