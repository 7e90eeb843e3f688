import { isOnDuty } from '@patrol/domain/rules/shift-status';
import { getEarlier } from '@patrol/domain/rules/time';
import type { Operation, Payload } from '@patrol/domain/schemas/sync';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertAuditEntries, insertAuditEntry } from '../audit/entries.ts';
import { enqueuePush, getControlUserIds } from '../push/service.ts';
import { getShift } from '../shifts/queries.ts';
import { lockShift, recordShiftActivity } from '../shifts/state.ts';
import type { OperationSource } from '../sync/operation.ts';
import { getAccessibleMessage } from './queries.ts';
import { getAccessibleThread } from './threads.ts';

async function createMessage(
  write: Write,
  { caller }: OperationSource,
  { id, payload }: Operation<'createMessage'>,
): Promise<void> {
  const { shiftId, body, sentAt, lat, lng } = payload;
  // lockAccessibleShift would keep control from answering a message that arrived after its shift was deleted.
  await getAccessibleThread(write.transaction, caller, shiftId);
  await lockShift(write, shiftId);
  const shift = await getShift(write, shiftId);
  const { siteId, guardId } = shift;
  if (guardId === null) throw new ApiError('thread_without_guard', `shift ${shiftId} has no guardId`);

  const isFromGuard = caller.role === 'guard';
  await write.transaction
    .insertInto('messages')
    .values({
      orgId: write.orgId,
      id,
      shiftId,
      siteId,
      guardId,
      senderId: caller.userId,
      isFromGuard,
      body,
      sentAt,
      lat,
      lng,
    })
    .execute();
  if (isFromGuard && isOnDuty(shift, sentAt)) {
    await recordShiftActivity(write, shift, { occurredAt: sentAt, lat, lng });
  }
  await insertAuditEntry(write, { action: 'create', entity: 'message', entityId: id });
  write.publishChange({ topic: 'messages', id, siteId, guardId });

  const { senderName } = await getAccessibleMessage(write.transaction, caller, id);
  await enqueuePush(write, {
    userIds: isFromGuard ? await getControlUserIds(write, siteId) : [guardId],
    data: { threadId: shiftId },
    isUrgent: false,
    buildText: (t) => ({ title: t('messages.pushTitle', { name: senderName }), body }),
  });
}

/** Skips ids that are unknown, out of scope, already read or from the caller's own side. */
export async function markMessagesRead(
  write: Write,
  caller: Caller,
  { messageIds, readAt }: Payload<'readMessages'>,
): Promise<void> {
  const messages = await write.transaction
    .updateTable('messages')
    .set({ readAt: getEarlier(readAt, write.now) })
    .where(matchScope(caller, 'messages'))
    .where(matchAny('id', messageIds))
    .where('isFromGuard', '=', caller.role !== 'guard')
    .where('readAt', 'is', null)
    .returning(['id', 'siteId', 'guardId'])
    .execute();
  await insertAuditEntries(
    write,
    messages.map(({ id }) => ({ action: 'read', entity: 'message', entityId: id })),
  );
  for (const message of messages) write.publishChange({ topic: 'messages', ...message });
}

function readMessages(
  write: Write,
  { caller }: OperationSource,
  { payload }: Operation<'readMessages'>,
): Promise<void> {
  return markMessagesRead(write, caller, payload);
}

export const MESSAGE_OPERATION_HANDLERS = { createMessage, readMessages };
